import { extractCutout } from '../../../../src/imaging/extractCutout.js';
import {
    addNoise,
    BLACK,
    CENTER,
    createBar,
    createDisc,
    createRect,
    createRing,
    createRules,
    FAINT_PENCIL,
    getAlpha,
    measureF,
    paintShape,
    PALE_YELLOW,
    PAPER,
    RED,
    renderScene,
    sampleNoise,
    SIZE,
    tintShape,
} from './scenes.js';

const RING = createRing(100);
const WHOLE_FRAME = () => 1;
const RULE_TINT = [0.72, 0.8, 0.92];
const WOOD = [130, 80, 40];
const CHALK = [235, 235, 230];
const GREEN = [60, 150, 70];
const SHADOW_TINT = [0.55, 0.56, 0.6];
const GRASS = (x, y) => Number(y > 330 + 6 * Math.sin(x / 17));

const extractLine = (layers, sceneOptions, options) =>
    extractCutout(renderScene(layers, sceneOptions), { filter: 'line', ...options });
const paintSurround = (sheet, color) => paintShape((x, y) => 1 - sheet(x, y), color);
const printGrid = (pitch, angleDegrees, tint = RULE_TINT) =>
    [angleDegrees, angleDegrees + 90].map((angle) => tintShape(createRules(pitch, angle), tint));

describe.each([
    ['a gradient', [tintShape((x) => x / SIZE, [0.35, 0.35, 0.35])]],
    ['a hard shadow', [tintShape(createDisc(220, 0, SIZE, 8), [0.5, 0.52, 0.57])]],
    [
        'two overlapping shadows',
        [createBar(90, [0, 180], 180, 8), createBar(90, [220, SIZE], 220, 8)].map((bar) => tintShape(bar, SHADOW_TINT)),
    ],
    ['a blue shadow', [tintShape(createDisc(220, 0, SIZE, 12), [0.5, 0.6, 0.7])]],
    ['dim warm light', [tintShape(WHOLE_FRAME, [0.6, 0.45, 0.28])]],
    ['a torch hot spot', [tintShape((x, y) => 1 - createDisc(130, 180, 190, 260)(x, y), [0.4, 0.4, 0.4])]],
    ['green paper', [tintShape(WHOLE_FRAME, [0.6, 0.9, 0.55])]],
    ['rules', [tintShape(createRules(24, 3), RULE_TINT)]],
    ['diagonal rules', [tintShape(createRules(24, 35), RULE_TINT)]],
    ['a grid', printGrid(22, -4)],
    ['a grid tilted by 33 degrees', printGrid(22, 33)],
    ['a fine grid tilted by 44 degrees', printGrid(12, 44)],
    ['a fold', [tintShape(createRect(0, 150, SIZE, 152), [0.86, 0.86, 0.86])]],
    ['a table on one side', [paintShape((x, y) => Number(x > 340 + y / 20), WOOD)]],
    ['a table on all sides', [paintSurround(createRect(40, 30, 360, 370), WOOD)]],
    ['a green table on one side', [paintShape((x, y) => Number(y > 330 + x / 20), GREEN)]],
    ['a table beyond a curled edge', [paintSurround(createDisc(900, CENTER, -560), WOOD)]],
    [
        'a speckled gray table',
        [paintShape((x, y) => Number(x > 330) * (0.6 + 0.4 * sampleNoise(x, y)), [110, 108, 104])],
    ],
    ['a black table larger than the sheet', [paintSurround(createRect(70, 70, 330, 330), BLACK)]],
])('with %s', (_, layers) => {
    test('keeps the stroke and nothing else', () => {
        expect(measureF(extractLine([paintShape(RING, BLACK), ...layers]).bitmap, RING)).toBeGreaterThan(0.93);
    });

    test('finds nothing on a blank sheet', () => {
        expect(extractLine(layers).foregroundRatio).toBeLessThan(0.003);
    });
});

test.each([
    ['faint pencil', RING, FAINT_PENCIL],
    ['a pale yellow stroke', RING, PALE_YELLOW],
    ['a pale yellow area', createDisc(120), PALE_YELLOW],
    ['a gray area', createDisc(120), [150, 148, 143]],
    ['a black area that fills most of the frame', createDisc(185), BLACK],
    ['a line one pixel wide', createRect(50, 201, 350, 202), BLACK],
    ['a stroke that leaves the frame', createRing(120, { centerX: 40 }), BLACK],
    ['a thick stroke from frame to frame', createRect(0, 180, SIZE, 220), BLACK],
    ['a thick stroke across a corner', (x, y) => Number(Math.abs(x + y - 100) < 18), BLACK],
    ['an area that the frame cuts', createDisc(120, 30), RED],
    ['an area over a corner of the frame', createDisc(130, 70, 70), RED],
    ['grass along a whole side', GRASS, GREEN],
    ['a pale sky along a whole side', (x, y) => GRASS(x, SIZE - y), [165, 195, 215]],
])('keeps %s', (_, shape, ink) => {
    expect(measureF(extractLine([paintShape(shape, ink)]).bitmap, shape)).toBeGreaterThan(0.93);
});

