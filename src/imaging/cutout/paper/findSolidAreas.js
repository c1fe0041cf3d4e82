import { fillBasins } from '../grid/fillBasins.js';
import { fillRegion, findRegions } from '../grid/findRegions.js';
import { computeMeanAt, sampleEvenly } from '../statistics.js';
import { hasPenumbra } from './hasPenumbra.js';
import { compareColors, getCellColor, SHADOW_HUE_PER_BRIGHTNESS } from './logColor.js';

// The reflectance of average paper, which leaves room for paper in brighter light.
const PAPER_LEVEL = 160;
const MIN_BASIN_DEPTH_PERCENT = 12;
// Glare on a dark background and moiré bands are shallow basins too.
const MIN_GLARE_BASIN_DEPTH_PERCENT = 28;
// Ink reaches this share of its depth across its boundary. A stain or a soft shadow sinks more slowly.
const MIN_BOUNDARY_STEP_SHARE = 0.45;
// Fewer hard cells are a flaw in a soft edge, such as a stroke across it.
const MIN_SOLID_CELL_COUNT = 9;
// Two shadows form a basin where they overlap.
const MAX_SHADOW_EDGE_SHARE = 0.5;
const BOUNDARY_SAMPLE_COUNT = 32;
const MAX_NEUTRAL_HUE_LOG_LEVELS = 5;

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

// The steps across a basin's boundary, each from a cell inside it to bare paper outside it.
function listBoundarySteps(basin, isRim, reflectance, { width }) {
    return [-1, 1, -width, width].flatMap((offset) =>
        basin
            .filter((index) => isRim(index + offset))
            .map((index) => ({
                innerIndex: reflectance[index] < reflectance[index - offset] ? index : index - offset,
                outerIndex: index + offset,
            })),
    );
}

function isShadowStep(background, { innerIndex, outerIndex }) {
    const { planes } = background;
    const { brightness, hue } = compareColors(getCellColor(planes, innerIndex), getCellColor(planes, outerIndex));
    const isNeutral = hue <= MAX_NEUTRAL_HUE_LOG_LEVELS + SHADOW_HUE_PER_BRIGHTNESS * brightness;
    return isNeutral && hasPenumbra(background, innerIndex, outerIndex);
}

// A basin without `steps` lies within a solid area, and passes.
function isInkBoundary(steps, depth, reflectance, background) {
    const samples = sampleEvenly(steps, BOUNDARY_SAMPLE_COUNT);
    const stepSum = samples.reduce((sum, step) => sum + reflectance[step.outerIndex] - reflectance[step.innerIndex], 0);
    return (
        stepSum >= MIN_BOUNDARY_STEP_SHARE * depth * samples.length &&
        samples.filter((step) => isShadowStep(background, step)).length <= MAX_SHADOW_EDGE_SHARE * samples.length
    );
}

/**
 * Flags the cells of the sheet that ink covers: those that are not bare paper, and pale or gray areas with lighter
 * paper all around. A shadow differs from the latter by reaching the edge of the frame or sheet, or by its penumbra.
 */
export function findSolidAreas(background, { isBare, color, isTable }) {
    const { planes, grid, hasGlare } = background;
    const reflectance = measureReflectance(planes, color, isTable);
    const rimLevels = fillBasins(reflectance, grid);
    const maxPercent = 100 - (hasGlare ? MIN_GLARE_BASIN_DEPTH_PERCENT : MIN_BASIN_DEPTH_PERCENT);
    const isSolid = new Uint8Array(isBare.length);
    const isBasin = new Uint8Array(isBare.length);
    for (let index = isSolid.length - 1; index >= 0; index--) {
        if (!isBare[index]) {
            isSolid[index] = 1 - isTable[index];
        } else if (100 * reflectance[index] < maxPercent * rimLevels[index]) {
            isBasin[index] = 1;
        }
    }
    const specks = findRegions(isSolid, grid).filter((area) => area.length < MIN_SOLID_CELL_COUNT);
    fillRegion(isSolid, specks.flat(), 0);
    const isRim = (index) => isBare[index] && !isBasin[index];
    for (const basin of findRegions(isBasin, grid)) {
        const depth = computeMeanAt(rimLevels, basin) - computeMeanAt(reflectance, basin);
        if (isInkBoundary(listBoundarySteps(basin, isRim, reflectance, grid), depth, reflectance, background)) {
            fillRegion(isSolid, basin, 1);
        }
    }
    return isSolid;
}
