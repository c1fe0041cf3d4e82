import { getPendingClipPaths } from '../../src/store/filePaths.js';
import { openStore } from '../../src/store/openStore.js';
import { saveAnimation, saveScene } from '../../src/store/recordThunks.js';
import { saveDoodle } from '../../src/store/saveDoodle.js';
import { selectRecords } from '../../src/store/selectors.js';
import { saveClip } from '../../src/store/videoThunks.js';
import { createSolidBitmap } from './bitmaps.js';
import { CAMERA_BYTES, SCENE_BYTES } from './clips.js';
import { encodeBytes } from './createSharpCodec.js';
import { createTestServices } from './createTestServices.js';

export function createItem(refId, fields) {
    const transform = { x: 0, y: 0, z: 0, rotationY: 0, scale: 1 };
    return {
        id: crypto.randomUUID(),
        kind: 'doodle',
        refId,
        ...transform,
        upright: true,
        shadow: true,
        motion: 'none',
        ...fields,
    };
}

/** Opens the real store over fake services, with shorthands that add a record and resolve to its id. */
export async function openLibrary(services = createTestServices()) {
    const { dispatch, getState } = await openStore(services);

    async function saveRecord(createThunk, fields) {
        const record = { id: crypto.randomUUID(), ...fields };
        await dispatch(createThunk(record));
        return record.id;
    }

    async function addVideo(fields) {
        const id = crypto.randomUUID();
        const paths = getPendingClipPaths(id);
        services.storage.contents
            .set(paths.scenePath, SCENE_BYTES)
            .set(paths.cameraPath, CAMERA_BYTES)
            .set(paths.thumbPath, await encodeBytes(createSolidBitmap(9, 16)));
        const timing = {
            frameTimesMs: Array.from({ length: 36 }, (_, index) => index * 80),
            durationMs: 3000,
            audioEndMs: 3000,
        };
        return saveRecord(saveClip, { id, sceneId: null, rotationDegrees: 0, ...paths, ...timing, ...fields });
    }

    return {
        services,
        dispatch,
        getState,
        getRecords: (kind) => selectRecords(getState(), kind),
        getNotice: () => getState().notices.notice?.message,
        restartApp: (options) => openLibrary(createTestServices({ storage: services.storage, ...options })),
        addDoodle: (fields) => saveRecord(saveDoodle, { filter: 'line', bitmap: createSolidBitmap(8, 8), ...fields }),
        addAnimation: (frameIds, fields) =>
            saveRecord(saveAnimation, {
                frameIds,
                frameOffsets: frameIds.map((_, index) => ({ x: index, y: 0 })),
                fps: 8,
                playMode: 'loop',
                ...fields,
            }),
        addScene: (items, fields) => saveRecord(saveScene, { items, thumbnail: createSolidBitmap(9, 16), ...fields }),
        addVideo,
    };
}
