import { MIN_FRAME_COUNT } from '../utilities/limits.js';
import { selectRecord, selectRecords } from './selectors.js';
import { animationsSlice, scenesSlice, videosSlice } from './slices.js';

function removeFrames(animation, removedIds) {
    const isKept = (_, index) => !removedIds.has(animation.frameIds[index]);
    return {
        ...animation,
        frameIds: animation.frameIds.filter(isKept),
        frameOffsets: animation.frameOffsets.filter(isKept),
    };
}

/** Returns what becomes of the records that refer to `recordIds` once those are gone. */
export function selectCascade(state, recordIds) {
    const removedIds = new Set(recordIds);
    const affectedAnimations = selectRecords(state, 'animation')
        .filter((animation) => animation.frameIds.some((id) => removedIds.has(id)))
        .map((animation) => removeFrames(animation, removedIds));
    const deletedAnimations = affectedAnimations.filter((animation) => animation.frameIds.length < MIN_FRAME_COUNT);
    deletedAnimations.forEach((animation) => removedIds.add(animation.id));

    return {
        deletedAnimations,
        changedAnimations: affectedAnimations.filter((animation) => !removedIds.has(animation.id)),
        changedScenes: selectRecords(state, 'scene')
            .filter((scene) => scene.items.some((item) => removedIds.has(item.refId)))
            .map((scene) => ({ ...scene, items: scene.items.filter((item) => !removedIds.has(item.refId)) })),
        changedVideos: selectRecords(state, 'video')
            .filter((video) => removedIds.has(video.sceneId))
            .map((video) => ({ ...video, sceneId: null })),
    };
}

/** Returns the ids that some record refers to and that no record has. */
export function selectDanglingIds(state) {
    const references = [
        ...selectRecords(state, 'animation').flatMap(({ frameIds }) =>
            frameIds.map((refId) => ({ kind: 'doodle', refId })),
        ),
        ...selectRecords(state, 'scene').flatMap((scene) => scene.items),
        ...selectRecords(state, 'video').map((video) => ({ kind: 'scene', refId: video.sceneId })),
    ];
    return references.filter(({ kind, refId }) => refId && !selectRecord(state, kind, refId)).map(({ refId }) => refId);
}

export const removeReferences = (recordIds) => (dispatch, getState) => {
    const { deletedAnimations, changedAnimations, changedScenes, changedVideos } = selectCascade(getState(), recordIds);
    dispatch(animationsSlice.actions.removeRecords(deletedAnimations.map((animation) => animation.id)));
    dispatch(animationsSlice.actions.setRecords(changedAnimations));
    dispatch(scenesSlice.actions.setRecords(changedScenes));
    dispatch(videosSlice.actions.setRecords(changedVideos));
};
