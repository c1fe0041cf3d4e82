import { fillBasins } from '../grid/fillBasins.js';

const PAPER_LEVEL = 160;
const MIN_BASIN_DEPTH_PERCENT = 12;

// The darkest channel relative to the paper's color. The table is 0, so that shadows drain into it.
function measureReflectance([red, green, blue], paperColor, isTable) {
    const [redGain, greenGain, blueGain] = paperColor.map((level) => Math.round((PAPER_LEVEL << 8) / (level + 1)));
    const reflectance = new Uint8ClampedArray(red.length);
    for (let index = red.length - 1; index >= 0; index--) {
        if (!isTable[index]) {
            reflectance[index] = Math.min(red[index] * redGain, green[index] * greenGain, blue[index] * blueGain) >> 8;
        }
    }
    return reflectance;
}

/**
 * Flags the cells of the sheet that ink covers: those that are not bare paper, and pale or gray areas with lighter
 * paper all around. A shadow differs from the latter by reaching the edge of the frame or sheet.
 */
export function findSolidAreas(planes, grid, { isBare, color }, isTable) {
    const reflectance = measureReflectance(planes, color, isTable);
    const rimLevels = fillBasins(reflectance, grid);
    const isSolid = new Uint8Array(isBare.length);
    for (let index = isSolid.length - 1; index >= 0; index--) {
        const isBasin = 100 * reflectance[index] < (100 - MIN_BASIN_DEPTH_PERCENT) * rimLevels[index];
        if ((isBasin || !isBare[index]) && !isTable[index]) {
            isSolid[index] = 1;
        }
    }
    return isSolid;
}
