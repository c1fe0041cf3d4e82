import { deleteRecord } from '../../../src/store/recordThunks.js';
import { changeSettings } from '../../../src/store/settingsThunks.js';
import { scenesSlice } from '../../../src/store/slices.js';
import { finishInterruptedClips } from '../../../src/store/videoThunks.js';
import { createSolidBitmap } from '../../support/bitmaps.js';
import { createItem, openLibrary } from '../../support/library.js';
import { silenceWarnings } from '../../support/silenceWarnings.js';

let library;

silenceWarnings();
beforeEach(async () => {
    library = await openLibrary();
});

const failOnce = (serviceName, method) =>
    jest.spyOn(library.services[serviceName], method).mockImplementationOnce(() => {
        throw new Error('No space left on device');
    });

test('a failed record write shows "Could not save" and keeps the record in memory', async () => {
    failOnce('recordStorage', 'setItem');
    await library.addDoodle();
    expect([library.getNotice(), library.getRecords('doodle').length]).toEqual(['Could not save', 1]);
});

test('any later save also stores the record whose write failed', async () => {
    failOnce('recordStorage', 'setItem');
    await library.addDoodle();
    await library.dispatch(changeSettings({ defaultFps: 12 }));
    expect((await library.restartApp()).getRecords('doodle')).toEqual(library.getRecords('doodle'));
});

test('a failed file write shows "Could not save", and saving again succeeds', async () => {
    failOnce('files', 'importFile');
    const id = await library.addDoodle();
    expect(library.getNotice()).toBe('Could not save');
    await library.addDoodle({ id });
    expect((await library.restartApp()).getRecords('doodle')).toMatchObject([{ id, name: 'Doodle 1' }]);
});

test('an edit whose record write fails leaves the stored drawing whole', async () => {
    const id = await library.addDoodle();
    const [original] = library.getRecords('doodle');
    failOnce('recordStorage', 'setItem');
    await library.addDoodle({ id, bitmap: createSolidBitmap(2, 2) });
    const { getRecords, services } = await library.restartApp();
    expect([getRecords('doodle'), services.files.hasFile(original.imagePath)]).toEqual([[original], true]);
});

test('a clip that could not be muxed is finished at the next start', async () => {
    failOnce('files', 'openWriter');
    await library.addVideo();
    const restarted = await library.restartApp();
    await restarted.dispatch(finishInterruptedClips());
    expect(restarted.getRecords('video')).toHaveLength(1);
});

test('a clip whose picture is unreadable is not retried', async () => {
    await library.addVideo({ scenePath: 'recordings/absent.mp4' });
    expect([library.getNotice(), (await library.restartApp()).getState().pendingClips.ids]).toEqual([
        'Could not save. The recording was damaged.',
        [],
    ]);
});

describe('a slice too large for Android to read back', () => {
    let extraScenes;
    beforeEach(async () => {
        const doodleId = await library.addDoodle();
        await library.addScene(Array.from({ length: 50 }, () => createItem(doodleId)));
        extraScenes = Array.from({ length: 230 }, () => ({
            ...library.getRecords('scene')[0],
            id: crypto.randomUUID(),
        }));
        library.dispatch(scenesSlice.actions.setRecords(extraScenes));
        await library.addScene([]);
    });

    test('is refused with the reason', () => {
        expect(library.getNotice()).toBe(
            'Could not save. The Library has no room for more scenes. Delete some, then try again.',
        );
    });

    test('leaves the stored slice readable', async () => {
        expect((await library.restartApp()).getRecords('scene')).toHaveLength(1);
    });

    test('is written once deletions have made room', async () => {
        library.dispatch(scenesSlice.actions.removeRecords(extraScenes.slice(1).map(({ id }) => id)));
        await library.dispatch(deleteRecord({ kind: 'scene', id: extraScenes[0].id }));
        expect((await library.restartApp()).getRecords('scene')).toHaveLength(2);
    });
});
