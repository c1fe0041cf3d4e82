import { createWriteThunk } from './createWriteThunk.js';
import { listStoredPaths } from './filePaths.js';
import { setLibraryWarning } from './notices.js';
import { listBackupKeys } from './persistence/readStoredSlices.js';
import { resetAllSlices, settingsSlice, tutorialsSlice } from './slices.js';

export const changeSettings = createWriteThunk((changes, { dispatch }) => {
    dispatch(settingsSlice.actions.setValues(changes));
});

export const completeLesson = createWriteThunk((lessonId, { dispatch }) => {
    dispatch(tutorialsSlice.actions.setRecords([{ lessonId, completed: true, completedAt: new Date().toISOString() }]));
});

/** The only operation that replaces stored data that the app could not read. Records go first, then files. */
export const clearAllData = createWriteThunk(async (_, { dispatch, files, persistence, recordStorage }) => {
    persistence.allowOverwrite();
    dispatch(resetAllSlices());
    await persistence.commitState();
    listStoredPaths(files).forEach((path) => files.deleteFile(path));
    files.clearTemporaryFiles();
    await recordStorage.multiRemove(await listBackupKeys(recordStorage));
    dispatch(setLibraryWarning(null));
});
