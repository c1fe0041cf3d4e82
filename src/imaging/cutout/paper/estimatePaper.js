import { listFlaggedCells } from '../grid/cellGeometry.js';
import { fillRegion } from '../grid/findRegions.js';
import { inpaintPlanes } from '../grid/inpaintPlanes.js';
import { measureSlopes } from '../grid/measureSlopes.js';
import { closePlane, dilatePlane } from '../grid/morphology.js';
import { packColor } from '../pixels.js';
import { findBarePaper } from './findBarePaper.js';
import { findSolidAreas } from './findSolidAreas.js';
import { findTable } from './findTable.js';

// From this many cells on the long side, the closing has a radius of 2 cells instead of 1.
const MIN_FINE_GRID_CELLS = 100;

function packPlanes([red, green, blue]) {
    const colors = new Int32Array(red.length);
    for (let index = colors.length - 1; index >= 0; index--) {
        colors[index] = packColor(red[index], green[index], blue[index]);
    }
    return colors;
}

/**
 * Estimates the color that each cell would have without ink. A closing removes the strokes and follows shadows;
 * solid areas, which it cannot remove, are interpolated from the paper around them.
 *
 * Returns the `grid` and, per cell, the packed `colors`, their green `levels`, the `slopes` of those levels, and the
 * flags `isTable` and `isSolid`.
 */
export function estimatePaper({ grid, means }, { hasGlare }) {
    const radius = Math.max(grid.width, grid.height) >= MIN_FINE_GRID_CELLS ? 2 : 1;
    const closedPlanes = means.map((plane) => closePlane(plane, grid, radius));
    const { isBare, isSheet, color } = findBarePaper(closedPlanes, grid);
    const isTable = findTable({ isSheet, isBare }, grid);
    const isSolid = findSolidAreas(closedPlanes, grid, { isBare, color, isTable, hasGlare });
    const isUnknown = dilatePlane(isSolid, grid);
    fillRegion(isUnknown, listFlaggedCells(isTable), 1);
    const planes = isUnknown.includes(1) ? inpaintPlanes(closedPlanes, isUnknown, grid, color) : closedPlanes;
    const levels = planes[1];
    return { grid, colors: packPlanes(planes), levels, slopes: measureSlopes(levels, grid), isTable, isSolid };
}
