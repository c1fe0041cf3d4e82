import { MathUtils } from 'three';
import { decomposeSymmetric } from '../geometry/decomposeSymmetric.js';
import { PATCH_SIZE } from './createPatch.js';

// The search window is 4x4 blocks and a candidate patch is 2x2 of them, so each gradient is computed once.
const BLOCK_SIZE = PATCH_SIZE / 2;
const BLOCKS_PER_SIDE = 4;
const WINDOW_SIZE = BLOCK_SIZE * BLOCKS_PER_SIDE;
const BORDER_PIXELS = 2;
// An edge fixes one coordinate and a corner two, so a corner wins unless the edge is much stronger.
const EDGE_SCORE_WEIGHT = 0.02;
// The share of a level's noise variance, as plain averaging would leave it, that reaches the smoothed gradients.
const GRADIENT_NOISE_GAIN = 0.2;
const MIN_SIGNAL_TO_NOISE = 4;
// In squared gray levels per pixel. It rejects the banding of smooth shading in a denoised picture.
const MIN_GRADIENT_VARIANCE = 0.6;

/**
 * Shi-Tomasi detector: returns the best patch { pixel, cornerness } of `image` near the frame pixel `center`, or null
 * if none has more texture than the frame's noise, of standard deviation `noiseSigma`, accounts for. Cornerness is 0
 * on a straight edge and 1 where the texture is equally strong in all directions.
 */
export function findFeature(image, center, noiseSigma) {
    const { width, height, scale } = image;
    const getWindowStart = (coordinate, size) =>
        MathUtils.clamp(
            Math.round(coordinate / scale - WINDOW_SIZE / 2),
            BORDER_PIXELS,
            size - WINDOW_SIZE - BORDER_PIXELS,
        );
    const candidates = listCandidates(image, getWindowStart(center.x, width), getWindowStart(center.y, height));
    const best = candidates.reduce((first, second) => (second.score > first.score ? second : first));
    const noiseGradientVariance = (noiseSigma / scale) ** 2 * GRADIENT_NOISE_GAIN;
    const minVariance = Math.max(MIN_GRADIENT_VARIANCE, MIN_SIGNAL_TO_NOISE * noiseGradientVariance);
    const cornerness = Math.max(0, best.minor - noiseGradientVariance) / best.major;
    return best.major > minVariance ? { pixel: { x: best.x * scale, y: best.y * scale }, cornerness } : null;
}

function listCandidates(image, left, top) {
    const blocks = [];
    const candidates = [];
    for (let row = 0; row < BLOCKS_PER_SIDE; row++) {
        for (let column = 0; column < BLOCKS_PER_SIDE; column++) {
            const x = left + column * BLOCK_SIZE;
            const y = top + row * BLOCK_SIZE;
            const index = blocks.push(sumGradients(image, x, y)) - 1;
            if (row > 0 && column > 0) {
                const above = index - BLOCKS_PER_SIDE;
                const patchBlocks = [blocks[above - 1], blocks[above], blocks[index - 1], blocks[index]];
                const { major, minor } = computeGradientCovariance(patchBlocks);
                candidates.push({ x, y, major, minor, score: minor + EDGE_SCORE_WEIGHT * major });
            }
        }
    }
    return candidates;
}

/** Returns the first and second moments of a block's central differences, which are twice the gradients. */
function sumGradients({ width, pixels }, left, top) {
    let x = 0;
    let y = 0;
    let xx = 0;
    let xy = 0;
    let yy = 0;
    for (let row = top; row < top + BLOCK_SIZE; row++) {
        const rowStart = row * width + left;
        for (let index = rowStart; index < rowStart + BLOCK_SIZE; index++) {
            const differenceX = pixels[index + 1] - pixels[index - 1];
            const differenceY = pixels[index + width] - pixels[index - width];
            x += differenceX;
            y += differenceY;
            xx += differenceX * differenceX;
            xy += differenceX * differenceY;
            yy += differenceY * differenceY;
        }
    }
    return { x, y, xx, xy, yy };
}

/** The mean gradient is subtracted, because a shifted ramp of light looks the same as a brighter one. */
function computeGradientCovariance(blocks) {
    const getMean = (key) => (blocks[0][key] + blocks[1][key] + blocks[2][key] + blocks[3][key]) / PATCH_SIZE ** 2;
    const x = getMean('x');
    const y = getMean('y');
    return decomposeSymmetric((getMean('xx') - x * x) / 4, (getMean('xy') - x * y) / 4, (getMean('yy') - y * y) / 4);
}
