// Contrast is the share of the paper's light that a pixel absorbs, from 0 (paper) to 255 (black).
import { createPaperSampler } from '../paper/createPaperSampler.js';

// Added to the paper's level, so that sensor noise in deep shadow is not amplified without limit.
export const DARK_OFFSET = 14;
// Contrast per level of difference at each paper level, in 1/256.
const GAINS = Int32Array.from({ length: 256 }, (_, level) => (255 << 8) / (level + DARK_OFFSET));
// Up to this slope, in levels across two cells, one paper color serves a whole cell.
const MAX_FLAT_SLOPE = 8;

/** The mean of the luminance contrast, which is sharp, and the strongest channel's, which sees yellow. Not clamped. */
export function computeContrast(pixel, paperColor) {
    const paperRed = paperColor & 255;
    const paperGreen = (paperColor >> 8) & 255;
    const paperBlue = paperColor >> 16;
    return combineChannels(
        (paperRed - (pixel & 255)) * GAINS[paperRed],
        (paperGreen - ((pixel >> 8) & 255)) * GAINS[paperGreen],
        (paperBlue - ((pixel >> 16) & 255)) * GAINS[paperBlue],
    );
}

function combineChannels(red, green, blue) {
    const redOrGreen = red > green ? red : green;
    return (red + 3 * green + 4 * (redOrGreen > blue ? redOrGreen : blue)) >> 11;
}

/** Returns the contrast of each cell's darkest sample. */
export function measureCellContrast({ pixels }, { darkestIndices }, { colors, isTable }) {
    const contrast = new Uint8ClampedArray(darkestIndices.length);
    for (let index = contrast.length - 1; index >= 0; index--) {
        if (!isTable[index]) {
            contrast[index] = computeContrast(pixels[darkestIndices[index]], colors[index]);
        }
    }
    return contrast;
}

// computeContrast with the paper's terms moved out of the loop.
function measureFlatCell(contrast, { width, pixels }, { left, top, right, bottom }, paperColor) {
    const red = paperColor & 255;
    const green = (paperColor >> 8) & 255;
    const blue = paperColor >> 16;
    const redGain = GAINS[red];
    const greenGain = GAINS[green];
    const blueGain = GAINS[blue];
    for (let y = top; y < bottom; y++) {
        for (let index = y * width + left, end = y * width + right; index < end; index++) {
            const pixel = pixels[index];
            contrast[index] = combineChannels(
                (red - (pixel & 255)) * redGain,
                (green - ((pixel >> 8) & 255)) * greenGain,
                (blue - ((pixel >> 16) & 255)) * blueGain,
            );
        }
    }
}

function measureSlopedCell(contrast, { width, pixels }, { left, top, right, bottom }, samplePaper) {
    for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
            contrast[y * width + x] = computeContrast(pixels[y * width + x], samplePaper(x, y));
        }
    }
}

/** Returns `measureCell(cellIndex, bounds)`, which writes the contrast of that cell's pixels to `contrast`. */
export function createCellMeter(contrast, image, paper) {
    const samplePaper = createPaperSampler(paper);
    return (cellIndex, bounds) =>
        paper.slopes[cellIndex] <= MAX_FLAT_SLOPE
            ? measureFlatCell(contrast, image, bounds, paper.colors[cellIndex])
            : measureSlopedCell(contrast, image, bounds, samplePaper);
}
