import sumBy from 'lodash/sumBy.js';

const TEMPORARY_DIRECTORY = 'cache';
const FREE_BYTES = { normal: 32e9, low: 150e6 };

/**
 * The file service over `contents`, a Map from path to bytes. `createUri(path, bytes)` names a file for display, and
 * `onChange(path, bytes)` learns of each change outside the cache, with no bytes for a deletion.
 */
export function createFakeFiles({ options, contents, createUri, onChange }) {
    const urisByPath = new Map();
    const pathsByUri = new Map();
    let temporaryFileCount = 0;

    const isTemporary = (path) => path?.startsWith(`${TEMPORARY_DIRECTORY}/`);
    const listPaths = (directory) => [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

    function getUri(path) {
        if (!urisByPath.has(path)) {
            urisByPath.set(path, createUri(path, contents.get(path)));
            pathsByUri.set(urisByPath.get(path), path);
        }
        return urisByPath.get(path);
    }

    function readBytes(path) {
        if (!contents.has(path)) {
            throw new Error(`No file exists at path ${path}`);
        }
        return contents.get(path);
    }

    function setBytes(path, bytes) {
        const persistence = isTemporary(path) ? undefined : onChange?.(path, bytes);
        urisByPath.delete(path);
        if (bytes) {
            contents.set(path, bytes);
        } else {
            contents.delete(path);
        }
        return persistence;
    }

    function deleteFile(path) {
        setBytes(path, undefined);
    }

    function createTemporaryFile(bytes, fileName = String(temporaryFileCount++)) {
        setBytes(`${TEMPORARY_DIRECTORY}/${fileName}`, bytes);
        return getUri(`${TEMPORARY_DIRECTORY}/${fileName}`);
    }

    function openWriter(path) {
        const writes = [];
        setBytes(path, new Uint8Array());
        return {
            writeAt: (position, bytes) => writes.push({ position, bytes: bytes.slice() }),
            close() {
                const file = new Uint8Array(
                    Math.max(0, ...writes.map(({ position, bytes }) => position + bytes.length)),
                );
                writes.forEach(({ position, bytes }) => file.set(bytes, position));
                setBytes(path, file);
            },
        };
    }

    return {
        getUri,
        prepareOutputUri: getUri,
        hasFile: (path) => contents.has(path),
        listPaths,
        getDirectoryBytes: (directory) => sumBy(listPaths(directory), (path) => readBytes(path).length),
        getFreeBytes: () => FREE_BYTES[options.freeSpace],
        async importFile(uri, path) {
            await setBytes(path, readBytes(pathsByUri.get(uri)));
            deleteFile(pathsByUri.get(uri));
        },
        exportFile: async (path, fileName) => createTemporaryFile(readBytes(path), fileName),
        exportBytes: async (bytes, fileName) => createTemporaryFile(bytes, fileName),
        openReader(path) {
            const bytes = readBytes(path);
            return { size: bytes.length, readRange: (start, end) => bytes.slice(start, end), close() {} };
        },
        openWriter,
        deleteFile,
        deleteTemporaryFile: (uri) => isTemporary(pathsByUri.get(uri)) && deleteFile(pathsByUri.get(uri)),
        clearTemporaryFiles: () => listPaths(TEMPORARY_DIRECTORY).forEach(deleteFile),

        // What native code does with files, for the other fakes and for tests.
        disk: {
            createTemporaryFile,
            readBytes,
            readUri: (uri) => readBytes(pathsByUri.get(uri)),
            writeUri: (uri, bytes) => setBytes(pathsByUri.get(uri), bytes),
        },
    };
}
