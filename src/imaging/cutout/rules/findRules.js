import { getCellIndex } from '../grid/cellGeometry.js';
import { computeContrast } from '../ink/measureContrast.js';
import { scaleLength } from '../pixels.js';
import { computeMedian, computeQuantile, sampleEvenly } from '../statistics.js';
import { createLimitSampler } from './createLimitSampler.js';
import { interpolateLine, traceLines } from './traceLines.js';

// Contrasts run from 0 to 255.
const MAX_RULE_CONTRAST = 125;
const MAX_FOLD_CONTRAST = 40;
// A margin line is somewhat darker than the rules. A line that is darker still was drawn.
const MAX_CONTRAST_PER_MEDIAN = 2.2;
const PROFILE_OFFSETS_PX = [-3, -2, -1, 0, 1, 2, 3];
const PROFILE_QUANTILE = 0.7;
const PROFILE_SAMPLE_COUNT = 24;
const MIN_EQUAL_GAP_COUNT = 4;
const GAP_TOLERANCE = 0.12;
const MAX_SLOPE_DIFFERENCE = 0.02;
const MAX_FOLD_DEVIATION_FRACTION = 0.002;
const MIN_FOLD_HIT_SHARE = 0.9;

// The line's typical contrast at each offset across it.
function measureProfile({ hits, isVertical }, { width, height, pixels }, { grid, colors }) {
    const samples = sampleEvenly(hits, PROFILE_SAMPLE_COUNT);
    const measureAt = (x, y) => computeContrast(pixels[y * width + x], colors[getCellIndex(grid, x, y)]);
    return PROFILE_OFFSETS_PX.map((offset) => {
        const contrasts = Uint8ClampedArray.from(samples, ({ u, v }) => {
            const across = Math.max(0, Math.min((isVertical ? width : height) - 1, Math.round(v) + offset));
            return isVertical ? measureAt(across, u) : measureAt(u, across);
        });
        return computeQuantile(contrasts, PROFILE_QUANTILE);
    });
}

function findFaintLines(image, paper, isVertical) {
    const isHidden = (x, y) => {
        const cellIndex = getCellIndex(paper.grid, x, y);
        return paper.isTable[cellIndex] || paper.isSolid[cellIndex];
    };
    return traceLines(image, isVertical, isHidden)
        .map((line) => {
            const profile = measureProfile(line, image, paper);
            return { ...line, profile, contrast: Math.max(...profile) };
        })
        .filter(({ contrast }) => contrast <= MAX_RULE_CONTRAST);
}

function isEvenlySpaced(lines) {
    const positions = lines.map(({ points }) => interpolateLine(points, points[points.length - 1].u / 2));
    positions.sort((a, b) => a - b);
    const gaps = positions.slice(1).map((position, index) => position - positions[index]);
    const countEqualGaps = (pitch) => gaps.filter((gap) => Math.abs(gap - pitch) < GAP_TOLERANCE * pitch).length;
    return gaps.some((pitch) => countEqualGaps(pitch) >= MIN_EQUAL_GAP_COUNT);
}

// A drawn line can cross the whole sheet too, but at its own angle. A margin line is nearly alone on its axis.
function isAligned(line, lines) {
    const isParallel = (other) => other !== line && Math.abs(other.slope - line.slope) <= MAX_SLOPE_DIFFERENCE;
    return lines.length <= MIN_EQUAL_GAP_COUNT || lines.some(isParallel);
}

function isFold({ hits, hitShare, contrast }, image) {
    const chord = [hits[0], hits[hits.length - 1]];
    const maxDeviation = scaleLength(image, MAX_FOLD_DEVIATION_FRACTION);
    const isOnChord = ({ u, v }) => Math.abs(v - interpolateLine(chord, u)) <= maxDeviation;
    return contrast <= MAX_FOLD_CONTRAST && hitShare >= MIN_FOLD_HIT_SHARE && hits.slice(1, -1).every(isOnChord);
}

/**
 * Finds the lines that belong to the sheet. Printed rules and grids are faint, cross the whole sheet and repeat at
 * even intervals; a fold is alone, but fainter and dead straight.
 *
 * Returns null if there are none, and otherwise the median `contrast` of the rules (0 for folds alone) and
 * `sampleLimit(index)`, the contrast that the lines explain at a pixel.
 */
export function findRules(image, paper) {
    const families = [false, true].map((isVertical) => findFaintLines(image, paper, isVertical));
    const isRuled = families.some(isEvenlySpaced);
    const lines = families.flatMap((family) =>
        family.filter((line) => (isRuled && isAligned(line, family)) || isFold(line, image)),
    );
    if (lines.length === 0) {
        return null;
    }
    const contrast = computeMedian(lines.map((line) => line.contrast));
    const rules = lines.filter((line) => line.contrast <= MAX_CONTRAST_PER_MEDIAN * contrast);
    return { contrast: isRuled ? contrast : 0, sampleLimit: createLimitSampler(rules, image) };
}
