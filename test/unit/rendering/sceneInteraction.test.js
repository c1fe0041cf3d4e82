import { Euler, Quaternion } from 'three';
import { SEARCH_TIMEOUT_MS } from '../../../src/rendering/createSurfaceSession.js';
import { expectVectorClose } from '../../support/expectVectorClose.js';
import { createItem } from '../../support/library.js';
import { openScene } from '../../support/scenes.js';

const NEW_ITEM_FIELDS = { kind: 'doodle', refId: 'solid', shadow: true };
const CENTER = { x: 0.5, y: 0.5 };
const createQuaternion = (pitch, yaw) => new Quaternion().setFromEuler(new Euler(pitch, yaw, 0, 'YXZ')).toArray();

describe('placing', () => {
    test('a new item stands under the tap', async () => {
        const scene = await openScene([]);
        scene.selectOrPlaceItem({ x: 0.2, y: 0.7 }, NEW_ITEM_FIELDS);
        const [{ x, y, z }] = scene.getItems();
        expectVectorClose(scene.projectPoint(x, y, z), { x: 0.2, y: 0.7 }, 3);
    });

    test('a new item faces a user who has turned', async () => {
        const scene = await openScene([createItem('solid')]);
        scene.trackerState.quaternion = createQuaternion(-0.7, Math.PI / 2);
        scene.renderFrame();
        scene.selectOrPlaceItem(CENTER, NEW_ITEM_FIELDS);
        expect(scene.getItems()[1].rotationY).toBeCloseTo(90);
    });

    test('a tap above the horizon places nothing', async () => {
        const scene = await openScene([], { trackerState: { quaternion: createQuaternion(0.3, 0) } });
        expect(scene.selectOrPlaceItem(CENTER, NEW_ITEM_FIELDS)).toBe('missed');
    });

    test('a full scene takes no duplicate', async () => {
        const scene = await openScene(Array.from({ length: 50 }, () => createItem('solid')));
        expect([scene.duplicateItem(scene.getItems()[0].id), scene.getItems().length]).toEqual(['full', 50]);
    });

    test('undo restores a deleted item exactly', async () => {
        const items = [createItem('solid', { scale: 2 }), createItem('hollow', { x: 0.3 })];
        const scene = await openScene(items);
        scene.model.deleteItem(items[0].id);
        scene.model.undoDelete();
        expect(scene.model.getState()).toMatchObject({ items, isModified: false });
    });
});

describe('picking', () => {
    test('the nearer of two overlapping items is picked', async () => {
        const items = [createItem('solid', { z: 0.02 }), createItem('solid')];
        const scene = await openScene(items);
        expect(scene.selectItemAt(scene.projectPoint(0, 0.07, 0)).id).toBe(items[0].id);
    });

    test('a touch passes through transparent pixels to the item behind', async () => {
        const items = [createItem('hollow', { z: 0.02, scale: 2 }), createItem('solid')];
        const scene = await openScene(items);
        expect(scene.selectItemAt(scene.projectPoint(0, 0.1, 0)).id).toBe(items[1].id);
    });

    test.each([
        ['beside a thin line', 0.09, true],
        ['in the empty middle of a drawing', 0, false],
    ])('a touch %s (x = %d) picks it: %s', async (_, x, expected) => {
        const scene = await openScene([createItem('hollow')]);
        expect(Boolean(scene.selectItemAt(scene.projectPoint(x, 0.075, 0)))).toBe(expected);
    });

    test('a flat item is picked where it lies', async () => {
        const scene = await openScene([createItem('solid', { upright: false })]);
        expect(scene.selectItemAt(scene.projectPoint(0.06, 0, 0.06))).toBeDefined();
    });
});

describe('gestures', () => {
    let scene;
    let manipulator;
    beforeEach(async () => {
        scene = await openScene([createItem('solid')]);
        manipulator = scene.manipulator;
    });

    test('the grabbed point stays under the finger', () => {
        manipulator.beginDrag(scene.projectPoint(0.04, 0.12, 0));
        manipulator.moveDrag({ x: 0.8, y: 0.75 });
        manipulator.endGesture('drag');
        const [{ x, z }] = scene.getItems();
        expectVectorClose(scene.projectPoint(x + 0.04, 0.12, z), { x: 0.8, y: 0.75 }, 3);
    });

    test('a drag publishes nothing until it ends', () => {
        const listener = jest.fn();
        [scene.model, scene.surface, scene.graphics].forEach((observable) => observable.subscribe(listener));
        manipulator.beginDrag(scene.projectPoint(0, 0.1, 0));
        manipulator.moveDrag(CENTER);
        scene.renderFrame(33);
        expect(listener).not.toHaveBeenCalled();
    });

    test('pinch and twist act together', () => {
        ['pinch', 'twist'].forEach((name) => manipulator.beginTwoFingerGesture(name, CENTER));
        manipulator.scaleItem(2);
        manipulator.twistItem(Math.PI / 2);
        ['pinch', 'twist'].forEach(manipulator.endGesture);
        expect(scene.getItems()).toMatchObject([{ scale: 2, rotationY: -90 }]);
    });

    test.each([
        [1000, 10],
        [0.001, 0.1],
    ])('a pinch by %d stops at scale %d', (factor, expected) => {
        manipulator.beginTwoFingerGesture('pinch', CENTER);
        manipulator.scaleItem(factor);
        manipulator.endGesture('pinch');
        expect(scene.getItems()[0].scale).toBe(expected);
    });
});

describe('anchoring', () => {
    const ITEMS = [createItem('solid', { x: 2.9, z: -4 }), createItem('solid', { x: 3.1, z: -4.2 })];

    test('a reopened scene is centered in view', async () => {
        expectVectorClose((await openScene(ITEMS)).projectPoint(3, 0, -4.1), CENTER);
    });

    test('a new map shows the same layout from the same side', async () => {
        const scene = await openScene(ITEMS);
        const expected = scene.projectPoint(2.9, 0.1, -4);
        Object.assign(scene.trackerState, {
            mapId: 1,
            position: [7, 0.5, 2],
            quaternion: createQuaternion((-40 * Math.PI) / 180, 2),
        });
        scene.renderFrame();
        expectVectorClose(scene.projectPoint(2.9, 0.1, -4), expected);
    });

    test('a surface that returns after limited tracking does not move the scene', async () => {
        const scene = await openScene(ITEMS);
        Object.assign(scene.trackerState, { status: 'limited', position: [0.2, 0.5, 0] });
        scene.renderFrame();
        const expected = scene.projectPoint(3, 0, -4);
        scene.trackerState.status = 'tracking';
        scene.renderFrame();
        expectVectorClose(scene.projectPoint(3, 0, -4), expected);
    });

    test.each([
        [SEARCH_TIMEOUT_MS - 1, false],
        [SEARCH_TIMEOUT_MS, true],
    ])('after %i ms of searching, hasSearchTimedOut is %s', async (timeMs, expected) => {
        const scene = await openScene(ITEMS, { trackerState: { status: 'searching' } });
        scene.renderFrame(timeMs);
        expect(scene.surface.getState().hasSearchTimedOut).toBe(expected);
    });

    test.each([
        ['searching', true, false],
        ['tracking', true, true],
        ['tracking', false, false],
    ])('while %s with areGuidesVisible %s, the reticle shows: %s', async (status, areGuidesVisible, expected) => {
        const scene = await openScene([], { trackerState: { status } });
        scene.renderFrame(0, areGuidesVisible);
        expect(Boolean(scene.getView().reticlePoint)).toBe(expected);
    });
});
