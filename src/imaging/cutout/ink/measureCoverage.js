import { getCellBounds } from '../grid/cellGeometry.js';
import { appendRun } from '../mask/runMask.js';
import { scaleLength } from '../pixels.js';

// The distance from a stroke's edge to its full contrast on one side and to bare paper on the other.
const EDGE_RADIUS_FRACTION = 0.003;
const MIN_BLURRED_RADIUS_PX = 2;
// A pixel with this share of the peak contrast is fully covered.
const OPAQUE_PERCENT = 80;
// A neighbor with less than this share of the peak contrast is the blurred foot of the stroke.
const FOOT_SHARE = 0.33;
const FOOT_LEVELS = new Uint8Array(256).map((_, peak) => FOOT_SHARE * peak);

// Linear from 0 at `floor` to 128 at `edgeLevel`, and on to 255 near `peak`.
function computeEdgeCoverage(value, floor, edgeLevel, peak) {
    if (value < edgeLevel) {
        return ((value - floor) << 7) / (edgeLevel - floor);
    }
    return 100 * value >= OPAQUE_PERCENT * peak
        ? 255
        : 128 + (12700 * (value - edgeLevel)) / (OPAQUE_PERCENT * peak - 100 * edgeLevel);
}

function measureCellCoverage(state, { left, top, right, bottom }, floor, opaqueContrast) {
    const { contrast, coverage, rows, width, height, radius, edgeLevels } = state;
    for (let y = top; y < bottom; y++) {
        const northOffset = y >= radius ? radius * width : 0;
        const southOffset = y + radius < height ? radius * width : 0;
        let runStart = left;
        for (let x = left, index = y * width + left; x < right; x++, index++) {
            const value = contrast[index];
            if (value <= floor) {
                if (x > runStart) {
                    appendRun(rows[y], runStart, x);
                }
                runStart = x + 1;
            } else if (value < opaqueContrast) {
                const west = x >= radius ? contrast[index - radius] : value;
                const east = x + radius < width ? contrast[index + radius] : value;
                const north = contrast[index - northOffset];
                const south = contrast[index + southOffset];
                const horizontalPeak = west > east ? west : east;
                const verticalPeak = north > south ? north : south;
                const peak = horizontalPeak > verticalPeak ? horizontalPeak : verticalPeak;
                const foot = FOOT_LEVELS[peak] > floor ? FOOT_LEVELS[peak] : floor;
                if (west <= foot || east <= foot || north <= foot || south <= foot) {
                    coverage[index] = computeEdgeCoverage(value, floor, edgeLevels[peak], peak);
                }
            }
        }
        if (right > runStart) {
            appendRun(rows[y], runStart, right);
        }
    }
}

/**
 * Converts `contrast` to ink coverage, 0 to 255, in the cells `cellIndices`. Each edge is thresholded against the peak
 * of its own stroke, so faint and strong strokes both keep their width. The returned `mask` holds every pixel above
 * its cell's floor, and `coverage` is valid only there.
 * `getMaxPeak(cellIndex)` bounds the peaks, so that pixels close to it skip the neighbor test.
 */
export function measureCoverage(
    contrast,
    { image, grid, cellIndices },
    { floors, edgeLevels },
    { getMaxPeak, isBlurred },
) {
    const { width, height } = image;
    const radius = Math.max(isBlurred ? MIN_BLURRED_RADIUS_PX : 1, scaleLength(image, EDGE_RADIUS_FRACTION));
    const coverage = new Uint8Array(contrast.length).fill(255);
    const rows = Array.from({ length: height }, () => []);
    const state = { contrast, coverage, rows, width, height, radius, edgeLevels };
    for (const cellIndex of cellIndices) {
        const opaqueContrast = Math.ceil((OPAQUE_PERCENT * getMaxPeak(cellIndex)) / 100);
        measureCellCoverage(state, getCellBounds(grid, cellIndex, image), floors[cellIndex], opaqueContrast);
    }
    return { coverage, mask: { width, height, rows } };
}
