// Every level in this file is a contrast, from 0 to 255.
import { computeQuantile, estimateMedian } from '../statistics.js';
import { DARK_OFFSET } from './measureContrast.js';

const INK_QUANTILE = 0.75;

// The floor is the contrast up to which a pixel is paper.
const MIN_FLOOR = 14;
const MIN_SCREEN_FLOOR = 22;
const MAX_NOISE_FLOOR = 60;
const FLOOR_PER_NOISE = 2.5;
const FLOOR_PER_INK = 0.15;
const FLOOR_PER_RULE = 1.1;
const MAX_RULE_FLOOR = 20;
// The paper estimate is least certain at a hard shadow's edge. The slope is relative to the paper's level.
const FLOOR_PER_SQUARED_SLOPE = 35;
const SEED_PER_FLOOR = 1.5;
const SEED_PER_INK = 0.17;
// Noise cuts ink that is close to the floor into pieces, so its floor is lowered. The seed contrast still rejects
// noise.
const MAX_FAINT_INK_PER_FLOOR = 3.6;
const FAINT_FLOOR_FACTOR = 0.67;

// A stroke's edge is where the contrast falls to a share of its peak. A lens blurs in linear light, so after gamma
// encoding the half-covered pixel of a black stroke has less than half the contrast, and that of a white one more.
const FAINT_EDGE_SHARE = 0.46;
const BLACK_EDGE_SHARE = 0.255;
const BLURRED_EDGE_SHARE = 0.45;
const WHITE_EDGE_SHARE = 0.62;

// Factors at threshold 0 and 100. They are 1 at 50.
const FLOOR_FACTORS = [0.5, 3.2];
const EDGE_FACTORS = [0.6, 1.35];

const getFactor = ([lowest, highest], threshold) =>
    (threshold < 50 ? lowest : highest) ** (Math.abs(threshold - 50) / 50);

function computeCellFloors({ levels, slopes, isTable }, { floor, noiseFloor, slopeGain }) {
    // Noise is about constant in levels, so its contrast grows where the paper is darker.
    const noiseLevels = noiseFloor * (estimateMedian(levels) + DARK_OFFSET);
    const floors = new Uint8ClampedArray(levels.length);
    for (let index = levels.length - 1; index >= 0; index--) {
        const level = levels[index] + DARK_OFFSET;
        const slope = slopes[index];
        const flatFloor = noiseLevels > floor * level ? noiseLevels / level : floor;
        floors[index] = isTable[index] ? 255 : flatFloor + (slopeGain * slope * slope) / (level * level);
    }
    return floors;
}

function computeEdgeLevels({ threshold, isScreenMode, isLightInk }) {
    const darkShare = isScreenMode ? BLURRED_EDGE_SHARE : BLACK_EDGE_SHARE;
    const shareRange = (isLightInk ? WHITE_EDGE_SHARE : darkShare) - FAINT_EDGE_SHARE;
    const factor = getFactor(EDGE_FACTORS, threshold);
    return new Uint8Array(256).map((_, peak) => factor * peak * (FAINT_EDGE_SHARE + (shareRange * peak) / 255));
}

/**
 * Derives the thresholds from the image's own noise, ink and rules, and from the slider. Returns the `floor` in even
 * light, the `floors` per cell, the `noiseContrast` that bare paper stays below, the `edgeLevels` per peak contrast,
 * the `seedContrast` that part of every stroke must exceed, and the typical `inkContrast`.
 */
export function chooseThresholds(cellContrast, paper, { noise, ruleContrast }, options) {
    const noiseFloor = Math.min(MAX_NOISE_FLOOR, FLOOR_PER_NOISE * noise);
    const ruleFloor = Math.min(MAX_RULE_FLOOR, FLOOR_PER_RULE * ruleContrast);
    const paperFloor = Math.max(options.isScreenMode ? MIN_SCREEN_FLOOR : MIN_FLOOR, noiseFloor, ruleFloor);
    const inkContrast = computeQuantile(cellContrast, INK_QUANTILE, Math.ceil(SEED_PER_FLOOR * paperFloor));
    const faintFactor = inkContrast > 0 && inkContrast < MAX_FAINT_INK_PER_FLOOR * paperFloor ? FAINT_FLOOR_FACTOR : 1;
    const factor = getFactor(FLOOR_FACTORS, options.threshold);
    const floor = Math.round(factor * Math.max(faintFactor * paperFloor, ruleFloor, FLOOR_PER_INK * inkContrast));
    return {
        floor,
        floors: computeCellFloors(paper, {
            floor,
            noiseFloor: Math.round(factor * faintFactor * noiseFloor),
            slopeGain: Math.round(factor * FLOOR_PER_SQUARED_SLOPE),
        }),
        noiseContrast: Math.round(factor * noiseFloor),
        edgeLevels: computeEdgeLevels(options),
        seedContrast: Math.round(Math.max(SEED_PER_FLOOR * paperFloor, SEED_PER_INK * inkContrast) * factor),
        inkContrast,
    };
}
