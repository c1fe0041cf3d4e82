import { mapTouchToBitmap } from '../../../../src/imaging/editing/mapTouchToBitmap.js';
import { expectVectorClose } from '../../../support/expectVectorClose.js';

const VIEW = {
    bitmapSize: { width: 400, height: 200 },
    canvasSize: { width: 200, height: 200 },
    orientation: { isFlipped: false, quarterTurns: 0 },
    zoom: { scale: 1, translateX: 0, translateY: 0 },
};

test.each([
    [false, 0, { x: 0, y: 50 }],
    [true, 0, { x: 200, y: 50 }],
    [false, 1, { x: 150, y: 0 }],
    [true, 1, { x: 150, y: 200 }],
    [false, 2, { x: 200, y: 150 }],
    [false, 3, { x: 50, y: 200 }],
])("with isFlipped %s and %i turns, the touch at %j is the bitmap's origin", (isFlipped, quarterTurns, touch) => {
    expectVectorClose(mapTouchToBitmap(touch, { ...VIEW, orientation: { isFlipped, quarterTurns } }), { x: 0, y: 0 });
});

test('zoom and pan are inverted', () => {
    const zoom = { scale: 4, translateX: 30, translateY: -20 };
    expectVectorClose(mapTouchToBitmap({ x: 150, y: 100 }, { ...VIEW, zoom }), { x: 210, y: 110 });
});
