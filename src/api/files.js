import { Directory, File, FileMode, Paths } from 'expo-file-system';

const EXPORT_DIRECTORY = 'Exports';
// The cache subdirectories that this app and its Expo modules write photos, images and clips to.
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'Camera', 'GLView', 'ImageManipulator', 'ImagePicker'];

// Resolved on every call, because iOS moves the document directory when the app is updated.
const getFile = (path) => new File(Paths.document, path);

function createParentDirectory(file) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

const getExportFile = (fileName) => createParentDirectory(new File(Paths.cache, EXPORT_DIRECTORY, fileName));

function deleteIfPresent(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/** A `path` is relative to the document directory. A `uri` is absolute. */
const files = {
    getUri: (path) => getFile(path).uri,

    /** Returns a URI that native code can create a file at. */
    prepareOutputUri: (path) => createParentDirectory(getFile(path)).uri,

    hasFile: (path) => getFile(path).exists,

    listPaths(directoryName) {
        const directory = new Directory(Paths.document, directoryName);
        return directory.exists ? directory.list().map((entry) => `${directoryName}/${entry.name}`) : [];
    },

    getDirectoryBytes(directoryName) {
        const directory = new Directory(Paths.document, directoryName);
        return directory.exists ? directory.size : 0;
    },

    getFreeBytes: () => Paths.availableDiskSpace,

    /** Moves a temporary file into the document directory. */
    importFile: (uri, path) => new File(uri).move(createParentDirectory(getFile(path))),

    /** Copies a file to the cache, where other apps can be given access to it, and resolves to the copy's URI. */
    async exportFile(path, fileName) {
        const copy = getExportFile(fileName);
        await getFile(path).copy(copy, { overwrite: true });
        return copy.uri;
    },

    async exportBytes(bytes, fileName) {
        const file = getExportFile(fileName);
        file.create({ overwrite: true });
        await file.write(bytes);
        return file.uri;
    },

    openReader(path) {
        const handle = getFile(path).open(FileMode.ReadOnly);
        return {
            size: handle.size,
            readRange(start, end) {
                handle.offset = start;
                return handle.readBytes(end - start);
            },
            close: () => handle.close(),
        };
    },

    openWriter(path) {
        const file = createParentDirectory(getFile(path));
        file.create({ overwrite: true });
        const handle = file.open(FileMode.ReadWrite);
        return {
            writeAt(position, bytes) {
                handle.offset = position;
                handle.writeBytes(bytes);
            },
            close: () => handle.close(),
        };
    },

    deleteFile: (path) => deleteIfPresent(getFile(path)),

    /** Does nothing for a URI outside the cache, which could be the user's original. */
    deleteTemporaryFile(uri) {
        if (uri.startsWith(Paths.cache.uri)) {
            deleteIfPresent(new File(uri));
        }
    },

    clearTemporaryFiles: () =>
        TEMPORARY_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
};

export default files;
