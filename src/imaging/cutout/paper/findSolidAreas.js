import { fillBasins } from '../grid/fillBasins.js';
import { fillRegion, findRegions } from '../grid/findRegions.js';

// The reflectance of average paper, which leaves room for paper in brighter light.
const PAPER_LEVEL = 160;
const MIN_BASIN_DEPTH_PERCENT = 12;
// Glare on a dark background and moiré bands are shallow basins too.
const MIN_GLARE_BASIN_DEPTH_PERCENT = 28;
// Ink reaches this share of its depth across its boundary. A stain or a soft shadow sinks more slowly.
const MIN_BOUNDARY_STEP_SHARE = 0.45;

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

function hasSharpBoundary(basin, isBasin, reflectance, rimLevels, { width }) {
    const offsets = [-1, 1, -width, width];
    let depthSum = 0;
    let stepSum = 0;
    let stepCount = 0;
    for (const index of basin) {
        depthSum += rimLevels[index] - reflectance[index];
        for (let direction = 0; direction < offsets.length; direction++) {
            const offset = offsets[direction];
            if (!isBasin[index + offset]) {
                stepSum += reflectance[index + offset] - Math.min(reflectance[index], reflectance[index - offset]);
                stepCount++;
            }
        }
    }
    return stepSum / stepCount >= (MIN_BOUNDARY_STEP_SHARE * depthSum) / basin.length;
}

/**
 * Flags the cells of the sheet that ink covers: those that are not bare paper, and pale or gray areas with lighter
 * paper all around. A shadow differs from the latter by reaching the edge of the frame or sheet.
 */
export function findSolidAreas(planes, grid, { isBare, color, isTable, hasGlare }) {
    const reflectance = measureReflectance(planes, color, isTable);
    const rimLevels = fillBasins(reflectance, grid);
    const maxPercent = 100 - (hasGlare ? MIN_GLARE_BASIN_DEPTH_PERCENT : MIN_BASIN_DEPTH_PERCENT);
    const isSolid = new Uint8Array(isBare.length);
    const isBasin = new Uint8Array(isBare.length);
    for (let index = isSolid.length - 1; index >= 0; index--) {
        if (!isBare[index] && !isTable[index]) {
            isSolid[index] = 1;
        }
        if (100 * reflectance[index] < maxPercent * rimLevels[index]) {
            isBasin[index] = 1;
        }
    }
    for (const basin of findRegions(isBasin, grid)) {
        if (hasSharpBoundary(basin, isBasin, reflectance, rimLevels, grid)) {
            fillRegion(isSolid, basin, 1);
        }
    }
    return isSolid;
}
