import { MIN_PATCH_LENGTH, PATCH_AREA, PATCH_SIZE } from './createPatch.js';

const MAX_ITERATION_COUNT = 5;
// Both in pixels of the searched level.
const CONVERGED_STEP = 0.15;
const MAX_STEP = 1.5;
// Levenberg damping, relative to the major eigenvalue. It keeps a patch on an edge from sliding along it.
const EDGE_DAMPING = 0.03;

/**
 * Inverse compositional Lucas-Kanade: finds `patch` in `image`, from the frame pixel `start` and within about two of
 * the image's pixels. Returns its frame pixel and normalized cross-correlation, or null if it leaves the image.
 */
export function alignPatch(image, patch, start) {
    const { major, minor, axisX, axisY } = patch;
    const match = { x: start.x, y: start.y, correlation: 0 };
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        const products = correlatePatch(image, patch, match);
        if (!products) {
            return null;
        }
        const majorStep = -(products.x * axisX + products.y * axisY) / major;
        const minorStep = -(products.y * axisX - products.x * axisY) / (minor + EDGE_DAMPING * major);
        const stepLength = Math.sqrt(majorStep * majorStep + minorStep * minorStep);
        const stepScale = image.scale * Math.min(1, MAX_STEP / stepLength);
        match.x += (majorStep * axisX - minorStep * axisY) * stepScale;
        match.y += (majorStep * axisY + minorStep * axisX) * stepScale;
        match.correlation = products.correlation;
        if (stepLength < CONVERGED_STEP) {
            break;
        }
    }
    return match;
}

/** Returns the dot products of the normalized window at `center` with the patch's values and gradients. */
function correlatePatch({ width, height, scale, pixels }, { values, gradientsX, gradientsY }, center) {
    const left = center.x / scale - PATCH_SIZE / 2;
    const top = center.y / scale - PATCH_SIZE / 2;
    if (!(left >= 0 && top >= 0 && left < width - PATCH_SIZE && top < height - PATCH_SIZE)) {
        return null;
    }
    const fractionX = left % 1;
    const fractionY = top % 1;
    let sum = 0;
    let squareSum = 0;
    let valueProduct = 0;
    let productX = 0;
    let productY = 0;
    for (let row = 0; row < PATCH_SIZE; row++) {
        let offset = ((top | 0) + row) * width + (left | 0);
        // Each vertical interpolation serves the two samples beside it.
        let leftValue = pixels[offset] + (pixels[offset + width] - pixels[offset]) * fractionY;
        const rowEnd = (row + 1) * PATCH_SIZE;
        for (let index = row * PATCH_SIZE; index < rowEnd; index++) {
            const upperValue = pixels[++offset];
            const rightValue = upperValue + (pixels[offset + width] - upperValue) * fractionY;
            const value = leftValue + (rightValue - leftValue) * fractionX;
            leftValue = rightValue;
            sum += value;
            squareSum += value * value;
            valueProduct += value * values[index];
            productX += value * gradientsX[index];
            productY += value * gradientsY[index];
        }
    }
    const length = Math.sqrt(squareSum - (sum * sum) / PATCH_AREA);
    return length > MIN_PATCH_LENGTH
        ? { correlation: valueProduct / length, x: productX / length, y: productY / length }
        : null;
}
