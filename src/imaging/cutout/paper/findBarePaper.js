import { fillRegion } from '../grid/findRegions.js';
import { buildRegionGraph } from './buildRegionGraph.js';
import { LOG_LEVELS, measureHueDifference } from './logColor.js';

// Differences are in log levels.
const MAX_BRIGHTNESS_DIFFERENCE = 35;
const MAX_HUE_DIFFERENCE = 9;
const CANDIDATE_COUNT = 12;
// A paper-colored region smaller than this share of the main one may be a highlight on the table.
const MIN_SHEET_PART_SHARE = 0.05;

function isSameMaterial(region, other) {
    const [red, green, blue] = region.color.map(
        (level, channel) => LOG_LEVELS[level] - LOG_LEVELS[other.color[channel]],
    );
    return Math.abs(green) <= MAX_BRIGHTNESS_DIFFERENCE && measureHueDifference(red, green, blue) <= MAX_HUE_DIFFERENCE;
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

// Adds each region whose boundary with the set is mostly soft. A vote, because one soft spot proves nothing.
function addSoftNeighbors(seeds) {
    const members = [...seeds];
    const memberSet = new Set(members);
    const sumAffinity = ({ affinities }) =>
        [...affinities].reduce((sum, [neighbor, affinity]) => sum + (memberSet.has(neighbor) ? affinity : 0), 0);
    for (let position = 0; position < members.length; position++) {
        for (const [neighbor, affinity] of members[position].affinities) {
            if (affinity > 0 && !memberSet.has(neighbor) && sumAffinity(neighbor) > 0) {
                memberSet.add(neighbor);
                members.push(neighbor);
            }
        }
    }
    return members;
}

function flagRegions(regions, { width, height }) {
    const flags = new Uint8Array(width * height);
    regions.forEach(({ indices }) => fillRegion(flags, indices, 1));
    return flags;
}

/**
 * Finds the paper in the stroke-free color `planes`: the main region, the regions of its color, and the shadows on
 * them. Returns the paper's `color`, the flags `isBare` for all of it, and `isSheet` without its small islands.
 */
export function findBarePaper(planes, grid) {
    const regions = buildRegionGraph(planes, grid);
    if (regions.length === 0) {
        const isBare = new Uint8Array(grid.width * grid.height).fill(1);
        return { color: [255, 255, 255], isBare, isSheet: isBare };
    }
    const mainRegion = findMainRegion(regions);
    const parts = regions.filter((region) => isSameMaterial(region, mainRegion));
    const largeParts = parts.filter(
        ({ indices }) => indices.length >= MIN_SHEET_PART_SHARE * mainRegion.indices.length,
    );
    return {
        color: mainRegion.color,
        isBare: flagRegions(addSoftNeighbors(parts), grid),
        isSheet: flagRegions(addSoftNeighbors(largeParts), grid),
    };
}
