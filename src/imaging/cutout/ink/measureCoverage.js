import { getCellBounds } from '../grid/cellGeometry.js';
import { appendRun } from '../mask/runMask.js';
import { scaleLength } from '../pixels.js';

// The distance from a stroke's edge to its full contrast on one side and to bare paper on the other.
const EDGE_RADIUS_FRACTION = 0.003;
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

function createCoverageMeter(contrast, { width, height }, edgeLevels) {
    const radius = scaleLength({ width, height }, EDGE_RADIUS_FRACTION);
    const rowReach = radius * width;
    return (index, x, y, value, floor) => {
        const west = x >= radius ? contrast[index - radius] : value;
        const east = x + radius < width ? contrast[index + radius] : value;
        const north = y >= radius ? contrast[index - rowReach] : value;
        const south = y + radius < height ? contrast[index + rowReach] : value;
        const horizontalPeak = west > east ? west : east;
        const verticalPeak = north > south ? north : south;
        const peak = horizontalPeak > verticalPeak ? horizontalPeak : verticalPeak;
        const foot = FOOT_LEVELS[peak] > floor ? FOOT_LEVELS[peak] : floor;
        const isInterior = west > foot && east > foot && north > foot && south > foot;
        return isInterior ? 255 : computeEdgeCoverage(value, floor, edgeLevels[peak], peak);
    };
}

/**
 * Converts `contrast` to ink coverage, 0 to 255, in the cells `cellIndices`. Each edge is thresholded against the peak
 * of its own stroke, so faint and strong strokes both keep their width. The returned `mask` holds every pixel above
 * its cell's floor. `getMaxPeak(cellIndex)` bounds the peaks, so that pixels close to it skip the neighbor test.
 */
export function measureCoverage(contrast, { image, grid, cellIndices }, { floors, edgeLevels }, getMaxPeak) {
    const { width, height } = image;
    const measurePixel = createCoverageMeter(contrast, image, edgeLevels);
    const coverage = new Uint8Array(contrast.length);
    const rows = Array.from({ length: height }, () => []);
    for (const cellIndex of cellIndices) {
        const { left, top, right, bottom } = getCellBounds(grid, cellIndex, image);
        const floor = floors[cellIndex];
        const opaqueContrast = Math.ceil((OPAQUE_PERCENT * getMaxPeak(cellIndex)) / 100);
        for (let y = top; y < bottom; y++) {
            for (let x = left, index = y * width + left; x < right; x++, index++) {
                const start = x;
                for (let value = contrast[index]; value > floor && x < right; x++, value = contrast[++index]) {
                    coverage[index] = value >= opaqueContrast ? 255 : measurePixel(index, x, y, value, floor);
                }
                if (x > start) {
                    appendRun(rows[y], start, x);
                }
            }
        }
    }
    return { coverage, mask: { width, height, rows } };
}
