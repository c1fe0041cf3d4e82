import { listFlaggedCells } from '../grid/cellGeometry.js';
import { fillRegion, findRegions } from '../grid/findRegions.js';
import { findInkBasins } from './findInkBasins.js';

// Fewer hard cells are a flaw in a soft edge, such as a stroke across it.
const MIN_SOLID_CELL_COUNT = 9;

/** Flags the cells that ink covers: those that are neither bare paper nor table, and the pale or gray areas. */
export function findSolidAreas(background, { isBare, color, isTable }) {
    const isCovered = new Uint8Array(isBare.length);
    listFlaggedCells(isBare, 0).forEach((index) => (isCovered[index] = 1 - isTable[index]));
    const coveredAreas = findRegions(isCovered, background.grid).filter((area) => area.length >= MIN_SOLID_CELL_COUNT);
    const isSolid = new Uint8Array(isBare.length);
    for (const area of [...coveredAreas, ...findInkBasins(background, { isBare, color, isTable })]) {
        fillRegion(isSolid, area, 1);
    }
    return isSolid;
}
