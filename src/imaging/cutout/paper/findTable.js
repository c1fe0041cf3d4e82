import { fillRegion, findRegions } from '../grid/findRegions.js';
import { dilatePlane } from '../grid/morphology.js';
import { computeMeanAt } from '../statistics.js';

const MIN_EXTERIOR_SHARE = 0.7;
const MARGIN_CELLS = 1;

// Flags the cells that lie between bare paper in neither their row nor their column.
function findExteriorCells(isBare, { width, height }) {
    const isExterior = new Uint8Array(width * height).fill(1);
    for (let origin = 0; origin < isBare.length; origin += width) {
        const row = isBare.subarray(origin, origin + width);
        if (row.includes(1)) {
            isExterior.fill(0, origin + row.indexOf(1), origin + row.lastIndexOf(1) + 1);
        }
    }
    for (let x = 0; x < width; x++) {
        let first = x;
        let last = (height - 1) * width + x;
        while (first <= last && !isBare[first]) {
            first += width;
        }
        while (last > first && !isBare[last]) {
            last -= width;
        }
        for (let index = first; index <= last; index += width) {
            isExterior[index] = 0;
        }
    }
    return isExterior;
}

/**
 * Flags the cells around the sheet. A sheet is convex, so the table lies outside the orthogonal convex hull of the
 * bare paper, while a solid area that touches the frame has paper on both sides.
 */
export function findTable(isBare, grid) {
    const isTable = findExteriorCells(isBare, grid);
    if (!isTable.includes(1)) {
        return isTable;
    }
    // A curled edge leaves part of the table inside the hull.
    for (const region of findRegions(
        isBare.map((flag) => 1 - flag),
        grid,
    )) {
        if (computeMeanAt(isTable, region) >= MIN_EXTERIOR_SHARE) {
            fillRegion(isTable, region, 1);
        }
    }
    return dilatePlane(isTable, grid, MARGIN_CELLS);
}
