import { appendRun } from '../mask/runMask.js';
import { scaleLength } from '../pixels.js';

const EDGE_RADIUS_FRACTION = 0.002;
const EDGE_LEVEL = 120;
const RAMP_GAIN = 400;

export function measureCoverage({ width, height }, contrast, grid, cellIndices, { floors }) {
    const { cellSize } = grid;
    const { max, min } = Math;
    const radius = scaleLength({ width, height }, EDGE_RADIUS_FRACTION);
    const coverage = new Uint8ClampedArray(contrast.length);
    const rows = Array.from({ length: height }, () => []);
    for (const cellIndex of cellIndices) {
        const left = (cellIndex % grid.width) * cellSize;
        const top = Math.floor(cellIndex / grid.width) * cellSize;
        const right = min(width, left + cellSize);
        const bottom = min(height, top + cellSize);
        const floor = floors[cellIndex];
        for (let y = top; y < bottom; y++) {
            const up = min(radius, y) * width;
            const down = min(radius, height - 1 - y) * width;
            for (let x = left, index = y * width + left; x < right; x++, index++) {
                const value = contrast[index];
                if (value <= floor) {
                    continue;
                }
                const west = contrast[x >= radius ? index - radius : index];
                const east = contrast[x + radius < width ? index + radius : index];
                const north = contrast[index - up];
                const south = contrast[index + down];
                let alpha = 255;
                if (min(west, east, north, south) <= floor) {
                    const level = max(floor, (max(value, west, east, north, south) * EDGE_LEVEL) >> 8);
                    alpha = 128 + ((value - level) * RAMP_GAIN) / level;
                }
                if (alpha >= 1) {
                    coverage[index] = alpha;
                    appendRun(rows[y], x, x + 1);
                }
            }
        }
    }
    return { coverage, mask: { width, height, rows } };
}
