import { fillRegion } from '../grid/findRegions.js';
import { compareColors } from './logColor.js';
import { mergeSoftNeighbors } from './mergeSoftNeighbors.js';

// Differences are in log levels.
const MAX_BRIGHTNESS_DIFFERENCE = 35;
const MAX_HUE_DIFFERENCE = 9;
const CANDIDATE_COUNT = 12;
// A paper-colored region smaller than this share of the main one may be a highlight on the table.
const MIN_SHEET_PART_SHARE = 0.05;
const MAX_GRAIN_RATIO = 1.5;
const GRAIN_MARGIN_LEVELS = 3;

function isSameMaterial(region, other) {
    const { brightness, hue } = compareColors(region.color, other.color);
    return brightness <= MAX_BRIGHTNESS_DIFFERENCE && hue <= MAX_HUE_DIFFERENCE;
}

// Light and shadow leave paper as smooth as it is. Crayon and most tables have a grain.
function isGrainy(region, paperRegion) {
    const gain = Math.max(1, region.color[1] / (paperRegion.color[1] + 1));
    return region.grain > MAX_GRAIN_RATIO * gain * paperRegion.grain + GRAIN_MARGIN_LEVELS;
}

// The largest region of the material that is best at being large, bright and unsaturated.
function findMainRegion(regions) {
    const candidates = [...regions].sort((a, b) => b.indices.length - a.indices.length).slice(0, CANDIDATE_COUNT);
    const scores = candidates.map(() => 0);
    for (const region of candidates) {
        const [red, green, blue] = region.color;
        const materialIndex = candidates.findIndex((candidate) => isSameMaterial(candidate, region));
        scores[materialIndex] += region.indices.length * (red + green + blue) * Math.min(red, green, blue);
    }
    return candidates[scores.indexOf(Math.max(...scores))];
}

function flagRegions(regions, { width, height }) {
    const flags = new Uint8Array(width * height);
    regions.forEach(({ indices }) => fillRegion(flags, indices, 1));
    return flags;
}

/**
 * Finds the paper among `regions`: the main region, the regions of its color, and the shadows on
 * them. Returns the paper's `color`, the flags `isBare` for all of it, and `isSheet` without its small islands.
 */
export function findBarePaper(regions, grid) {
    if (regions.length === 0) {
        const isBare = new Uint8Array(grid.width * grid.height).fill(1);
        return { color: [255, 255, 255], isBare, isSheet: isBare };
    }
    const mainRegion = findMainRegion(regions);
    const parts = regions.filter((region) => isSameMaterial(region, mainRegion));
    const largeParts = parts.filter(
        ({ indices }) => indices.length >= MIN_SHEET_PART_SHARE * mainRegion.indices.length,
    );
    const smoothRegions = regions.filter((region) => !isGrainy(region, mainRegion));
    return {
        color: mainRegion.color,
        isBare: flagRegions(mergeSoftNeighbors(parts, smoothRegions), grid),
        isSheet: flagRegions(mergeSoftNeighbors(largeParts, smoothRegions), grid),
    };
}
