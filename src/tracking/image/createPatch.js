import { decomposeSymmetric } from '../geometry/decomposeSymmetric.js';

export const PATCH_SIZE = 8;
export const PATCH_AREA = PATCH_SIZE * PATCH_SIZE;
/** Central differences need one more sample on each side. */
export const BORDERED_PATCH_SIZE = PATCH_SIZE + 2;
/** Below this Euclidean length of its zero-mean gray levels, a window is uniform. */
export const MIN_PATCH_LENGTH = 0.01;

const INTERIOR_INDICES = Array.from(
    { length: PATCH_AREA },
    (_, index) => (Math.floor(index / PATCH_SIZE) + 1) * BORDERED_PATCH_SIZE + (index % PATCH_SIZE) + 1,
);

/**
 * Turns 10x10 samples into the template that alignPatch searches for. Its values have zero mean and unit length, and
 * its gradients are orthogonal to changes of brightness and contrast, so that exposure does not move a match.
 * `major` is its gradient energy along the unit vector (axisX, axisY), and `minor` the energy across it.
 * Returns null if a sample is NaN or the patch has no texture.
 */
export function createPatch(samples) {
    const values = new Array(PATCH_AREA);
    const gradientsX = new Array(PATCH_AREA);
    const gradientsY = new Array(PATCH_AREA);
    const { mean, length } = measureInterior(samples);
    for (let index = 0; index < PATCH_AREA; index++) {
        const center = INTERIOR_INDICES[index];
        values[index] = (samples[center] - mean) / length;
        gradientsX[index] = (samples[center + 1] - samples[center - 1]) / (2 * length);
        gradientsY[index] =
            (samples[center + BORDERED_PATCH_SIZE] - samples[center - BORDERED_PATCH_SIZE]) / (2 * length);
    }
    removeExposureComponents(gradientsX, values);
    removeExposureComponents(gradientsY, values);
    const { major, minor, angle } = decomposeStructureTensor(gradientsX, gradientsY);
    const hasTexture = length > MIN_PATCH_LENGTH && major > Number.EPSILON;
    return hasTexture
        ? { values, gradientsX, gradientsY, major, minor, axisX: Math.cos(angle), axisY: Math.sin(angle) }
        : null;
}

function measureInterior(samples) {
    let sum = 0;
    let squareSum = 0;
    for (let index = 0; index < PATCH_AREA; index++) {
        const value = samples[INTERIOR_INDICES[index]];
        sum += value;
        squareSum += value * value;
    }
    return { mean: sum / PATCH_AREA, length: Math.sqrt(squareSum - (sum * sum) / PATCH_AREA) };
}

/** Gram-Schmidt: subtracts from `gradients` their mean and their component along `values`. */
function removeExposureComponents(gradients, values) {
    let sum = 0;
    let product = 0;
    for (let index = 0; index < PATCH_AREA; index++) {
        sum += gradients[index];
        product += gradients[index] * values[index];
    }
    const mean = sum / PATCH_AREA;
    for (let index = 0; index < PATCH_AREA; index++) {
        gradients[index] -= mean + product * values[index];
    }
}

function decomposeStructureTensor(gradientsX, gradientsY) {
    let xx = 0;
    let xy = 0;
    let yy = 0;
    for (let index = 0; index < PATCH_AREA; index++) {
        const x = gradientsX[index];
        const y = gradientsY[index];
        xx += x * x;
        xy += x * y;
        yy += y * y;
    }
    return decomposeSymmetric(xx, xy, yy);
}
