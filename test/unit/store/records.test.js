import { listStoredPaths } from '../../../src/store/filePaths.js';
import { deleteRecord, renameRecord } from '../../../src/store/recordThunks.js';
import { changeSettings, clearAllData } from '../../../src/store/settingsThunks.js';
import { createSolidBitmap } from '../../support/bitmaps.js';
import { createItem, openLibrary } from '../../support/library.js';

let library;
beforeEach(async () => {
    library = await openLibrary();
});

const getNames = (kind) => library.getRecords(kind).map((record) => record.name);

describe('names', () => {
    test('a default number is not reused after a deletion and a restart', async () => {
        await library.dispatch(deleteRecord({ kind: 'doodle', id: await library.addDoodle() }));
        library = await library.restartApp();
        await library.addDoodle();
        expect(getNames('doodle')).toEqual(['Doodle 2']);
    });

    test('a default name skips one that the user typed', async () => {
        await library.addDoodle({ name: 'Doodle 2' });
        await library.addDoodle();
        expect(getNames('doodle')).toEqual(['Doodle 2', 'Doodle 3']);
    });

    test("an empty name reverts to the record's own default", async () => {
        const id = await library.addDoodle({ name: 'Rex' });
        await library.addDoodle();
        await library.dispatch(renameRecord({ kind: 'doodle', id, name: ' ' }));
        expect(getNames('doodle')).toEqual(['Doodle 1', 'Doodle 2']);
    });

    test('a name is stored as text and never reaches a path', async () => {
        const name = '../"قطة" 🐱\\';
        await library.addDoodle({ name });
        expect((await library.restartApp()).getRecords('doodle')).toMatchObject([
            { name, imagePath: expect.stringMatching(/^doodles\/[\da-f_-]+\.png$/) },
        ]);
    });
});

describe('editing a doodle', () => {
    test('replaces its files with ones of a new name', async () => {
        const id = await library.addDoodle();
        const [original] = library.getRecords('doodle');
        await library.addDoodle({ id, bitmap: createSolidBitmap(3, 3) });
        const [edited] = library.getRecords('doodle');
        expect(edited.imagePath).not.toBe(original.imagePath);
        expect(listStoredPaths(library.services.files)).toEqual([edited.imagePath, edited.thumbPath]);
    });

    test('keeps its frames aligned when trimming moves its center', async () => {
        const frameIds = [await library.addDoodle(), await library.addDoodle()];
        await library.addAnimation(frameIds);
        await library.addDoodle({ id: frameIds[1], centerShift: { x: 10, y: -4 } });
        expect(library.getRecords('animation')[0].frameOffsets).toEqual([
            { x: 0, y: 0 },
            { x: 11, y: -4 },
        ]);
    });
});

describe('deleting', () => {
    let doodleIds;
    beforeEach(async () => {
        doodleIds = [await library.addDoodle(), await library.addDoodle(), await library.addDoodle()];
    });

    test('a doodle removes its frames together with their offsets', async () => {
        await library.addAnimation([...doodleIds, doodleIds[1]]);
        await library.dispatch(deleteRecord({ kind: 'doodle', id: doodleIds[1] }));
        expect(library.getRecords('animation')).toMatchObject([
            { frameIds: [doodleIds[0], doodleIds[2]], frameOffsets: [{ x: 0 }, { x: 2 }] },
        ]);
    });

    test('a doodle removes the scene items of an animation that it leaves too short', async () => {
        const animationId = await library.addAnimation(doodleIds.slice(0, 2));
        const keptItem = createItem(doodleIds[1]);
        await library.addScene([createItem(animationId, { kind: 'animation' }), createItem(doodleIds[0]), keptItem]);
        await library.dispatch(deleteRecord({ kind: 'doodle', id: doodleIds[0] }));
        expect(library.getRecords('scene')[0].items).toEqual([keptItem]);
    });

    test('an animation removes its scene items and keeps its doodles', async () => {
        const id = await library.addAnimation(doodleIds);
        await library.addScene([createItem(id, { kind: 'animation' })]);
        await library.dispatch(deleteRecord({ kind: 'animation', id }));
        expect([library.getRecords('scene')[0].items, getNames('doodle').length]).toEqual([[], 3]);
    });

    test('a scene keeps its videos', async () => {
        const sceneId = await library.addScene([]);
        await library.addVideo({ sceneId });
        await library.dispatch(deleteRecord({ kind: 'scene', id: sceneId }));
        expect(library.getRecords('video')).toMatchObject([{ sceneId: null }]);
    });
});

test('clearing all data leaves what a fresh install has', async () => {
    await library.addScene([createItem(await library.addDoodle())]);
    await library.addVideo();
    await library.dispatch(changeSettings({ defaultFps: 12 }));
    await library.dispatch(clearAllData());
    expect(library.services.storage).toEqual((await openLibrary()).services.storage);
});
