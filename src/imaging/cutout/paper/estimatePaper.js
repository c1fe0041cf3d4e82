import { listFlaggedCells } from '../grid/cellGeometry.js';
import { closeColors } from '../grid/closeColors.js';
import { dilateFlags } from '../grid/dilateFlags.js';
import { fillRegion } from '../grid/findRegions.js';
import { inpaintPlanes } from '../grid/inpaintPlanes.js';
import { measureSlopes } from '../grid/measureSlopes.js';
import { packColor } from '../pixels.js';
import { buildRegionGraph } from './buildRegionGraph.js';
import { findBarePaper } from './findBarePaper.js';
import { findSolidAreas } from './findSolidAreas.js';
import { findTable } from './findTable.js';

function splitPlanes(colors) {
    const [red, green, blue] = [0, 1, 2].map(() => new Uint8Array(colors.length));
    for (let index = colors.length - 1; index >= 0; index--) {
        const color = colors[index];
        red[index] = color;
        green[index] = color >> 8;
        blue[index] = color >> 16;
    }
    return [red, green, blue];
}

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
 * Returns the `grid`, the main `color` and, per cell, the packed `colors`, their green `levels`, the `slopes` of those levels, and the
 * flags `isTable` and `isSolid`.
 */
export function estimatePaper(image, cells, { hasGlare }) {
    const { grid, means } = cells;
    const closedPlanes = splitPlanes(closeColors(means, grid));
    // The sheet without its strokes: `planes` has the red, green and blue of each cell.
    const background = { image, grid, planes: closedPlanes, hasGlare };
    const graph = buildRegionGraph(background, cells);
    const barePaper = findBarePaper(graph.regions, grid);
    const { isBare, color } = barePaper;
    const isTable = findTable(background, graph, barePaper);
    const isSolid = findSolidAreas(background, { isBare, color, isTable });
    const isUnknown = dilateFlags(isSolid, grid);
    fillRegion(isUnknown, listFlaggedCells(isTable), 1);
    const planes = isUnknown.includes(1) ? inpaintPlanes(closedPlanes, isUnknown, grid, color) : closedPlanes;
    const levels = planes[1];
    return { grid, color, colors: packPlanes(planes), levels, slopes: measureSlopes(levels, grid), isTable, isSolid };
}
