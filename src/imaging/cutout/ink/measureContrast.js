// Contrast is the share of the paper's light that a pixel absorbs, from 0 (paper) to 255 (black).
import { createPaperSampler } from '../paper/createPaperSampler.js';

// Added to the paper's level, so that sensor noise in deep shadow is not amplified without limit.
export const DARK_OFFSET = 14;
// Contrast per level of difference at each paper level, in 1/256.
const GAINS = Int32Array.from({ length: 256 }, (_, level) => (255 << 8) / (level + DARK_OFFSET));
// Up to this slope, in levels across two cells, one paper color serves a whole cell. A steeper cell is subdivided.
const MAX_FLAT_SLOPE = 16;

/** The mean of the luminance contrast, which is sharp, and the strongest channel's, which sees yellow. Not clamped. */
export function computeContrast(pixel, paperColor) {
    const paperRed = paperColor & 255;
    const paperGreen = (paperColor >> 8) & 255;
    const paperBlue = (paperColor >> 16) & 255;
    const red = (paperRed - (pixel & 255)) * GAINS[paperRed];
    const green = (paperGreen - ((pixel >> 8) & 255)) * GAINS[paperGreen];
    const blue = (paperBlue - ((pixel >> 16) & 255)) * GAINS[paperBlue];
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

// computeContrast, inlined and with the paper's terms moved out of the loop. It runs on every pixel near ink.
function measureBlock(contrast, { width, pixels }, left, top, right, bottom, paperColor) {
    const paperRed = paperColor & 255;
    const paperGreen = (paperColor >> 8) & 255;
    const paperBlue = (paperColor >> 16) & 255;
    const redGain = GAINS[paperRed];
    const greenGain = GAINS[paperGreen];
    const blueGain = GAINS[paperBlue];
    for (let y = top; y < bottom; y++) {
        for (let index = y * width + left, end = y * width + right; index < end; index++) {
            const pixel = pixels[index];
            const red = (paperRed - (pixel & 255)) * redGain;
            const green = (paperGreen - ((pixel >> 8) & 255)) * greenGain;
            const blue = (paperBlue - ((pixel >> 16) & 255)) * blueGain;
            const redOrGreen = red > green ? red : green;
            contrast[index] = (red + green * 3 + (redOrGreen > blue ? redOrGreen : blue) * 4) >> 11;
        }
    }
}

/** Returns `measureCell(cellIndex, bounds)`, which writes the contrast of that cell's pixels to `contrast`. */
export function createCellMeter(contrast, image, paper) {
    const samplePaper = createPaperSampler(paper);
    return (cellIndex, { left, top, right, bottom }) => {
        const slope = paper.slopes[cellIndex];
        if (slope <= MAX_FLAT_SLOPE) {
            measureBlock(contrast, image, left, top, right, bottom, paper.colors[cellIndex]);
            return;
        }
        const blockSize = Math.ceil(paper.grid.cellSize / Math.ceil(slope / MAX_FLAT_SLOPE));
        for (let y = top; y < bottom; y += blockSize) {
            const endY = y + blockSize < bottom ? y + blockSize : bottom;
            for (let x = left; x < right; x += blockSize) {
                const endX = x + blockSize < right ? x + blockSize : right;
                measureBlock(contrast, image, x, y, endX, endY, samplePaper((x + endX) / 2, (y + endY) / 2));
            }
        }
    };
}
