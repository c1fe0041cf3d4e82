import { listFlaggedCells } from '../grid/cellGeometry.js';
import { fillRegion, findRegions } from '../grid/findRegions.js';
import { computeMeanAt, computeQuantile, sampleEvenly } from '../statistics.js';
import { classifyEdges } from './classifyEdges.js';

const UNLABELED = -1;
// Per cell of boundary. A shadow's edge is often partly hard, while ink's is hardly ever soft.
const SOFT_AFFINITY = 2;
const HARD_AFFINITY = -1;
// Low enough to fall on the cells between strokes.
const GRAIN_QUANTILE = 0.2;
const MIN_GRAIN_CELL_COUNT = 12;

// A neighbor beyond the grid is the cell itself.
function listNeighbors(index, { width, height }) {
    const x = index % width;
    return [
        x > 0 ? index - 1 : index,
        x < width - 1 ? index + 1 : index,
        index >= width ? index - width : index,
        index < width * (height - 1) ? index + width : index,
    ];
}

function createRegion(indices, planes, { minima, maxima }) {
    const samples = sampleEvenly(indices);
    const getRange = (index) => maxima[index] - minima[index];
    return {
        indices,
        hardIndices: [],
        color: planes.map((plane) => Math.round(computeMeanAt(plane, samples))),
        grain: samples.length >= MIN_GRAIN_CELL_COUNT ? computeQuantile(samples.map(getRange), GRAIN_QUANTILE) : 0,
        affinities: new Map(),
    };
}

function addContact(region, neighbor, affinity) {
    region.affinities.set(neighbor, (region.affinities.get(neighbor) ?? 0) + affinity);
}

// Breadth-first growth of all regions into the edge cells, until they meet.
function growRegions(regions, { isFlat, isHard }, grid) {
    const labels = new Int32Array(isFlat.length).fill(UNLABELED);
    regions.forEach(({ indices }, label) => fillRegion(labels, indices, label));
    const edgeNeighbors = listFlaggedCells(isFlat, 0).flatMap((index) => listNeighbors(index, grid));
    const queue = [...new Set(edgeNeighbors.filter((index) => isFlat[index]))];
    const isPastHardEdge = isHard.slice();
    for (let position = 0; position < queue.length; position++) {
        const index = queue[position];
        const region = regions[labels[index]];
        for (const neighborIndex of listNeighbors(index, grid)) {
            const isHardContact = isPastHardEdge[index] || isPastHardEdge[neighborIndex];
            if (labels[neighborIndex] === UNLABELED) {
                labels[neighborIndex] = labels[index];
                isPastHardEdge[neighborIndex] = isHardContact;
                queue.push(neighborIndex);
                (isHardContact ? region.hardIndices : region.indices).push(neighborIndex);
            } else if (labels[neighborIndex] !== labels[index]) {
                addContact(region, regions[labels[neighborIndex]], isHardContact ? HARD_AFFINITY : SOFT_AFFINITY);
            }
        }
    }
}

/**
 * Segments the background into a region adjacency graph. Returns the flags `isHard` and the `regions`. Each has the
 * mean `color` and the `grain` (gray range within a cell) of its flat cells, the `indices` of those and of its soft
 * edges, the `hardIndices` of its hard edges, and `affinities`: per neighbor, positive if their boundary is soft.
 */
export function buildRegionGraph(background, cells) {
    const { planes, grid } = background;
    const edges = classifyEdges(background);
    const regions = findRegions(edges.isFlat, grid).map((indices) => createRegion(indices, planes, cells));
    growRegions(regions, edges, grid);
    return { regions, isHard: edges.isHard };
}
