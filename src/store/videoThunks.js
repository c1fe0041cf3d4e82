import { muxClipFiles, readClipInfo } from '../recording/clipFiles.js';
import { UnreadableClipError } from '../recording/muxClip.js';
import { createWriteThunk } from './createWriteThunk.js';
import { getVideoPaths } from './filePaths.js';
import { showNotice } from './notices.js';
import { upsertRecord } from './recordThunks.js';
import { selectRecord } from './selectors.js';
import { pendingClipsSlice } from './slices.js';

const addPendingClip = createWriteThunk((clip, { dispatch }) => {
    dispatch(pendingClipsSlice.actions.setRecords([clip]));
});

const removePendingClip = createWriteThunk((id, { dispatch }) => {
    dispatch(pendingClipsSlice.actions.removeRecords([id]));
});

async function createVideo(clip, { dispatch, getState, files }) {
    const paths = getVideoPaths(clip.id);
    await muxClipFiles(files, clip, paths.path);
    const clipInfo = await readClipInfo(files, paths.path);
    const sceneId = selectRecord(getState(), 'scene', clip.sceneId)?.id ?? null;
    dispatch(upsertRecord('video', { id: clip.id, ...paths, ...clipInfo, sceneId, savedToGallery: false }));
}

/** After a failure the clip stays pending for the next start, unless its picture can never be read. */
const finishPendingClip = createWriteThunk(async (clip, context) => {
    const { dispatch, getState } = context;
    try {
        if (!selectRecord(getState(), 'video', clip.id)) {
            await createVideo(clip, context);
        }
    } catch (error) {
        if (error instanceof UnreadableClipError) {
            await dispatch(removePendingClip(clip.id));
        }
        throw error;
    }
    dispatch(pendingClipsSlice.actions.removeRecords([clip.id]));
});

/** Turns a captured clip into a video. Resolves to its record, or to undefined when muxing failed. */
export const saveClip = (clip) => async (dispatch, getState) => {
    await dispatch(addPendingClip(clip));
    await dispatch(finishPendingClip(clip));
    return selectRecord(getState(), 'video', clip.id);
};

/** Finishes the clips whose muxing the app's last run did not complete. */
export const finishInterruptedClips = () => async (dispatch, getState) => {
    for (const clip of pendingClipsSlice.selectors.selectAll(getState())) {
        if (await dispatch(finishPendingClip(clip))) {
            dispatch(showNotice('Your last clip is ready in the Library'));
        }
    }
};

export const markVideoSavedToGallery = createWriteThunk((id, { dispatch }) => {
    dispatch(upsertRecord('video', { id, savedToGallery: true }));
});
