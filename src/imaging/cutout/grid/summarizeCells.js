import { packColor } from '../pixels.js';

// Cell side in pixels per square root of the long side: 8 px at 1024 px and 4 px at 256 px.
const CELL_SIZE_FACTOR = 0.25;
// N-rooks pattern: the first sampled column of successive rows. It reads a quarter of the pixels, yet meets every
// row and column, so no thin line is missed.
const SPARSE_OFFSETS = [0, 2, 1, 3];
const MEDIUM_OFFSETS = [0, 1];
const MIN_SPARSE_CELL_SIZE_PX = 6;

function listSampleOffsets(cellWidth, cellHeight, imageWidth) {
    const pattern = Math.min(cellWidth, cellHeight) >= MIN_SPARSE_CELL_SIZE_PX ? SPARSE_OFFSETS : MEDIUM_OFFSETS;
    const offsets = [];
    for (let y = 0; y < cellHeight; y++) {
        for (let x = pattern[y % pattern.length]; x < cellWidth; x += pattern.length) {
            offsets.push(y * imageWidth + x);
        }
    }
    return offsets;
}

function summarizeCell(cells, cellIndex, pixels, origin, offsets) {
    const sampleCount = offsets.length;
    let redBlueSum = 0;
    let totalSum = 0;
    let minTotal = 766;
    let maxTotal = 0;
    let darkestSampleIndex = 0;
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
        const pixel = pixels[origin + offsets[sampleIndex]];
        const redBlue = pixel & 0xff00ff;
        const total = (pixel & 255) + ((pixel >> 8) & 255) + (redBlue >> 16);
        redBlueSum += redBlue;
        totalSum += total;
        if (total < minTotal) {
            minTotal = total;
            darkestSampleIndex = sampleIndex;
        }
        if (total > maxTotal) {
            maxTotal = total;
        }
    }
    const redSum = redBlueSum & 0xffff;
    const blueSum = redBlueSum >> 16;
    const greenSum = totalSum - redSum - blueSum;
    const signedGray = ((totalSum / (3 * sampleCount)) | 0) - 128;
    cells.means[cellIndex] =
        (signedGray << 24) | packColor(redSum / sampleCount, greenSum / sampleCount, blueSum / sampleCount);
    cells.minima[cellIndex] = minTotal / 3;
    cells.maxima[cellIndex] = maxTotal / 3;
    cells.darkestIndices[cellIndex] = origin + offsets[darkestSampleIndex];
}

/**
 * Reduces `image` to a grid of square cells. Returns the `grid` ({ width, height, cellSize }) and, per cell, the
 * `means` (packed colors whose top byte is their gray level minus 128), the `minima` and `maxima` of the gray level,
 * and the `darkestIndices`.
 */
export function summarizeCells({ width, height, pixels }) {
    const cellSize = Math.max(1, Math.round(Math.sqrt(Math.max(width, height)) * CELL_SIZE_FACTOR));
    const grid = { width: Math.ceil(width / cellSize), height: Math.ceil(height / cellSize), cellSize };
    const createPlane = () => new Uint8Array(grid.width * grid.height);
    const cells = {
        grid,
        means: new Int32Array(grid.width * grid.height),
        minima: createPlane(),
        maxima: createPlane(),
        darkestIndices: new Int32Array(grid.width * grid.height),
    };
    // The last row and column of cells overlap their neighbors, so every cell has the same samples.
    const maxLeft = Math.max(0, width - cellSize);
    const maxTop = Math.max(0, height - cellSize);
    const offsets = listSampleOffsets(width - maxLeft, height - maxTop, width);
    for (let top = 0, cellIndex = 0; top < height; top += cellSize) {
        const rowOrigin = Math.min(top, maxTop) * width;
        for (let left = 0; left < width; left += cellSize, cellIndex++) {
            summarizeCell(cells, cellIndex, pixels, rowOrigin + (left < maxLeft ? left : maxLeft), offsets);
        }
    }
    return cells;
}
