import { fillBasins } from '../grid/fillBasins.js';
import { findRegions } from '../grid/findRegions.js';
import { computeMeanAt, computeQuantile, computeShare, sampleEvenly } from '../statistics.js';
import { hasPenumbra } from './hasPenumbra.js';
import { compareColors, getCellColor, MAX_SHADOW_BRIGHTNESS_STEP, SHADOW_HUE_PER_BRIGHTNESS } from './logColor.js';
import { sampleBoundarySteps } from './sampleBoundarySteps.js';

// The reflectance of average paper, which leaves room for paper in brighter light.
const PAPER_LEVEL = 160;
const RIM_TOLERANCE_LEVELS = 6;
const MIN_BASIN_DEPTH_PERCENT = 12;
// Glare on a dark background and moiré bands are shallow basins too.
const MIN_GLARE_BASIN_DEPTH_PERCENT = 28;
// Ink reaches this share of its depth across its boundary. A stain or a soft shadow sinks more slowly.
const MIN_BOUNDARY_STEP_SHARE = 0.45;
// Two shadows form a basin where they overlap. Its rim is darker than lit paper, and its edge has a penumbra.
const LIT_QUANTILE = 0.95;
const MAX_SHADOW_PER_LIT_LEVEL = 0.78;
const MAX_NEUTRAL_HUE_LOG_LEVELS = 5;
const MIN_SHADOW_STEP_SHARE = 0.4;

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

// Tells whether most of `steps` are a shadow's: neutral, not too deep, and gradual.
function isShadowBoundary(steps, background) {
    const { planes } = background;
    const isShadowStep = ({ innerIndex, outerIndex }) => {
        const { brightness, hue } = compareColors(getCellColor(planes, innerIndex), getCellColor(planes, outerIndex));
        const isNeutral = hue <= MAX_NEUTRAL_HUE_LOG_LEVELS + SHADOW_HUE_PER_BRIGHTNESS * brightness;
        return isNeutral && brightness <= MAX_SHADOW_BRIGHTNESS_STEP && hasPenumbra(background, innerIndex, outerIndex);
    };
    return computeShare(steps, isShadowStep) > MIN_SHADOW_STEP_SHARE;
}

/**
 * Returns the cells of each pale or gray area that passed for bare paper, but has lighter paper all around. A shadow
 * differs by reaching the edge of the frame or sheet.
 */
export function findInkBasins(background, { isBare, color, isTable }) {
    const { planes, grid, hasGlare } = background;
    const reflectance = measureReflectance(planes, color, isTable);
    const rimLevels = fillBasins(reflectance, grid, RIM_TOLERANCE_LEVELS);
    const maxPercent = 100 - (hasGlare ? MIN_GLARE_BASIN_DEPTH_PERCENT : MIN_BASIN_DEPTH_PERCENT);
    const isBasin = new Uint8Array(isBare.length);
    for (let index = isBare.length - 1; index >= 0; index--) {
        if (100 * reflectance[index] < maxPercent * rimLevels[index]) {
            isBasin[index] = isBare[index];
        }
    }
    const isRim = (index) => isBare[index] && !isBasin[index];
    const maxShadowLevel = MAX_SHADOW_PER_LIT_LEVEL * computeQuantile(sampleEvenly(reflectance), LIT_QUANTILE);
    return findRegions(isBasin, grid).filter((basin) => {
        // A basin within a solid area has no steps, and passes.
        const steps = sampleBoundarySteps(basin, isRim, reflectance, grid);
        const stepSum = steps.reduce(
            (sum, step) => sum + reflectance[step.outerIndex] - reflectance[step.innerIndex],
            0,
        );
        const rimLevel = computeMeanAt(rimLevels, basin);
        const depth = rimLevel - computeMeanAt(reflectance, basin);
        const isOverlap = rimLevel <= maxShadowLevel && isShadowBoundary(steps, background);
        return stepSum >= MIN_BOUNDARY_STEP_SHARE * depth * steps.length && !isOverlap;
    });
}
