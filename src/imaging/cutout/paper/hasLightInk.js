import { forEachScanLine } from '../grid/forEachScanLine.js';
import { computeMeanAt, computeMedian, computeShare, estimateMedian, sampleEvenly } from '../statistics.js';
import { estimatePaper } from './estimatePaper.js';
import { compareColors } from './logColor.js';

// Gray levels, 0 to 255.
const MAX_BACKGROUND_LEVEL = 170;
const MAX_BLACK_LEVEL = 90;
const MIN_DETAIL_RANGE = 24;

const MIN_INK_PER_BACKGROUND = 1.3;
// A skew runs from -1 (all detail is darker than its reference) to 1 (all lighter).
const MIN_GLOBAL_SKEW = 0.3;
const MIN_LOCAL_SKEW = 0.04;

const MIN_BLACK_BORDER_SHARE = 0.45;
// In log levels. White paper stays below this under a warm lamp.
const MAX_WHITE_SATURATION = 38;
const WHITE = [255, 255, 255];
// Shares of the frame that a sheet on a black table covers.
const MIN_SHEET_AREA_SHARE = 0.15;
const MIN_COLORED_SHEET_AREA_SHARE = 0.5;
// Shares of the border that dark ink can plausibly cover.
const MAX_INK_SHARE_ON_WHITE = 0.75;
const MAX_INK_SHARE_ON_COLOR = 0.5;

const isBlack = (color) => Math.max(color & 255, (color >> 8) & 255, (color >> 16) & 255) <= MAX_BLACK_LEVEL;

function listBorderCells(grid) {
    const indices = [];
    forEachScanLine(grid, (first, last) => indices.push(first, last));
    return indices;
}

// Means over the cells with detail, weighted by their squared range. All are NaN if no cell has detail.
function measureDetail({ means, minima, maxima }, backgroundLevel) {
    let peakSum = 0;
    let globalSum = 0;
    let localSum = 0;
    let totalWeight = 0;
    for (let index = minima.length - 1; index >= 0; index--) {
        const range = maxima[index] - minima[index];
        if (range >= MIN_DETAIL_RANGE) {
            const midrange = minima[index] + range / 2;
            const mean = (means[index] >> 24) + 128;
            peakSum += range * range * maxima[index];
            globalSum += range * Math.max(-range, Math.min(range, 2 * (midrange - backgroundLevel)));
            localSum += range * 2 * (midrange - mean);
            totalWeight += range * range;
        }
    }
    return { peakLevel: peakSum / totalWeight, globalSkew: globalSum / totalWeight, localSkew: localSum / totalWeight };
}

function hasLightDetail(cells, backgroundLevel, minLocalSkew) {
    const { peakLevel, globalSkew, localSkew } = measureDetail(cells, backgroundLevel);
    return (
        peakLevel > MIN_INK_PER_BACKGROUND * backgroundLevel && globalSkew > MIN_GLOBAL_SKEW && localSkew > minLocalSkew
    );
}

// Reads the light area as paper. That is implausible if the border then is mostly ink, rather than paper or table.
function isPlausibleSheet(image, cells, { borderIndices, lightShare }) {
    const { color, isSolid } = estimatePaper(image, cells, { hasGlare: true });
    if (Math.max(...color) <= MAX_BLACK_LEVEL) {
        return false;
    }
    const inkShare = computeMeanAt(isSolid, borderIndices);
    const isWhite = compareColors(color, WHITE).hue <= MAX_WHITE_SATURATION;
    return isWhite
        ? inkShare <= MAX_INK_SHARE_ON_WHITE
        : inkShare <= MAX_INK_SHARE_ON_COLOR && lightShare >= MIN_COLORED_SHEET_AREA_SHARE;
}

/** Tells light strokes or shapes on a dark background from dark ink on paper, which may lie on a dark table. */
export function hasLightInk(image, cells) {
    const { grid, minima, maxima } = cells;
    const borderIndices = listBorderCells(grid);
    const borderLevel = computeMedian(borderIndices.map((index) => (minima[index] + maxima[index]) >> 1));
    if (borderLevel > MAX_BACKGROUND_LEVEL) {
        return false;
    }
    // The border is the lighter of the two around a black shape that fills most of the frame.
    const backgroundLevel = Math.max(borderLevel, (estimateMedian(minima) + estimateMedian(maxima)) / 2);
    if (hasLightDetail(cells, backgroundLevel, MIN_LOCAL_SKEW)) {
        return true;
    }
    // The edges of a solid shape on black have no local skew, and neither have those of a sheet on a black table.
    const blackShare = computeShare(borderIndices, (index) => isBlack(cells.means[index]));
    if (blackShare < MIN_BLACK_BORDER_SHARE || !hasLightDetail(cells, borderLevel, -MIN_LOCAL_SKEW)) {
        return false;
    }
    const lightShare = computeShare(sampleEvenly(cells.means), (color) => !isBlack(color));
    const isTooSmall = blackShare > MAX_INK_SHARE_ON_WHITE && lightShare < MIN_SHEET_AREA_SHARE;
    return isTooSmall || !isPlausibleSheet(image, cells, { borderIndices, lightShare });
}
