import { normalizeName } from '../utilities/names.js';
import { createWriteThunk } from './createWriteThunk.js';
import { getScenePaths } from './filePaths.js';
import { removeReferences } from './references.js';
import { selectNextDefaultName, selectRecord } from './selectors.js';
import { nameCountersSlice, SLICES_BY_KIND } from './slices.js';

/** Creates or updates a record in memory. A new record gets the next default name, which an empty `name` selects. */
export const upsertRecord =
    (kind, { id, name, ...fields }) =>
    (dispatch, getState) => {
        const updatedAt = new Date().toISOString();
        let record = selectRecord(getState(), kind, id);
        if (!record) {
            const { defaultName, number } = selectNextDefaultName(getState(), kind);
            dispatch(nameCountersSlice.actions.setValues({ [kind]: number }));
            record = { id, name: defaultName, defaultName, createdAt: updatedAt };
        }
        const changes = { ...fields, name: normalizeName(name ?? record.name, record.defaultName), updatedAt };
        dispatch(SLICES_BY_KIND[kind].actions.setRecords([{ ...record, ...changes }]));
    };

export const renameRecord = createWriteThunk(({ kind, id, name }, { dispatch }) => {
    dispatch(upsertRecord(kind, { id, name }));
});

export const deleteRecord = createWriteThunk(({ kind, id }, { dispatch }) => {
    dispatch(removeReferences([id]));
    dispatch(SLICES_BY_KIND[kind].actions.removeRecords([id]));
});

export const saveAnimation = createWriteThunk((animation, { dispatch }) => {
    dispatch(upsertRecord('animation', animation));
});

export const saveScene = createWriteThunk(async ({ thumbnail, ...scene }, { dispatch, device, files, imageCodec }) => {
    const { thumbPath } = getScenePaths(scene.id, device.createId());
    await files.importFile(await imageCodec.encodePng(thumbnail), thumbPath);
    dispatch(upsertRecord('scene', { ...scene, thumbPath }));
});
