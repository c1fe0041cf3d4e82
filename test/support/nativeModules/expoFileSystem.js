// Follows expo-file-system's FileSystemFile, FileSystemPath and FileSystemFileHandle, in Swift and in Kotlin:
// nothing creates a missing parent, nothing overwrites unless asked, and deleting a missing entry throws.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

class Entry {
    constructor(base, ...segments) {
        this.path = path.join(base.path ?? fileURLToPath(base), ...segments);
    }
    get uri() {
        return pathToFileURL(this.path).href;
    }
    get name() {
        return path.basename(this.path);
    }
    get exists() {
        return fs.existsSync(this.path);
    }
    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    get size() {
        return this.list().reduce((sum, file) => sum + fs.statSync(file.path).size, 0);
    }
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) {
            throw new Error(`Directory ${this.uri} already exists`);
        }
        fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
        return fs.readdirSync(this.path).map((name) => new File(this, name));
    }
}

export class File extends Entry {
    get parentDirectory() {
        return new Directory(this, '..');
    }
    create({ overwrite = false } = {}) {
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    write(bytes) {
        fs.writeFileSync(this.path, bytes);
    }
    async copy(destination, { overwrite = false } = {}) {
        fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }
    async move(destination, options) {
        await this.copy(destination, options);
        this.delete();
    }
    open(mode) {
        const descriptor = fs.openSync(this.path, mode);
        return {
            offset: 0,
            size: fs.fstatSync(descriptor).size,
            readBytes(length) {
                const bytes = new Uint8Array(length);
                this.offset += fs.readSync(descriptor, bytes, 0, length, this.offset);
                return bytes;
            },
            writeBytes(bytes) {
                this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
            },
            close: () => fs.closeSync(descriptor),
        };
    }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };
export const Paths = { availableDiskSpace: 32e9 };

let containerPath;

function setContainerPath(newPath) {
    containerPath = newPath;
    Paths.document = new Directory({ path: containerPath }, 'Documents');
    Paths.cache = new Directory({ path: containerPath }, 'Caches');
}

/** Gives each test an empty app container, whose path has a space so that URIs need decoding. */
export function installAppContainer() {
    beforeEach(() => {
        setContainerPath(fs.mkdtempSync(path.join(os.tmpdir(), 'paperling test ')));
        Paths.document.create();
        Paths.cache.create();
    });
    afterEach(() => fs.rmSync(containerPath, { recursive: true }));
}

export function moveAppContainer() {
    fs.renameSync(containerPath, `${containerPath}-updated`);
    setContainerPath(`${containerPath}-updated`);
}

export const disk = {
    createTemporaryFile(bytes, directoryName = 'Camera') {
        const file = new File(Paths.cache, directoryName, crypto.randomUUID());
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        file.write(bytes);
        return file.uri;
    },
    readUri: (uri) => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
    listCachedFiles: () =>
        fs.readdirSync(Paths.cache.path, { recursive: true }).filter((name) => name.includes(path.sep)),
};
