import capitalize from 'lodash/capitalize.js';
import { getRecordPaths } from './filePaths.js';
import { doodlesSlice, pendingClipsSlice, scenesSlice, SLICES_BY_KIND, tutorialsSlice, videosSlice } from './slices.js';

export const selectSettings = (state) => state.settings;
export const selectNotices = (state) => state.notices;
export const selectDoodlesById = doodlesSlice.selectors.selectEntities;
export const selectProgressByLessonId = tutorialsSlice.selectors.selectEntities;

/** Returns the records of `kind`, oldest first. */
export const selectRecords = (state, kind) => SLICES_BY_KIND[kind].selectors.selectAll(state);
export const selectRecord = (state, kind, id) => SLICES_BY_KIND[kind].selectors.selectById(state, id);

/** Returns the next default name and its number. It skips numbers that were issued before or that the user typed. */
export function selectNextDefaultName(state, kind) {
    const usedNames = new Set(selectRecords(state, kind).map((record) => record.name));
    for (let number = state.nameCounters[kind] + 1; ; number++) {
        const defaultName = `${capitalize(kind)} ${number}`;
        if (!usedNames.has(defaultName)) {
            return { defaultName, number };
        }
    }
}

export function selectDefaultName(state, kind, id) {
    return (selectRecord(state, kind, id) ?? selectNextDefaultName(state, kind)).defaultName;
}

/** An animation's thumbnail is that of its first frame. */
export function selectThumbPath(state, record) {
    return record.thumbPath ?? selectRecord(state, 'doodle', record.frameIds[0])?.thumbPath;
}

/**
 * Returns a doodle or an animation in one shape, { id, frames, playback }, where a frame is a doodle with its `offset`.
 * Returns null when the record or one of its frames does not exist.
 */
export function selectSpriteSource(state, kind, id) {
    const record = selectRecord(state, kind, id);
    if (!record) {
        return null;
    }
    const { frameIds = [id], frameOffsets = [{ x: 0, y: 0 }], fps = 1, playMode = 'loop' } = record;
    const doodles = frameIds.map((frameId) => selectRecord(state, 'doodle', frameId));
    if (doodles.includes(undefined)) {
        return null;
    }
    const frames = doodles.map((doodle, index) => ({ ...doodle, offset: frameOffsets[index] }));
    return { id, frames, playback: { frameCount: frames.length, fps, playMode } };
}

export function selectReferencedPaths(state) {
    const slices = [doodlesSlice, scenesSlice, videosSlice, pendingClipsSlice];
    return new Set(slices.flatMap((slice) => slice.selectors.selectAll(state)).flatMap(getRecordPaths));
}
