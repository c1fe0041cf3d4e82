import * as fc from 'fast-check';
import { createEditSession } from '../../../../src/imaging/editing/createEditSession.js';
import {
    countOpaquePixels,
    createSolidBitmap,
    drawFigure,
    formatBitmap,
    getPixel,
    parseBitmap,
} from '../../../support/bitmaps.js';

/** Opens a session whose helpers take points in the pixels of `drawing`. */
function openSession(drawing) {
    const session = createEditSession(drawing);
    const margin = (session.bitmap.width - drawing.width) / 2;
    const addMargin = ([x, y]) => ({ x: x + margin, y: y + margin });
    function startStroke(tool, radius, firstPoint, ...points) {
        session.beginStroke(addMargin(firstPoint), { tool, radius });
        points.map(addMargin).forEach(session.extendStroke);
    }
    return {
        ...session,
        startStroke,
        applyStroke(...strokeArguments) {
            startStroke(...strokeArguments);
            session.endStroke();
        },
        getPixelAt: (x, y) => getPixel(session.bitmap, x + margin, y + margin),
        getRows: () => formatBitmap(session.renderResult().bitmap),
    };
}

describe('brushes', () => {
    test('a fast stroke erases every pixel between its two points', () => {
        const session = openSession(createSolidBitmap(60, 60));
        session.applyStroke('erase', 2, [5.5, 5.5], [55.5, 55.5]);
        expect(Array.from({ length: 51 }, (_, step) => session.getPixelAt(5 + step, 5 + step)[3])).toEqual(
            Array(51).fill(0),
        );
    });

    test('a tap erases a disc of the brush radius', () => {
        const session = openSession(createSolidBitmap(60, 60));
        session.applyStroke('erase', 20, [30, 30]);
        expect((3600 - countOpaquePixels(session.bitmap)) / (Math.PI * 400)).toBeCloseTo(1, 1);
    });

    test('restoring brings back the original alpha and no more', () => {
        const session = openSession(parseBitmap(['#+.#']));
        session.applyStroke('erase', 9, [2, 0]);
        session.applyStroke('restore', 9, [2, 0]);
        expect(session.getRows()).toEqual(['#+.#']);
    });

    test('removing takes one connected shape, diagonals included', () => {
        const session = openSession(parseBitmap(['#....#', '#.#..#', '#..+.#']));
        session.applyStroke('remove', 1, [2.5, 1.5]);
        expect(session.getRows()).toEqual(['#....#', '#....#', '#....#']);
    });

    test('a cancelled stroke leaves no trace', () => {
        const session = openSession(parseBitmap(['###']));
        session.startStroke('erase', 9, [1, 0]);
        session.cancelStroke();
        expect([session.getRows(), session.getState().canUndo]).toEqual([['###'], false]);
    });

    test('a fully erased doodle has no result, even with an outline', () => {
        const session = openSession(createSolidBitmap(20, 20));
        session.changeEffects({ outlineSize: 3, hasBacking: true });
        session.applyStroke('erase', 30, [10, 10]);
        expect(session.renderResult()).toBeNull();
    });
});

