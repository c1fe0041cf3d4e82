import { forEachScanLine } from '../grid/forEachScanLine.js';
import { computeMedian } from '../statistics.js';

// Gray levels, 0 to 255.
const MAX_BACKGROUND_LEVEL = 170;
const MAX_BLACK_BACKGROUND_LEVEL = 80;
const MIN_DETAIL_RANGE = 24;

const MIN_INK_PER_BACKGROUND = 1.3;
// A skew runs from -1 (all detail is darker than its reference) to 1 (all lighter).
const MIN_GLOBAL_SKEW = 0.3;
const MIN_LOCAL_SKEW = 0.04;
// On black, a light solid shape counts too, and its edges have no local skew.
const MIN_LOCAL_SKEW_ON_BLACK = -0.04;

function measureBorderLevel({ grid, minima, maxima }) {
    const levels = [];
    const getLevel = (index) => (minima[index] + maxima[index]) >> 1;
    forEachScanLine(grid, (first, last) => levels.push(getLevel(first), getLevel(last)));
    return computeMedian(levels);
}

// Means over the cells with detail, weighted by their squared range. All are NaN if no cell has detail.
function measureDetail({ means: [red, green, blue], minima, maxima }, backgroundLevel) {
    let peakSum = 0;
    let globalSum = 0;
    let localSum = 0;
    let totalWeight = 0;
    for (let index = minima.length - 1; index >= 0; index--) {
        const range = maxima[index] - minima[index];
        if (range >= MIN_DETAIL_RANGE) {
            const midrange = minima[index] + range / 2;
            const mean = (red[index] + green[index] + blue[index]) / 3;
            peakSum += range * range * maxima[index];
            globalSum += range * Math.max(-range, Math.min(range, 2 * (midrange - backgroundLevel)));
            localSum += range * 2 * (midrange - mean);
            totalWeight += range * range;
        }
    }
    return { peakLevel: peakSum / totalWeight, globalSkew: globalSum / totalWeight, localSkew: localSum / totalWeight };
}

/**
 * Tells light strokes on a dark background from dark strokes on paper. Cells with detail must be lighter than the
 * background, and must not look like thin dark lines, as they do on a small sheet on a dark table.
 */
export function hasLightInk(cells) {
    const borderLevel = measureBorderLevel(cells);
    if (borderLevel > MAX_BACKGROUND_LEVEL) {
        return false;
    }
    // The border is the lighter of the two around a black shape that fills most of the frame.
    const backgroundLevel = Math.max(borderLevel, (computeMedian(cells.minima) + computeMedian(cells.maxima)) / 2);
    const { peakLevel, globalSkew, localSkew } = measureDetail(cells, backgroundLevel);
    const minLocalSkew = backgroundLevel <= MAX_BLACK_BACKGROUND_LEVEL ? MIN_LOCAL_SKEW_ON_BLACK : MIN_LOCAL_SKEW;
    return (
        peakLevel > MIN_INK_PER_BACKGROUND * backgroundLevel && globalSkew > MIN_GLOBAL_SKEW && localSkew > minLocalSkew
    );
}
