import { decomposeSymmetric } from '../geometry/decomposeSymmetric.js';

export const PATCH_SIZE = 8;
export const PATCH_AREA = PATCH_SIZE * PATCH_SIZE;
/** Central differences need one more sample on each side. */
export const BORDERED_PATCH_SIZE = PATCH_SIZE + 2;

const INTERIOR_INDICES = Array.from(
    { length: PATCH_AREA },
    (_, index) => (Math.floor(index / PATCH_SIZE) + 1) * BORDERED_PATCH_SIZE + (index % PATCH_SIZE) + 1,
);

/**
 * Turns 10x10 samples into the template that alignPatch searches for. Its values have zero mean and unit length, and
 * its gradients are orthogonal to changes of brightness and contrast, so that exposure does not move a match.
 * Returns null if a sample is NaN or all are equal.
 */
export function createPatch(samples) {
    const values = new Array(PATCH_AREA);
    const gradientsX = new Array(PATCH_AREA);
    const gradientsY = new Array(PATCH_AREA);
    let sum = 0,
        squareSum = 0,
        sumX = 0,
        sumY = 0,
        productX = 0,
        productY = 0;
    for (let index = 0; index < PATCH_AREA; index++) {
        const center = INTERIOR_INDICES[index];
        const value = (values[index] = samples[center]);
        const gradientX = (gradientsX[index] = (samples[center + 1] - samples[center - 1]) / 2);
        const gradientY = (gradientsY[index] =
            (samples[center + BORDERED_PATCH_SIZE] - samples[center - BORDERED_PATCH_SIZE]) / 2);
        sum += value;
        squareSum += value * value;
        sumX += gradientX;
        sumY += gradientY;
        productX += gradientX * value;
        productY += gradientY * value;
    }
    const mean = sum / PATCH_AREA;
    const length = Math.sqrt(squareSum - sum * mean);
    if (!(length > 1e-3)) {
        return null;
    }
    const meanX = sumX / PATCH_AREA,
        meanY = sumY / PATCH_AREA,
        alongX = (productX - sumX * mean) / length,
        alongY = (productY - sumY * mean) / length;
    let xx = 0,
        xy = 0,
        yy = 0;
    for (let index = 0; index < PATCH_AREA; index++) {
        const value = (values[index] = (values[index] - mean) / length);
        const x = (gradientsX[index] = (gradientsX[index] - meanX - alongX * value) / length);
        const y = (gradientsY[index] = (gradientsY[index] - meanY - alongY * value) / length);
        xx += x * x;
        xy += x * y;
        yy += y * y;
    }
    const { major, minor, angle } = decomposeSymmetric(xx, xy, yy);
    return { values, gradientsX, gradientsY, major, minor, axisX: Math.cos(angle), axisY: Math.sin(angle) };
}
