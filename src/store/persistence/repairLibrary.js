import { readClipInfo } from '../../recording/clipFiles.js';
import { getDoodlePaths, getVideoPaths, listStoredPaths } from '../filePaths.js';
import { upsertRecord } from '../recordThunks.js';
import { removeReferences, selectDanglingIds } from '../references.js';
import { selectRecord, selectReferencedPaths } from '../selectors.js';
import { SLICES_BY_KIND } from '../slices.js';
import { createWriteThunk } from '../createWriteThunk.js';

// A doodle's or a video's file holds enough to rebuild its record.
const RECOVERABLE_KINDS = [
    {
        kind: 'doodle',
        pathPattern: /^doodles\/([\da-f-]{36})_([\da-f-]+)\.png$/,
        async readFields({ files, imageCodec }, id, revision) {
            const paths = getDoodlePaths(id, revision);
            const { width, height } = await imageCodec.decodeImage(files.getUri(paths.imagePath));
            return { ...paths, width, height, filter: 'color' };
        },
    },
    {
        kind: 'video',
        pathPattern: /^videos\/([\da-f-]{36})\.mp4$/,
        async readFields({ files }, id) {
            const paths = getVideoPaths(id);
            return { ...paths, ...(await readClipInfo(files, paths.path)), sceneId: null, savedToGallery: false };
        },
    },
];

async function recoverRecords({ kind, pathPattern, readFields }, storedPaths, context) {
    for (const [path, id, revision] of storedPaths.map((storedPath) => pathPattern.exec(storedPath)).filter(Boolean)) {
        if (selectRecord(context.getState(), kind, id)) {
            continue;
        }
        try {
            context.dispatch(upsertRecord(kind, { id, ...(await readFields(context, id, revision)) }));
        } catch (error) {
            // One unreadable file must not stop the recovery of the others.
            console.warn(`Could not rebuild a ${kind} record from ${path}`, error);
        }
    }
}

/** Makes records and files agree after a start that read the storage. The argument is readStoredSlices' result. */
export const repairLibrary = createWriteThunk(async ({ entries, hasBackups }, context) => {
    const { dispatch, getState, files } = context;
    const storedPaths = listStoredPaths(files);
    const incompleteSlices = entries.filter(({ status }) => status !== 'intact').map(({ slice }) => slice);
    for (const recoverableKind of RECOVERABLE_KINDS) {
        if (incompleteSlices.includes(SLICES_BY_KIND[recoverableKind.kind])) {
            await recoverRecords(recoverableKind, storedPaths, context);
        }
    }

    // A record in a backup may own an unreferenced file or a dangling id, so only a complete library is cleaned.
    if (incompleteSlices.length === 0 && !hasBackups) {
        dispatch(removeReferences(selectDanglingIds(getState())));
        const referencedPaths = selectReferencedPaths(getState());
        storedPaths.filter((path) => !referencedPaths.has(path)).forEach((path) => files.deleteFile(path));
        files.clearTemporaryFiles();
    }
});
