import { mixColors } from '../pixels.js';

/**
 * Returns `samplePaper(x, y)`, the paper's color at a point in pixels, by bilinear interpolation of the cell centers.
 */
export function createPaperSampler({ grid: { width, height, cellSize }, colors }) {
    // Positions among the cell centers are in 1/256 of a cell.
    const scale = 256 / cellSize;
    return (x, y) => {
        const column = 2 * x > cellSize ? (x * scale - 128) | 0 : 0;
        const row = 2 * y > cellSize ? (y * scale - 128) | 0 : 0;
        const upper = (row >> 8) * width + (column >> 8);
        const lower = row >> 8 < height - 1 ? upper + width : upper;
        const next = column >> 8 < width - 1 ? 1 : 0;
        return mixColors(
            mixColors(colors[upper], colors[upper + next], column & 255),
            mixColors(colors[lower], colors[lower + next], column & 255),
            row & 255,
        );
    };
}
