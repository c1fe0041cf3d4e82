import { rejectAfterTimeout } from '../../utilities/timers.js';
import UserFacingError from '../../utilities/UserFacingError.js';
import { PERSISTED_SLICES } from '../slices.js';
import { decodeSlice, FORMAT_VERSION, getStorageKey } from './storageFormat.js';

export const READ_TIMEOUT_MS = 8000;
const BACKUP_KEY_PREFIX = 'paperling:backup:';

export async function listBackupKeys(recordStorage) {
    return (await recordStorage.getAllKeys()).filter((key) => key.startsWith(BACKUP_KEY_PREFIX));
}

async function readAndBackUpSlices(recordStorage) {
    const reads = PERSISTED_SLICES.map((slice) => recordStorage.getItem(getStorageKey(slice)));
    const [backupKeys, ...texts] = await rejectAfterTimeout(
        Promise.all([listBackupKeys(recordStorage), ...reads]),
        READ_TIMEOUT_MS,
        'Reading the stored slices',
    );
    const entries = PERSISTED_SLICES.map((slice, index) => ({ slice, ...decodeSlice(slice, texts[index]) }));
    if (entries.some(({ status }) => status === 'newer')) {
        throw new UserFacingError(
            `A stored slice has a formatVersion above ${FORMAT_VERSION}`,
            'Your library was made by a newer Paperling. Nothing was deleted. Update the app to open it.',
        );
    }

    let hasBackups = backupKeys.length > 0;
    for (const [index, { slice, status }] of entries.entries()) {
        if (status === 'damaged') {
            await recordStorage.setItem(`${BACKUP_KEY_PREFIX}${slice.name}:${Date.now()}`, texts[index]);
            hasBackups = true;
        }
    }
    return { entries, hasBackups, readError: null };
}

/**
 * Resolves to { entries, hasBackups, readError }, with one { slice, state, status } entry per slice. A damaged value
 * is first copied to a backup key. With a `readError`, every entry holds its defaults and has the status 'unread'.
 */
export async function readStoredSlices(recordStorage) {
    try {
        return await readAndBackUpSlices(recordStorage);
    } catch (cause) {
        const userMessage =
            cause.userMessage ??
            'Your library could not be opened. Nothing was deleted. Close Paperling and open it again.';
        return {
            entries: PERSISTED_SLICES.map((slice) => ({ slice, state: slice.getInitialState(), status: 'unread' })),
            hasBackups: false,
            readError: new UserFacingError(`Storage is read-only: ${cause.message}`, userMessage, { cause }),
        };
    }
}
