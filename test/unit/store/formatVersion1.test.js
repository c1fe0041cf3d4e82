// The fixture is a library as format version 1 stored it. Every later release must open it, so it never changes.
import { readdirSync, readFileSync } from 'node:fs';
import { finishInterruptedClips } from '../../../src/store/videoThunks.js';
import storedValues from '../../fixtures/store-v1/values.json';
import { createTestServices } from '../../support/createTestServices.js';
import { openLibrary } from '../../support/library.js';

const DOCUMENT_DIRECTORY = 'test/fixtures/store-v1/documents';
const PATHS = readdirSync(DOCUMENT_DIRECTORY).flatMap((directory) =>
    readdirSync(`${DOCUMENT_DIRECTORY}/${directory}`).map((name) => `${directory}/${name}`),
);

let library;
beforeEach(async () => {
    const values = new Map(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]));
    const contents = new Map(
        PATHS.map((path) => [path, new Uint8Array(readFileSync(`${DOCUMENT_DIRECTORY}/${path}`))]),
    );
    library = await openLibrary(createTestServices({ storage: { values, contents } }));
});

test.each(['doodle', 'animation', 'scene', 'video'])('every %s opens with all of its fields', (kind) => {
    expect(library.getRecords(kind)).toMatchObject(storedValues[`paperling:${kind}s`].data);
});

test('settings and tutorial progress open', () => {
    expect(library.getState()).toMatchObject({
        settings: { defaultFilter: 'color', defaultFps: 12, shadowsDefault: false, videoQuality: 1080 },
        tutorials: { entities: { copy: { completed: true } } },
    });
});

test('every file is kept', () => {
    expect([...library.services.storage.contents.keys()]).toEqual(PATHS);
});

test('the pending clip is finished', async () => {
    await library.dispatch(finishInterruptedClips());
    expect(library.getRecords('video').map((video) => video.name)).toEqual(['Video 1', 'Video 2']);
});
