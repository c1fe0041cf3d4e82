import { computeQuantile, listSampleIndices } from '../statistics.js';

const SAMPLE_COUNT = 509;
// Low enough to fall on bare paper in dense handwriting.
const NOISE_QUANTILE = 0.3;

/** Returns the contrast that noise gives a cell of bare paper. `isRule(cellIndex)` tells where a rule explains it. */
export function measureNoise(cellContrast, { isTable, isSolid }, isRule) {
    const measureAt = (indices) =>
        computeQuantile(
            indices.map((index) => cellContrast[index]),
            NOISE_QUANTILE,
        );
    const indices = listSampleIndices(cellContrast.length, SAMPLE_COUNT).filter(
        (index) => !isTable[index] && !isSolid[index],
    );
    // Under a fine grid, the only cells that no rule explains are those with ink.
    return Math.min(measureAt(indices), measureAt(indices.filter((index) => !isRule(index))));
}
