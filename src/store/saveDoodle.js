import { THUMBNAIL_SIDE_PX } from '../utilities/limits.js';
import { createWriteThunk } from './createWriteThunk.js';
import { getDoodlePaths } from './filePaths.js';
import { upsertRecord } from './recordThunks.js';
import { selectRecords } from './selectors.js';
import { animationsSlice } from './slices.js';

function shiftFrameOffsets(animations, doodleId, centerShift) {
    return animations
        .filter((animation) => animation.frameIds.includes(doodleId))
        .map((animation) => ({
            ...animation,
            frameOffsets: animation.frameOffsets.map(({ x, y }, index) =>
                animation.frameIds[index] === doodleId ? { x: x + centerShift.x, y: y + centerShift.y } : { x, y },
            ),
        }));
}

/**
 * Saves { id, name, filter, bitmap }. The optional `centerShift` is how far an edit moved the trimmed image's center,
 * in pixels. Adding it to the doodle's frame offsets keeps the remaining strokes aligned in every animation.
 * A caller that can retry passes `originalAnimations`, the records from before the edit, so that the shift applies once.
 */
export const saveDoodle = createWriteThunk(async ({ bitmap, centerShift, originalAnimations, ...doodle }, context) => {
    const { dispatch, getState, device, files, imageCodec } = context;
    const { imagePath, thumbPath } = getDoodlePaths(doodle.id, device.createId());
    await files.importFile(await imageCodec.encodePng(bitmap), imagePath);
    await files.importFile(await imageCodec.resizeImage(files.getUri(imagePath), THUMBNAIL_SIDE_PX), thumbPath);

    dispatch(upsertRecord('doodle', { ...doodle, imagePath, thumbPath, width: bitmap.width, height: bitmap.height }));
    if (centerShift) {
        const animations = originalAnimations ?? selectRecords(getState(), 'animation');
        dispatch(animationsSlice.actions.setRecords(shiftFrameOffsets(animations, doodle.id, centerShift)));
    }
});
