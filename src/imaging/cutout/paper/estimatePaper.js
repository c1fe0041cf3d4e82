import { inpaintPlanes } from '../grid/inpaintPlanes.js';
import { closePlane, dilatePlane } from '../grid/morphology.js';
import { scaleLength } from '../pixels.js';
import { findBarePaper } from './findBarePaper.js';
import { findSolidAreas } from './findSolidAreas.js';
import { findTable } from './findTable.js';

const CLOSING_RADIUS_FRACTION = 0.015;

/**
 * Estimates the color that each cell would have without ink. A closing removes the strokes and follows shadows;
 * solid areas, which it cannot remove, are interpolated from the paper around them.
 */
export function estimatePaper({ grid, means }) {
    const radius = scaleLength(grid, CLOSING_RADIUS_FRACTION);
    const closedPlanes = means.map((plane) => closePlane(plane, grid, radius));
    const barePaper = findBarePaper(closedPlanes, grid);
    const isTable = findTable(barePaper.isBare, grid);
    const isSolid = findSolidAreas(closedPlanes, grid, barePaper, isTable);
    const isUnknown = dilatePlane(isSolid, grid, 1).map((flag, index) => flag | isTable[index]);
    return { grid, planes: inpaintPlanes(closedPlanes, isUnknown, grid, barePaper.color), isTable, isSolid };
}
