import { extractCutout } from '../../../../src/imaging/extractCutout.js';
import {
    BLACK,
    CENTER,
    createDisc,
    createRect,
    createRing,
    FAINT_PENCIL,
    getAlpha,
    getPixel,
    measureF,
    paintShape,
    PALE_YELLOW,
    PAPER,
    RED,
    renderScene,
    SIZE,
    tintShape,
} from './scenes.js';

const RADIUS = 100;
const OUTLINE = paintShape(createRing(RADIUS), BLACK);

const applyFilter = (filter, layers, { background, ...options } = {}) =>
    extractCutout(renderScene(layers, { background }), { filter, ...options }).bitmap;

function listVisiblePixels(bitmap) {
    const pixels = [];
    for (let offset = 0; offset < bitmap.data.length; offset += 4) {
        if (bitmap.data[offset + 3] > 0) {
            pixels.push([...bitmap.data.subarray(offset, offset + 4)]);
        }
    }
    return pixels;
}

describe.each(['line', 'fill', 'color'])('edges of the %s filter', (filter) => {
    const pixels = listVisiblePixels(applyFilter(filter, [paintShape(createDisc(RADIUS, CENTER, CENTER, 2), BLACK)]));

    test('are anti-aliased', () => {
        expect(pixels.filter(([, , , alpha]) => alpha < 255).length).toBeGreaterThan(Math.PI * RADIUS);
    });

    test('have no paper-colored halo', () => {
        expect(pixels.filter(([red]) => red > (2 * BLACK[0] + PAPER[0]) / 3)).toEqual([]);
    });
});

test.each(['fill', 'color'])('the %s filter with shouldFixLighting draws dull chalk in white', (filter) => {
    const chalk = paintShape(createRing(RADIUS), [135, 165, 130]);
    const bitmap = applyFilter(filter, [chalk], { background: [60, 110, 55], shouldFixLighting: true });
    expect(Math.min(...getPixel(bitmap, CENTER + RADIUS, CENTER))).toBeGreaterThan(240);
});

describe('Line', () => {
    test('draws all strokes in one color', () => {
        const pixels = listVisiblePixels(applyFilter('line', [OUTLINE, paintShape(createRing(50), RED)]));
        expect(new Set(pixels.map((pixel) => pixel.slice(0, 3).join())).size).toBe(1);
    });

    test('keeps a dark line distinct from the colored area under it', () => {
        const bitmap = applyFilter('line', [paintShape(createDisc(130), PALE_YELLOW), OUTLINE]);
        expect(getAlpha(bitmap, CENTER + RADIUS, CENTER) - getAlpha(bitmap, CENTER, CENTER)).toBeGreaterThan(100);
    });
});

describe('Fill', () => {
    const cutGap = (gapWidth) => paintShape(createRect(CENTER, CENTER, SIZE, CENTER + gapWidth), PAPER);

    test('fills a dark outline with white', () => {
        expect(getPixel(applyFilter('fill', [OUTLINE]), CENTER, CENTER)).toEqual([255, 255, 255, 255]);
    });

    test('fills a light outline with near-black', () => {
        const bitmap = applyFilter('fill', [paintShape(createRing(RADIUS), PAPER)], { background: BLACK });
        expect(getPixel(bitmap, CENTER, CENTER)).toEqual([24, 22, 28, 255]);
    });

    test('darkens faint strokes, so that they show on the fill', () => {
        const bitmap = applyFilter(
            'fill',
            [RADIUS, 50].map((radius) => paintShape(createRing(radius), FAINT_PENCIL)),
        );
        expect(getPixel(bitmap, CENTER + 50, CENTER)[0]).toBeLessThan(140);
    });

    test('bridges a small gap without enlarging the silhouette', () => {
        expect(measureF(applyFilter('fill', [OUTLINE, cutGap(6)]), createDisc(RADIUS + 2))).toBeGreaterThan(0.995);
    });

    test('leaves a wide opening unfilled', () => {
        expect(getAlpha(applyFilter('fill', [OUTLINE, cutGap(40)]), CENTER, CENTER)).toBe(0);
    });

    test('fills a shape that the frame cuts', () => {
        expect(
            getAlpha(applyFilter('fill', [paintShape(createRing(RADIUS, { centerX: 80 }), BLACK)]), 80, CENTER),
        ).toBe(255);
    });

    test('fills a small hand that the frame cuts', () => {
        const hand = paintShape(createRing(25, { centerX: 15 }), BLACK);
        expect(getAlpha(applyFilter('fill', [OUTLINE, hand]), 15, CENTER)).toBe(255);
    });

    test('bridges a longer gap in faint pencil', () => {
        const outline = paintShape(createRing(RADIUS), FAINT_PENCIL);
        expect(getAlpha(applyFilter('fill', [outline, cutGap(18)]), CENTER, CENTER)).toBe(255);
    });

    test('leaves the space between two legs that reach the frame', () => {
        const legs = [150, 246].map((left) => paintShape(createRect(left, 285, left + 4, SIZE), BLACK));
        expect(getAlpha(applyFilter('fill', [OUTLINE, ...legs]), CENTER, 360)).toBe(0);
    });
});

describe('Color', () => {
    const lampScene = [paintShape(createDisc(RADIUS), RED), tintShape((x) => 0.5 + x / SIZE / 2, [0.7, 0.55, 0.35])];
    const background = [255, 255, 255];

    test('keeps the original pixel colors', () => {
        const expected = getPixel(renderScene(lampScene, { background }), CENTER, CENTER);
        expect(getPixel(applyFilter('color', lampScene, { background }), CENTER, CENTER)).toEqual(expected);
    });

    test.each([CENTER - 80, CENTER + 80])('with shouldFixLighting restores the color as drawn at x = %i', (x) => {
        const pixel = getPixel(applyFilter('color', lampScene, { background, shouldFixLighting: true }), x, CENTER);
        expect(Math.max(...RED.map((level, channel) => Math.abs(pixel[channel] - level)))).toBeLessThan(6);
    });

    test('closes crayon grain', () => {
        const grain = paintShape((x, y) => Number(x % 5 < 2 && y % 5 < 2), PAPER);
        expect(getAlpha(applyFilter('color', [paintShape(createDisc(RADIUS), RED), grain]), CENTER, CENTER)).toBe(255);
    });

    test('drops the uncolored paper inside an outline', () => {
        expect(getAlpha(applyFilter('color', [OUTLINE]), CENTER, CENTER)).toBe(0);
    });
});
