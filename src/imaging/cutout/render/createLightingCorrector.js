import { getCellIndex } from '../grid/cellGeometry.js';
import { createPaperSampler } from '../paper/createPaperSampler.js';

// Deepening raises the typical ink toward this contrast, with a strength of at most MAX_STRENGTH.
const DEEP_CONTRAST = 200;
const MAX_STRENGTH = 4;
const LIGHT_INK_GAIN_EXPONENT = 1.8;
// A span of pixels shares one paper color. Up to this slope, in levels across two cells, it can be a cell long.
const MAX_INVISIBLE_SLOPE = 4;
const SPANS_PER_CELL = 2;
// 255 / level, in 1/256.
const RECIPROCALS = Int32Array.from({ length: 256 }, (_, level) => Math.ceil((255 << 8) / Math.max(1, level)));

// Dark ink takes a gamma, which keeps pencil gray. Light ink takes a gain that clips, which makes chalk white.
function createToneCurve(strength, isLightInk) {
    const gain = strength ** LIGHT_INK_GAIN_EXPONENT;
    const getTone = (_, level) => (isLightInk ? gain * (255 - level) : 255 * (level / 255) ** strength);
    const curve = new Uint8ClampedArray(256).map(getTone);
    // A pixel that is lighter than the paper has a level above 255.
    const tones = new Uint8Array(256 * 256).fill(curve[255]);
    tones.set(curve);
    return tones;
}

/**
 * Returns `correctColor(index)`: the RGB that a pixel would have on white paper under even white light, or on black
 * for light ink. Flat-field correction. `shouldDeepenInk` keeps faint ink visible against that background.
 */
export function createLightingCorrector(
    { darkInkImage: { width, pixels }, paper, ink, isLightInk },
    { shouldDeepenInk },
) {
    const samplePaper = createPaperSampler(paper);
    const strength = shouldDeepenInk ? Math.max(1, Math.min(MAX_STRENGTH, DEEP_CONTRAST / ink.inkContrast)) : 1;
    const tones = createToneCurve(strength, isLightInk);
    const spanLength = Math.ceil(paper.grid.cellSize / SPANS_PER_CELL);
    let spanStart = 0;
    let spanEnd = 0;
    let redGain, greenGain, blueGain;

    function loadSpan(index) {
        const x = index % width;
        const y = (index - x) / width;
        const cellIndex = getCellIndex(paper.grid, x, y);
        const isFlat = paper.slopes[cellIndex] <= MAX_INVISIBLE_SLOPE;
        const length = isFlat ? paper.grid.cellSize : spanLength;
        const left = x - (x % length);
        const right = left + length < width ? left + length : width;
        const paperColor = isFlat ? paper.colors[cellIndex] : samplePaper((left + right) / 2, y + 0.5);
        spanStart = y * width + left;
        spanEnd = y * width + right;
        redGain = RECIPROCALS[paperColor & 255];
        greenGain = RECIPROCALS[(paperColor >> 8) & 255];
        blueGain = RECIPROCALS[(paperColor >> 16) & 255];
    }

    return (index) => {
        if (index >= spanEnd || index < spanStart) {
            loadSpan(index);
        }
        const pixel = pixels[index];
        return (
            tones[((pixel & 255) * redGain) >> 8] |
            (tones[(((pixel >> 8) & 255) * greenGain) >> 8] << 8) |
            (tones[(((pixel >> 16) & 255) * blueGain) >> 8] << 16)
        );
    };
}
