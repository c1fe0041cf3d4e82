import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { noticesSlice, setLibraryWarning } from './notices.js';
import { createSliceStorage } from './persistence/createSliceStorage.js';
import { readStoredSlices } from './persistence/readStoredSlices.js';
import { repairLibrary } from './persistence/repairLibrary.js';
import { selectReferencedPaths } from './selectors.js';
import { PERSISTED_SLICES } from './slices.js';

const DAMAGE_WARNING = 'Part of your library was damaged. Paperling restored what it could and deleted nothing.';

function createReducers(storage) {
    // The storage engine has already read every slice, and does its own encoding.
    const config = { storage, keyPrefix: '', serialize: false, deserialize: false, timeout: 0 };
    const reducers = { notices: noticesSlice.reducer };
    for (const { name, reducer } of PERSISTED_SLICES) {
        reducers[name] = persistReducer({ ...config, key: name }, reducer);
    }
    return reducers;
}

/** Resolves to the Redux store with the stored library loaded. Storage faults become warnings, never a rejection. */
export async function openStore(services) {
    const storedSlices = await readStoredSlices(services.recordStorage);
    const storage = createSliceStorage(services.recordStorage, storedSlices);
    const persistence = { commitState, allowOverwrite: storage.allowOverwrite };
    const store = configureStore({
        reducer: createReducers(storage),
        // The two development checks walk the whole library on every action. The schemas validate each record instead.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({
                thunk: { extraArgument: { ...services, persistence } },
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
    let persistor;
    await new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
    });
    const trackedPaths = selectReferencedPaths(store.getState());

    /** Writes the state, and only then deletes the files that it has stopped referring to. */
    async function commitState() {
        const referencedPaths = selectReferencedPaths(store.getState());
        const obsoletePaths = [...trackedPaths].filter((path) => !referencedPaths.has(path));
        referencedPaths.forEach((path) => trackedPaths.add(path));
        await persistor.flush();
        await storage.flushWrites();
        for (const path of obsoletePaths) {
            trackedPaths.delete(path);
            services.files.deleteFile(path);
        }
    }

    if (storedSlices.readError) {
        console.warn(storedSlices.readError);
        store.dispatch(setLibraryWarning(storedSlices.readError.userMessage));
        return store;
    }
    if (storedSlices.entries.some(({ status }) => status === 'damaged')) {
        store.dispatch(setLibraryWarning(DAMAGE_WARNING));
    }
    await store.dispatch(repairLibrary(storedSlices));
    return store;
}
