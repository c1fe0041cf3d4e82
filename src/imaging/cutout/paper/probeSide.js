// Coordinates (u, v) address an image or a grid from one side of the frame: u runs along it, and v inward from it.
import { getCellColor } from './logColor.js';

const PROBE_INTERVAL_CELLS = 2;
const SEARCH_RADIUS_CELLS = 2;

/** The top, bottom, left and right side. `isClockwise` is the direction of u. */
export const SIDES = [
    { isVertical: false, isReversed: false, isClockwise: true },
    { isVertical: false, isReversed: true, isClockwise: false },
    { isVertical: true, isReversed: false, isClockwise: false },
    { isVertical: true, isReversed: true, isClockwise: true },
];

export function getImagePoint({ u, v }, { isVertical, isReversed }, { width, height }) {
    return isVertical ? { x: isReversed ? width - 1 - v : v, y: u } : { x: u, y: isReversed ? height - 1 - v : v };
}

function createSideView({ width, height }, { isVertical, isReversed }) {
    const [uCount, vCount] = isVertical ? [height, width] : [width, height];
    const [uStride, vStride] = isVertical ? [width, 1] : [1, width];
    return { uCount, vCount, getIndex: (u, v) => u * uStride + (isReversed ? vCount - 1 - v : v) * vStride };
}

const measureColorDistance = (a, b) =>
    Math.abs((a & 255) - (b & 255)) +
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)) +
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255));

// The subpixel v of the strongest color step from `minV` to `maxV`: the centroid of the steps' fourth powers.
function locateStep(pixels, { vCount, getIndex }, u, minV, maxV) {
    let weightedSum = 0;
    let totalWeight = 0;
    for (let v = Math.max(1, minV), end = Math.min(vCount - 1, maxV); v < end; v++) {
        const weight = measureColorDistance(pixels[getIndex(u, v - 1)], pixels[getIndex(u, v + 1)]) ** 4;
        weightedSum += weight * v;
        totalWeight += weight;
    }
    return totalWeight > 0 ? weightedSum / totalWeight : minV;
}

/**
 * Walks inward from `side` at regular intervals, to the first cell of `isTarget`, and locates the edge that lies about
 * `offsetCells` beyond it. Returns per probe that point { u, v } in pixels with the `outerColor` before it, or null if
 * the probe starts on the sheet or meets no such cell.
 */
export function probeSide({ image, grid, planes }, side, isSheet, { isTarget, offsetCells }) {
    const { cellSize } = grid;
    const { uCount: columnCount, vCount: rowCount, getIndex } = createSideView(grid, side);
    const pixelView = createSideView(image, side);
    // The last row of cells can extend beyond the image.
    const overhang = side.isReversed ? rowCount * cellSize - pixelView.vCount : 0;
    return Array.from({ length: Math.floor(columnCount / PROBE_INTERVAL_CELLS) }, (_, probeIndex) => {
        const column = probeIndex * PROBE_INTERVAL_CELLS;
        let row = isSheet[getIndex(column, 0)] ? rowCount : 0;
        while (row < rowCount && !isTarget[getIndex(column, row)]) {
            row++;
        }
        if (row === rowCount) {
            return null;
        }
        const u = column * cellSize + (cellSize >> 1);
        const outerRow = row + offsetCells - SEARCH_RADIUS_CELLS;
        const minV = outerRow * cellSize - overhang;
        const v = locateStep(image.pixels, pixelView, u, minV, minV + (2 * SEARCH_RADIUS_CELLS + 1) * cellSize);
        return { u, v, outerColor: getCellColor(planes, getIndex(column, Math.max(0, outerRow))) };
    });
}