describe('with grass that reaches the edge of the sheet', () => {
    const { bitmap } = extractLine([paintShape(GRASS, GREEN), paintSurround(createRect(40, 30, 360, 380), WOOD)]);

    test('keeps the grass', () => {
        expect(getAlpha(bitmap, CENTER, 355)).toBe(255);
    });

    test('drops the table beyond it', () => {
        expect(getAlpha(bitmap, CENTER, 390)).toBe(0);
    });
});

test.each([
    ['a colored shape on black', createDisc(210), [110, 240, 150], BLACK],
    ['a black shape on paper', createDisc(240), BLACK, PAPER],
])('keeps %s that the frame cuts on all sides', (_, shape, ink, background) => {
    expect(measureF(extractLine([paintShape(shape, ink)], { background }).bitmap, shape)).toBeGreaterThan(0.97);
});

describe('at 1024 px', () => {
    const frame = { width: 1024, height: 256 };

    test('keeps a thick gray stroke that leaves the frame', () => {
        const stroke = createBar(15, [0, 500], 128, 1);
        expect(measureF(extractLine([tintShape(stroke, SHADOW_TINT)], frame).bitmap, stroke)).toBeGreaterThan(0.95);
    });

    test('drops the shadow of a finger, which has a penumbra', () => {
        expect(
            extractLine([tintShape(createBar(20, [0, 500], 128, 14), SHADOW_TINT)], frame).foregroundRatio,
        ).toBeLessThan(0.003);
    });

    test('keeps a gray area that is out of focus', () => {
        expect(
            getAlpha(extractLine([tintShape(createDisc(80, 500, 128, 10), SHADOW_TINT)], frame).bitmap, 500, 128),
        ).toBe(255);
    });
});

test('keeps faint pencil in a dim, noisy shadow', () => {
    const light = [tintShape(WHOLE_FRAME, [0.6, 0.6, 0.6]), tintShape(createDisc(260, 0, SIZE, 12), SHADOW_TINT)];
    expect(measureF(extractLine([paintShape(RING, FAINT_PENCIL), ...light, addNoise(6)]).bitmap, RING)).toBeGreaterThan(
        0.85,
    );
});

test('keeps a drawn line that crosses the whole sheet at an angle to the rules', () => {
    const line = (x, y) => Number(Math.abs(y - 150 - x / 4) < 1.2);
    const { bitmap } = extractLine([paintShape(line, [160, 158, 154]), tintShape(createRules(24, 0), RULE_TINT)]);
    expect(measureF(bitmap, line)).toBeGreaterThan(0.8);
});

test('keeps pencil that is fainter than the rules it crosses', () => {
    const { bitmap } = extractLine([paintShape(RING, FAINT_PENCIL), tintShape(createRules(30, 2), RULE_TINT)]);
    expect(measureF(bitmap, RING)).toBeGreaterThan(0.85);
});

test('keeps evenly spaced black stripes', () => {
    const stripes = (x, y) => Number(y % 40 >= 18 && y % 40 < 21);
    expect(measureF(extractLine([paintShape(stripes, BLACK)]).bitmap, stripes)).toBeGreaterThan(0.95);
});

test('keeps faint pencil beside black marker', () => {
    const { bitmap } = extractLine([paintShape(RING, BLACK), paintShape(createRing(50), FAINT_PENCIL)]);
    expect(getAlpha(bitmap, CENTER + 50, CENTER)).toBe(255);
});

test('keeps a detached dot', () => {
    const { bitmap } = extractLine([paintShape(RING, BLACK), paintShape(createDisc(2.5, 40, 40), BLACK)]);
    expect(getAlpha(bitmap, 40, 40)).toBe(255);
});

test('drops a speck', () => {
    const { bitmap } = extractLine([paintShape(RING, BLACK), paintShape(createRect(40, 40, 42, 42), [160, 160, 160])]);
    expect(getAlpha(bitmap, 40, 40)).toBe(0);
});

test('drops the paper inside a solid area', () => {
    const { bitmap } = extractLine([paintShape(createDisc(150), BLACK), paintShape(createDisc(40), PAPER)]);
    expect(getAlpha(bitmap, CENTER, CENTER)).toBe(0);
});

test.each([false, true])(
    'keeps light strokes on a dark background with glare, with isScreenMode %s',
    (isScreenMode) => {
        const layers = [paintShape(createDisc(60, 120, 150, 100), [85, 85, 85]), paintShape(RING, CHALK)];
        expect(measureF(extractLine(layers, { background: BLACK }, { isScreenMode }).bitmap, RING)).toBeGreaterThan(
            0.9,
        );
    },
);

test.each([2, 3, 4])('Screen mode drops a pixel grid with a pitch of %i px', (pitch) => {
    const pixelGrid = tintShape((x, y) => Number(x % pitch === 0 || y % pitch === 0), [0.7, 0.7, 0.7]);
    const { bitmap } = extractLine([paintShape(RING, BLACK), pixelGrid], {}, { isScreenMode: true });
    expect(measureF(bitmap, RING)).toBeGreaterThan(0.88);
});
