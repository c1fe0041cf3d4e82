import { listFlaggedCells } from '../grid/cellGeometry.js';
import { dilateFlags } from '../grid/dilateFlags.js';
import { fillRegion } from '../grid/findRegions.js';
import { inpaintPlanes } from '../grid/inpaintPlanes.js';
import { measureSlopes } from '../grid/measureSlopes.js';
import { packPlanes } from '../grid/planes.js';
import { buildRegionGraph } from './buildRegionGraph.js';
import { findBarePaper } from './findBarePaper.js';
import { findSolidAreas } from './findSolidAreas.js';
import { findTable } from './findTable.js';
import { removeStrokes } from './removeStrokes.js';

/**
 * Estimates the color that each cell would have without ink. A closing removes the strokes and follows shadows; solid
 * areas, which it cannot remove, are interpolated from the paper around them.
 *
 * Returns the `grid`, the main `color` and, per cell, the packed `colors`, their green `levels`, the `slopes` of those
 * levels, and the flags `isTable` and `isSolid`.
 */
export function estimatePaper(image, cells, { hasGlare }) {
    const { grid } = cells;
    // The sheet without its strokes, which every step below examines.
    const background = { image, grid, planes: removeStrokes(image, cells), hasGlare };
    const graph = buildRegionGraph(background, cells);
    const barePaper = findBarePaper(graph.regions, grid);
    const { isBare, color } = barePaper;
    const isTable = findTable(background, graph, barePaper);
    const isSolid = findSolidAreas(background, { isBare, color, isTable });
    const isUnknown = dilateFlags(isSolid, grid);
    fillRegion(isUnknown, listFlaggedCells(isTable), 1);
    const planes = isUnknown.includes(1) ? inpaintPlanes(background.planes, isUnknown, grid, color) : background.planes;
    const levels = planes[1];
    return { grid, color, colors: packPlanes(planes), levels, slopes: measureSlopes(levels, grid), isTable, isSolid };
}
