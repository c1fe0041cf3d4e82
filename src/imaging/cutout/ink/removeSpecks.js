import { getCellIndex, getCellIndexOfPixel } from '../grid/cellGeometry.js';
import { dilateFlags } from '../grid/dilateFlags.js';
import { labelComponents } from '../mask/labelComponents.js';
import { forEachRun } from '../mask/runMask.js';
import { scaleLength } from '../pixels.js';

// Lengths are fractions of the long side. The dot is the smallest mark of typical ink that is kept.
const MIN_DOT_FRACTION = 0.003;
const MIN_DOT_CONTRAST = 60;
const FRAGMENT_MASS_SHARE = 0.4;
// The mean excess over the seed contrast that tells a faint stroke from a large smudge.
const MIN_MEAN_EXCESS = 1;
// The paper estimate cuts off the corners of a shadow, which then have some contrast.
const SEED_PER_RELATIVE_SLOPE = 110;
const FRAME_MARGIN_FRACTION = 0.012;
const TABLE_MARGIN_FRACTION = 0.03;
const MIN_INNER_SHARE = 0.15;

// A component's mass is the sum of its contrast above `getLevel(index)`, which is evaluated once per run.
function hasInkMass({ area, runs }, contrast, getLevel, minMass) {
    let remainingMass = Math.max(minMass, MIN_MEAN_EXCESS * area);
    for (let position = 0; position < runs.length && remainingMass > 0; position += 2) {
        const level = getLevel(runs[position]);
        for (let index = runs[position], end = runs[position + 1]; index < end; index++) {
            remainingMass -= contrast[index] > level ? contrast[index] - level : 0;
        }
    }
    return remainingMass <= 0;
}

function createMarginTest({ width, height }, { grid, isTable }) {
    const frameMargin = Math.floor(Math.min(FRAME_MARGIN_FRACTION * Math.max(width, height), width / 4, height / 4));
    const tableMargin = scaleLength({ width, height }, TABLE_MARGIN_FRACTION);
    const isTableAt = (x, y) => isTable[getCellIndex(grid, x, y)];
    return (x, y) =>
        Math.min(x, y, width - 1 - x, height - 1 - y) < frameMargin ||
        isTableAt(Math.max(0, x - tableMargin), y) ||
        isTableAt(Math.min(width - 1, x + tableMargin), y) ||
        isTableAt(x, Math.max(0, y - tableMargin)) ||
        isTableAt(x, Math.min(height - 1, y + tableMargin));
}

function isInsideMargin({ area, runs }, width, isInMargin) {
    let remainingCount = MIN_INNER_SHARE * area;
    for (let position = 0; position < runs.length && remainingCount > 0; position += 2) {
        const middleIndex = (runs[position] + runs[position + 1]) >> 1;
        if (!isInMargin(middleIndex % width, Math.floor(middleIndex / width))) {
            remainingCount -= runs[position + 1] - runs[position];
        }
    }
    return remainingCount > 0;
}

function createProximityTest(mask, grid) {
    const hasInk = new Uint8Array(grid.width * grid.height);
    const getCellOf = (index) => getCellIndexOfPixel(grid, index, mask);
    forEachRun(mask, (startIndex, endIndex) => hasInk.fill(1, getCellOf(startIndex), getCellOf(endIndex - 1) + 1));
    const isNearInk = dilateFlags(hasInk, grid);
    return ({ runs }) => isNearInk[getCellOf(runs[0])] || isNearInk[getCellOf(runs[runs.length - 1] - 1)];
}

/**
 * Hysteresis thresholding by mass: keeps the components whose contrast above `seedContrast` adds up to that of a
 * small dot of ink. A dark dot and a long faint stroke both pass. A faint speck passes only beside a stroke, where it
 * is a fragment of one. Slivers that only run along the frame or the edge of the sheet never do.
 */
export function removeSpecks(mask, contrast, paper, { floor, seedContrast, inkContrast }) {
    const dotArea = (MIN_DOT_FRACTION * Math.max(mask.width, mask.height)) ** 2;
    const minMass = dotArea * Math.max(MIN_DOT_CONTRAST, inkContrast / 2);
    const getSeedLevel = (index) => {
        const cellIndex = getCellIndexOfPixel(paper.grid, index, mask);
        return seedContrast + (SEED_PER_RELATIVE_SLOPE * paper.slopes[cellIndex]) / (paper.levels[cellIndex] + 1);
    };
    const isInMargin = createMarginTest(mask, paper);
    const { components, selectComponents } = labelComponents(mask);
    const candidates = components.filter(
        (component) =>
            hasInkMass(component, contrast, () => floor, FRAGMENT_MASS_SHARE * minMass) &&
            !isInsideMargin(component, mask.width, isInMargin),
    );
    const strokes = candidates.filter((component) => hasInkMass(component, contrast, getSeedLevel, minMass));
    const strokeMask = selectComponents(strokes);
    return strokes.length === candidates.length
        ? strokeMask
        : selectComponents(candidates.filter(createProximityTest(strokeMask, paper.grid)));
}
