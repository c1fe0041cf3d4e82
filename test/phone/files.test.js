import phoneFiles from '../../src/api/files.js';
import { createTestServices } from '../support/createTestServices.js';
import { disk as phoneDisk, installAppContainer, moveAppContainer } from '../support/nativeModules/expoFileSystem.js';

jest.mock('expo-file-system', () => require('../support/nativeModules/expoFileSystem.js'));

const PATH = 'doodles/a.png';
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

installAppContainer();

describe.each([
    ['adapter', () => ({ ...phoneFiles, disk: phoneDisk })],
    ['fake', () => createTestServices().files],
])('the file %s', (_, createFiles) => {
    let files;
    let sourceUri;
    beforeEach(async () => {
        files = createFiles();
        sourceUri = files.disk.createTemporaryFile(BYTES);
        await files.importFile(sourceUri, PATH);
    });

    test('moves an imported file into a new directory', () => {
        expect(files.disk.readUri(files.getUri(PATH))).toEqual(BYTES);
        expect(() => files.disk.readUri(sourceUri)).toThrow();
    });

    test('lists and measures a directory', () => {
        expect([files.listPaths('doodles'), files.getDirectoryBytes('doodles')]).toEqual([[PATH], 5]);
    });

    test('treats a missing directory as empty', () => {
        expect([files.listPaths('videos'), files.getDirectoryBytes('videos')]).toEqual([[], 0]);
    });

    test('deletes a file, and ignores one that is already gone', () => {
        files.deleteFile(PATH);
        files.deleteFile(PATH);
        expect(files.hasFile(PATH)).toBe(false);
    });

    test('reads ranges in any order', () => {
        const reader = files.openReader(PATH);
        expect([reader.size, ...reader.readRange(3, 5), ...reader.readRange(0, 1)]).toEqual([5, 4, 5, 1]);
        reader.close();
    });

    test('writes at any position, over an earlier file', () => {
        const writer = files.openWriter(PATH);
        writer.writeAt(0, Uint8Array.of(7, 7, 7));
        writer.writeAt(1, Uint8Array.of(8));
        writer.close();
        expect(files.disk.readUri(files.getUri(PATH))).toEqual(Uint8Array.of(7, 8, 7));
    });

    test('replaces an earlier export of the same name', async () => {
        await files.exportBytes(Uint8Array.of(9), 'My cat 🐱.png');
        expect(files.disk.readUri(await files.exportFile(PATH, 'My cat 🐱.png'))).toEqual(BYTES);
    });

    test('clears temporary files and keeps stored ones', async () => {
        const uri = await files.exportFile(PATH, 'copy.png');
        files.clearTemporaryFiles();
        expect(() => files.disk.readUri(uri)).toThrow();
        expect(files.hasFile(PATH)).toBe(true);
    });

    test('does not delete a stored file as a temporary one', () => {
        files.deleteTemporaryFile(files.getUri(PATH));
        expect(files.hasFile(PATH)).toBe(true);
    });
});

test('a path resolves after iOS moves the app container', async () => {
    await phoneFiles.importFile(phoneDisk.createTemporaryFile(BYTES), PATH);
    moveAppContainer();
    expect(phoneDisk.readUri(phoneFiles.getUri(PATH))).toEqual(BYTES);
});
