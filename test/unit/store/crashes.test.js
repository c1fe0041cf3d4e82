import * as fc from 'fast-check';
import { listStoredPaths } from '../../../src/store/filePaths.js';
import { deleteRecord } from '../../../src/store/recordThunks.js';
import { selectReferencedPaths } from '../../../src/store/selectors.js';
import { finishInterruptedClips } from '../../../src/store/videoThunks.js';
import { createSolidBitmap } from '../../support/bitmaps.js';
import { createTestServices } from '../../support/createTestServices.js';
import { createItem, openLibrary } from '../../support/library.js';

async function expectConsistentLibrary({ getRecords, getState, services: { files, imageCodec } }) {
    const existingIds = ['doodle', 'animation', 'scene'].flatMap(getRecords).map((record) => record.id);
    const referencedIds = [
        ...getRecords('animation').flatMap((animation) => animation.frameIds),
        ...getRecords('scene').flatMap((scene) => scene.items.map((item) => item.refId)),
        ...getRecords('video').flatMap((video) => video.sceneId ?? []),
    ];
    expect(existingIds).toEqual(expect.arrayContaining(referencedIds));
    expect(new Set(listStoredPaths(files))).toEqual(selectReferencedPaths(getState()));
    for (const { imagePath, width, height } of getRecords('doodle')) {
        expect(await imageCodec.decodeImage(files.getUri(imagePath))).toEqual(createSolidBitmap(width, height));
    }
}

/** Runs `operation`, and resolves to one restarted library for the state of the disk after each of its writes. */
async function restartAfterEachWrite({ services: { storage } }, operation) {
    const snapshots = [];
    for (const map of Object.values(storage)) {
        for (const method of ['set', 'delete']) {
            map[method] = (...writeArguments) => {
                const result = Map.prototype[method].apply(map, writeArguments);
                snapshots.push({ values: new Map(storage.values), contents: new Map(storage.contents) });
                return result;
            };
        }
    }
    await operation();
    expect(snapshots.length).toBeGreaterThan(2);
    return Promise.all(snapshots.map((snapshot) => openLibrary(createTestServices({ storage: snapshot }))));
}

describe('when the app stops between any two writes', () => {
    let library;
    let doodleIds;
    let sceneId;
    beforeEach(async () => {
        library = await openLibrary();
        doodleIds = [await library.addDoodle(), await library.addDoodle()];
        const animationId = await library.addAnimation(doodleIds);
        sceneId = await library.addScene([createItem(doodleIds[0]), createItem(animationId, { kind: 'animation' })]);
        await library.addVideo({ sceneId });
    });

    test.each([
        ['saving a doodle', () => library.addDoodle(), [0, 1]],
        [
            'editing a doodle',
            () => library.addDoodle({ id: doodleIds[0], bitmap: createSolidBitmap(5, 3), centerShift: { x: 1, y: 1 } }),
            [0, 1],
        ],
        ['saving a scene again', () => library.addScene([], { id: sceneId }), [0, 1]],
        ['deleting a scene', () => library.dispatch(deleteRecord({ kind: 'scene', id: sceneId })), [0, 1]],
        ['a cascading delete', () => library.dispatch(deleteRecord({ kind: 'doodle', id: doodleIds[0] })), [1]],
    ])('%s leaves every earlier drawing whole and no dangling reference', async (_, operation, keptIndices) => {
        for (const restarted of await restartAfterEachWrite(library, operation)) {
            await expectConsistentLibrary(restarted);
            expect(restarted.getRecords('doodle').map(({ id }) => id)).toEqual(
                expect.arrayContaining(keptIndices.map((index) => doodleIds[index])),
            );
        }
    });

    test('a clip that was pending becomes exactly one video at the next start', async () => {
        const restartedLibraries = await restartAfterEachWrite(library, () => library.addVideo());
        const firstPendingIndex = restartedLibraries.findIndex(
            ({ getState }) => getState().pendingClips.ids.length > 0,
        );
        expect(firstPendingIndex).toBeGreaterThan(0);
        for (const restarted of restartedLibraries.slice(firstPendingIndex)) {
            await restarted.dispatch(finishInterruptedClips());
            expect(restarted.getRecords('video')).toMatchObject([
                {},
                { hasAudio: true, durationSec: expect.closeTo(3, 0) },
            ]);
            expect(restarted.services.files.listPaths('recordings')).toEqual([]);
        }
    });
});

test('random sequences of create, edit, delete and restart leave no dangling reference and no leaked file', async () => {
    const operationNames = [
        'addDoodle',
        'addDoodle',
        'editDoodle',
        'addAnimation',
        'addScene',
        'addVideo',
        'deleteRecord',
        'deleteRecord',
        'restartApp',
    ];
    const step = fc.tuple(
        fc.constantFrom(...operationNames),
        fc.constantFrom('doodle', 'doodle', 'animation', 'scene', 'video'),
        fc.array(fc.nat(), { minLength: 2, maxLength: 4 }),
    );

    async function runSteps(steps) {
        let library = await openLibrary();
        for (const [name, kind, indices] of steps) {
            const pickIds = (recordKind) =>
                indices.flatMap(
                    (index) =>
                        library.getRecords(recordKind).at(index % library.getRecords(recordKind).length)?.id ?? [],
                );
            const pickItems = (itemKind) => pickIds(itemKind).map((id) => createItem(id, { kind: itemKind }));
            const operations = {
                addDoodle: () => library.addDoodle(),
                editDoodle: () =>
                    pickIds('doodle')[0] &&
                    library.addDoodle({ id: pickIds('doodle')[0], bitmap: createSolidBitmap(indices.length, 2) }),
                addAnimation: () => pickIds('doodle')[0] && library.addAnimation(pickIds('doodle')),
                addScene: () => library.addScene([...pickItems('doodle'), ...pickItems('animation')]),
                addVideo: () => library.addVideo({ sceneId: pickIds('scene')[0] ?? null }),
                deleteRecord: () => pickIds(kind)[0] && library.dispatch(deleteRecord({ kind, id: pickIds(kind)[0] })),
                async restartApp() {
                    const expectedRecords = library.getRecords(kind);
                    library = await library.restartApp();
                    expect(library.getRecords(kind)).toEqual(expectedRecords);
                },
            };
            await operations[name]();
            expect(library.getNotice()).toBeUndefined();
        }
        await expectConsistentLibrary(library);
    }

    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), runSteps), {
        seed: 1,
        numRuns: 25,
    });
});