describe('effects', () => {
    test('paper backing fills an enclosed area with white and leaves the outside transparent', () => {
        const session = openSession(drawFigure({ side: 200, strokeRadius: 2 }));
        session.changeEffects({ hasBacking: true });
        expect([session.getPixelAt(94, 100), session.getPixelAt(94, 160)[3]]).toEqual([[255, 255, 255, 255], 0]);
    });

    test('an outline of the chosen color surrounds a drawing that fills its bitmap', () => {
        const session = openSession(createSolidBitmap(250, 100));
        session.changeEffects({ outlineSize: 3, outlineColor: '#FF0000' });
        const points = [
            [-7, 50],
            [256, 50],
            [125, -7],
            [125, 106],
        ];
        expect(points.map((point) => session.getPixelAt(...point))).toEqual(Array(4).fill([255, 0, 0, 255]));
    });

    test.each([1, 7, 100, 1024])('the widest outline of a %i px drawing is not clipped', (side) => {
        const session = openSession(createSolidBitmap(side, Math.ceil(side / 8)));
        session.changeEffects({ outlineSize: 3 });
        const rows = formatBitmap(session.bitmap);
        expect([rows[0], rows.at(-1), ...rows.map((row) => row[0] + row.at(-1))].join('')).toMatch(/^\.+$/);
    });

    test('a full-strength tint replaces the color and keeps the alpha', () => {
        const session = openSession(parseBitmap(['+']));
        session.changeEffects({ tintColor: '#FF8000', tintStrength: 1 });
        expect(session.getPixelAt(0, 0)).toEqual([255, 128, 0, 128]);
    });

    test('opacity scales the alpha', () => {
        const session = openSession(parseBitmap(['#']));
        session.changeEffects({ opacity: 0.4 });
        expect(session.getPixelAt(0, 0)).toEqual([20, 30, 200, 102]);
    });

    test('switching every effect off restores the exact pixels', () => {
        const drawing = parseBitmap(['#+#', '+#+']);
        const session = openSession(drawing);
        session.changeEffects({ outlineSize: 2, tintColor: '#00FF00', opacity: 0.1, hasBacking: true });
        session.changeEffects({ outlineSize: 0, tintColor: null, opacity: 1, hasBacking: false });
        expect(session.renderResult().bitmap).toEqual(drawing);
    });

    test('flipping a rotated doodle mirrors it as shown', () => {
        const session = openSession(parseBitmap(['##.', '+.#']));
        session.rotateClockwise();
        const mirroredRows = session.getRows().map((row) => [...row].reverse().join(''));
        session.flipHorizontally();
        expect(session.getRows()).toEqual(mirroredRows);
    });
});

describe('history', () => {
    const point = fc.tuple(fc.integer({ min: 0, max: 64 }), fc.integer({ min: 0, max: 64 }));
    const operation = fc.oneof(
        fc.tuple(fc.constantFrom('erase', 'restore', 'remove'), point, point, point).map(
            ([tool, ...points]) =>
                (session) =>
                    session.applyStroke(tool, 4, ...points),
        ),
        fc
            .constantFrom({ outlineSize: 2 }, { hasBacking: true }, { opacity: 0.5 })
            .map((changes) => (session) => session.changeEffects(changes)),
        fc.constantFrom('rotateClockwise', 'flipHorizontally').map((name) => (session) => session[name]()),
    );

    test('undo and redo retrace any sequence of tools', () => {
        const getAlphas = (session) =>
            session
                .renderResult()
                ?.bitmap.data.filter((_, offset) => offset % 4 === 3)
                .join();
        fc.assert(
            fc.property(fc.array(operation, { maxLength: 8 }), (operations) => {
                const session = openSession(drawFigure({ side: 64, strokeRadius: 1.5 }));
                const initialAlphas = getAlphas(session);
                operations.forEach((applyOperation) => applyOperation(session));
                const finalAlphas = getAlphas(session);
                operations.forEach(session.undoStep);
                expect(getAlphas(session)).toBe(initialAlphas);
                operations.forEach(session.redoStep);
                expect(getAlphas(session)).toBe(finalAlphas);
            }),
            { seed: 1, numRuns: 40 },
        );
    });

    test('only the last 30 steps can be undone', () => {
        const session = openSession(parseBitmap(['#']));
        Array.from({ length: 33 }, session.rotateClockwise);
        Array.from({ length: 33 }, session.undoStep);
        expect(session.getState()).toMatchObject({ effects: { quarterTurns: 3 }, canUndo: false, isModified: true });
    });

    test('a new step discards the redo history', () => {
        const session = openSession(parseBitmap(['#']));
        session.rotateClockwise();
        session.undoStep();
        session.flipHorizontally();
        expect(session.getState().canRedo).toBe(false);
    });

    test('a stroke over blank paper is not a step', () => {
        const session = openSession(parseBitmap(['#.........']));
        session.applyStroke('erase', 2, [8, 0]);
        expect(session.getState().canUndo).toBe(false);
    });
});
