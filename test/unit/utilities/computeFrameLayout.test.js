import { computeFrameLayout } from '../../../src/utilities/computeFrameLayout.js';

const FRAMES = [
    { width: 100, height: 200, offset: { x: 0, y: 0 } },
    { width: 40, height: 20, offset: { x: 60, y: 90 } },
];

test('the canvas is the union of the offset frames', () => {
    expect(computeFrameLayout(FRAMES)).toEqual({
        width: 130,
        height: 200,
        rects: [
            { x: 0, y: 0, width: 100, height: 200 },
            { x: 90, y: 180, width: 40, height: 20 },
        ],
    });
});

test('scaling keeps the relative sizes of the frames', () => {
    expect(computeFrameLayout(FRAMES, 0.5).rects.map((rect) => rect.width)).toEqual([50, 20]);
});
