import { fillRegion } from '../grid/findRegions.js';
import { dilateFlags } from '../grid/dilateFlags.js';
import { computeMeanAt } from '../statistics.js';
import { findSheetEdges } from './findSheetEdges.js';

// With more paper than this beyond it, a straight edge is part of the drawing.
const MAX_EXTERIOR_BARE_SHARE = 0.2;
// A short straight edge is no evidence of a large table.
const MAX_EXTERIOR_AREA_PER_SQUARED_LENGTH = 4;
const MIN_EXTERIOR_REGION_SHARE = 0.3;

// The cells whose center lies to the left of the line from `from` to `to`.
function listExteriorCells([from, to], { width, height, cellSize }) {
    const isExterior = (column, row) =>
        (to.x - from.x) * ((row + 0.5) * cellSize - from.y) < (to.y - from.y) * ((column + 0.5) * cellSize - from.x);
    const indices = [];
    // The exterior is a half-plane, so it covers one end of each row.
    const [firstColumn, step] = to.y > from.y ? [width - 1, -1] : [0, 1];
    for (let row = 0; row < height; row++) {
        for (let column = firstColumn; column >= 0 && column < width && isExterior(column, row); column += step) {
            indices.push(row * width + column);
        }
    }
    return indices;
}

function isSheetExterior(exterior, [from, to], isBare, { cellSize }) {
    const edgeLength = Math.hypot(to.x - from.x, to.y - from.y) / cellSize;
    return (
        exterior.length <= MAX_EXTERIOR_AREA_PER_SQUARED_LENGTH * edgeLength ** 2 &&
        computeMeanAt(isBare, exterior) <= MAX_EXTERIOR_BARE_SHARE
    );
}

/**
 * Flags the cells around the sheet. A sheet is convex, so the table is the union of the half-planes beyond its edges.
 */
export function findTable(background, { regions, isHard }, barePaper) {
    const { isSheet, isBare } = barePaper;
    const { grid } = background;
    const isTable = new Uint8Array(isSheet.length);
    for (const edge of findSheetEdges(background, barePaper, isHard)) {
        const exterior = listExteriorCells(edge, grid);
        if (isSheetExterior(exterior, edge, isBare, grid)) {
            fillRegion(isTable, exterior, 1);
        }
    }
    if (!isTable.includes(1)) {
        return isTable;
    }
    // Ink ends at the edge of the sheet. What continues across it is a thumb, or the table under a curled edge.
    for (const { indices, hardIndices } of regions) {
        if (!isSheet[indices[0]] && computeMeanAt(isTable, indices) >= MIN_EXTERIOR_REGION_SHARE) {
            fillRegion(isTable, indices.concat(hardIndices), 1);
        }
    }
    return dilateFlags(isTable, grid);
}
