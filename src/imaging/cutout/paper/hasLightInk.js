import { computeMedian } from '../statistics.js';

const MAX_DARK_BACKGROUND_LEVEL = 160;
const MIN_DETAIL_RANGE = 24;
// Both measures run from -1 (all detail is darker than its reference) to 1 (all lighter).
const MIN_GLOBAL_SKEW = 0.3;
const MIN_LOCAL_SKEW = -0.04;

/**
 * Tells light strokes on a dark background from dark strokes on paper. Cells with detail must be lighter than the
 * image's median, and must not look like thin dark lines, as they do on a small sheet on a dark table.
 */
export function hasLightInk({ means: [red, green, blue], minima, maxima }) {
    const backgroundLevel = (computeMedian(minima) + computeMedian(maxima)) / 2;
    if (backgroundLevel > MAX_DARK_BACKGROUND_LEVEL) {
        return false;
    }
    let globalSkew = 0;
    let localSkew = 0;
    let totalWeight = 0;
    for (let index = 0; index < minima.length; index++) {
        const range = maxima[index] - minima[index];
        if (range >= MIN_DETAIL_RANGE) {
            const midrange = minima[index] + range / 2;
            const mean = (red[index] + green[index] + blue[index]) / 3;
            globalSkew += range * Math.max(-range, Math.min(range, 2 * (midrange - backgroundLevel)));
            localSkew += range * 2 * (midrange - mean);
            totalWeight += range * range;
        }
    }
    return globalSkew > MIN_GLOBAL_SKEW * totalWeight && localSkew > MIN_LOCAL_SKEW * totalWeight;
}
