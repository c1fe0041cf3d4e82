import { shallowEqual } from 'react-redux';
import { PERSISTED_SLICES } from '../slices.js';
import { encodeSlice, getStorageKey } from './storageFormat.js';

/**
 * The storage engine that redux-persist hands changed slices to. flushWrites stores them one at a time, in the order
 * of PERSISTED_SLICES. A failed write is retried by the next flush, and nothing is written after a `readError`.
 */
export function createSliceStorage(recordStorage, { entries, readError }) {
    const getStatesByName = (someEntries) => new Map(someEntries.map(({ slice, state }) => [slice.name, state]));
    const latestStates = getStatesByName(entries);
    const cleanStates = getStatesByName(entries.filter(({ status }) => status === 'intact' || status === 'unread'));
    let isReadOnly = readError !== null;
    let lastWrite = Promise.resolve();

    async function writeChangedSlices() {
        const snapshot = new Map(latestStates);
        for (const slice of PERSISTED_SLICES) {
            const state = snapshot.get(slice.name);
            if (shallowEqual(state, cleanStates.get(slice.name))) {
                continue;
            }
            if (isReadOnly) {
                throw readError;
            }
            await recordStorage.setItem(getStorageKey(slice), encodeSlice(slice, state));
            cleanStates.set(slice.name, state);
        }
    }

    function flushWrites() {
        lastWrite = lastWrite.then(writeChangedSlices, writeChangedSlices);
        return lastWrite;
    }

    return {
        getItem: async (sliceName) => latestStates.get(sliceName),
        async setItem(sliceName, { _persist, ...state }) {
            latestStates.set(sliceName, state);
        },
        flushWrites,
        allowOverwrite() {
            isReadOnly = false;
            cleanStates.clear();
        },
    };
}
