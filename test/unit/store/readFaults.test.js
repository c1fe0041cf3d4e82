import { READ_TIMEOUT_MS } from '../../../src/store/persistence/readStoredSlices.js';
import { clearAllData } from '../../../src/store/settingsThunks.js';
import { createSolidBitmap } from '../../support/bitmaps.js';
import { createTestServices } from '../../support/createTestServices.js';
import { createItem, openLibrary } from '../../support/library.js';
import { silenceWarnings } from '../../support/silenceWarnings.js';

const DOODLES_KEY = 'paperling:doodles';

let library;
let storage;
let originalPaths;

silenceWarnings();
beforeEach(async () => {
    library = await openLibrary();
    const doodleIds = [await library.addDoodle({ name: 'Rex' }), await library.addDoodle({ name: 'Tom' })];
    await library.addAnimation(doodleIds);
    await library.addScene(doodleIds.map((id) => createItem(id)));
    await library.addVideo();
    storage = library.services.storage;
    originalPaths = [...storage.contents.keys()];
});

function restartWithGetItem(getItem) {
    const services = createTestServices({ storage });
    services.recordStorage.getItem = getItem;
    return openLibrary(services);
}

function restartWithChangedValue(key, changeText) {
    storage.values.set(key, changeText(storage.values.get(key)));
    return library.restartApp();
}

const FAULTY_STARTS = {
    throws: () => restartWithGetItem(() => Promise.reject(new Error('I/O error'))),
    async 'never finishes'() {
        jest.useFakeTimers();
        const start = restartWithGetItem(() => new Promise(() => {}));
        await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS + 10);
        jest.useRealTimers();
        return start;
    },
    'finds a newer format': () =>
        restartWithChangedValue(DOODLES_KEY, (text) => text.replace('"formatVersion":1', '"formatVersion":2')),
};

describe.each(Object.entries(FAULTY_STARTS))('when a read %s', (_, startApp) => {
    test('the app starts empty and says that nothing was deleted', async () => {
        const { getRecords, getState } = await startApp();
        expect([getRecords('doodle'), getState().notices.libraryWarning]).toEqual([
            [],
            expect.stringContaining('Nothing was deleted'),
        ]);
    });

    test('a save is refused, so no record is overwritten and no file is deleted', async () => {
        const restarted = await startApp();
        const expectedValues = new Map(storage.values);
        await restarted.addDoodle();
        expect(restarted.getNotice()).toMatch(/^Could not save/);
        expect(storage.values).toEqual(expectedValues);
        expect([...storage.contents.keys()]).toEqual(expect.arrayContaining(originalPaths));
    });

    test('clearing all data makes saving possible again', async () => {
        const restarted = await startApp();
        await restarted.dispatch(clearAllData());
        await restarted.addDoodle();
        expect((await library.restartApp()).getRecords('doodle')).toHaveLength(1);
    });
});

describe.each([
    ['truncated', (text) => text.slice(0, 200)],
    ['null', () => 'null'],
    ['of the wrong shape', () => '{"formatVersion":1,"data":7}'],
])('when the doodles value is %s', (_, corruptText) => {
    test('its text is kept under a backup key', async () => {
        const expectedText = corruptText(storage.values.get(DOODLES_KEY));
        await (await restartWithChangedValue(DOODLES_KEY, corruptText)).addDoodle();
        expect([...storage.values.values()]).toContain(expectedText);
    });

    test('the doodles are rebuilt from their files, and their animation survives', async () => {
        await restartWithChangedValue(DOODLES_KEY, corruptText);
        const { getRecords } = await library.restartApp();
        expect(getRecords('doodle').map(({ id }) => id)).toEqual(getRecords('animation')[0].frameIds);
    });
});

test('the files of a corrupt slice survive later starts too', async () => {
    await restartWithChangedValue('paperling:scenes', () => '{');
    await library.restartApp();
    expect([...storage.contents.keys()]).toEqual(originalPaths);
});

test('one invalid record does not take the others with it', async () => {
    const { getRecords } = await restartWithChangedValue(DOODLES_KEY, (text) => text.replace('"Rex"', '42'));
    expect(getRecords('doodle')).toContainEqual(library.getRecords('doodle')[1]);
});

test('an invalid setting falls back to its default', async () => {
    const { getState } = await restartWithChangedValue('paperling:settings', (text) =>
        text.replace('8', '800').replace('line', 'fill'),
    );
    expect(getState().settings).toMatchObject({ defaultFps: 8, defaultFilter: 'fill' });
});

test('after the system wipes the database, doodles and videos are rebuilt from their files', async () => {
    storage.values.clear();
    await library.restartApp();
    const { getRecords } = await library.restartApp();
    expect([getRecords('doodle').length, getRecords('video').length]).toEqual([2, 1]);
});

test('a doodle still opens after the document directory moves', async () => {
    const { getRecords, services } = await library.restartApp({ rootUri: 'file:///another-container' });
    expect(await services.imageCodec.decodeImage(services.files.getUri(getRecords('doodle')[0].imagePath))).toEqual(
        createSolidBitmap(8, 8),
    );
});
