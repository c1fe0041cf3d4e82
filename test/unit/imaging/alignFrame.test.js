import * as fc from 'fast-check';
import { alignFrame } from '../../../src/imaging/alignFrame.js';
import { trimBitmap } from '../../../src/imaging/trimBitmap.js';
import { drawFigure, parseBitmap } from '../../support/bitmaps.js';

const shiftFraction = fc.integer({ min: -100, max: 100 }).map((value) => value / 1000);
const captureArbitrary = fc.record({
    side: fc.constantFrom(400, 1024),
    shiftX: shiftFraction,
    shiftY: shiftFraction,
    armRadians: fc.integer({ min: -14, max: 14 }).map((value) => value / 10),
    strokeRadius: fc.constantFrom(1.5, 3, 7),
    isFilled: fc.boolean(),
});

function getAlignmentErrorPx({ side, shiftX, shiftY, armRadians, ...style }, prepareFrame) {
    const shift = { x: shiftX * side, y: shiftY * side };
    const previous = prepareFrame(drawFigure({ side, ...style }));
    const next = prepareFrame(drawFigure({ side, ...style, shift, armRadians }));
    const offset = alignFrame(next.bitmap, previous.bitmap);
    const [errorX, errorY] = ['x', 'y'].map(
        (axis) => offset[axis] - (next.centerShift[axis] - previous.centerShift[axis] - shift[axis]),
    );
    return Math.hypot(errorX, errorY);
}

test.each([
    ['trimmed', trimBitmap],
    ['untrimmed', (bitmap) => ({ bitmap, centerShift: { x: 0, y: 0 } })],
])('%s captures, shifted by up to 10%% and with one arm moved, align within 2 px', (_, prepareFrame) => {
    fc.assert(
        fc.property(captureArbitrary, (capture) => getAlignmentErrorPx(capture, prepareFrame) <= 2),
        { seed: 1, numRuns: 25 },
    );
});

test('frames with no edges stay centered', () => {
    expect(alignFrame(parseBitmap(['.']), parseBitmap(['.']))).toEqual({ x: 0, y: 0 });
});
