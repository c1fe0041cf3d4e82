import { MathUtils } from 'three';
import { alignPatch } from '../image/alignPatch.js';
import { chooseLevel } from '../image/pyramid.js';
import { getLandmarkPatch } from './getLandmarkPatch.js';

export const FINE_LEVEL = 1;
export const COARSE_LEVEL = 2;

const MIN_CORRELATION = 0.7;
// Neighboring samples share their errors, so a patch holds fewer independent ones than its area.
const INDEPENDENT_SAMPLE_COUNT = 24;
// The error that interpolation leaves in a perfect match, in pixels of its level.
const MIN_SIGMA = 0.05;

/**
 * Searches for `landmark` near its projection in `camera`, on `minLevel` or a coarser level. Returns null, or the match
 * { landmark, x, y, axes }. Its two axes are perpendicular and each is divided by the standard deviation along it,
 * so a match on an edge constrains the pose only across that edge.
 */
export function matchLandmark(landmark, pyramid, camera, minLevel) {
    const pixel = camera.projectPoint(landmark.point);
    if (!pixel) {
        return null;
    }
    const zoom = camera.computeMagnification(pixel.depth) / landmark.magnification;
    const level = MathUtils.clamp(chooseLevel(zoom * (1 << landmark.level)), minLevel, COARSE_LEVEL);
    const patch = getLandmarkPatch(landmark, camera, pixel, level);
    const alignment = patch && alignPatch(pyramid[level], patch, pixel);
    if (!(alignment?.correlation > MIN_CORRELATION)) {
        return null;
    }
    const majorSigma = computeSigma(patch.major, alignment.correlation) * (1 << level);
    const minorSigma =
        computeSigma(patch.minor, alignment.correlation) *
        (1 << level) *
        (1 + (0.03 * patch.major) / Math.max(patch.minor, 1e-6));
    const axes = [
        { x: patch.axisX / majorSigma, y: patch.axisY / majorSigma },
        { x: -patch.axisY / minorSigma, y: patch.axisX / minorSigma },
    ];
    return { landmark, x: alignment.x, y: alignment.y, axes };
}

/** Returns the standard deviation of a match along an axis on which the patch has `gradientEnergy`. */
function computeSigma(gradientEnergy, correlation) {
    const residualEnergy = 2 * Math.max(0, 1 - correlation);
    // Noise that leaves this residual also adds a quarter of it to the gradient energy.
    const signalEnergy = Math.max(gradientEnergy - residualEnergy / 4, gradientEnergy / 20, Number.EPSILON);
    return Math.sqrt(residualEnergy / INDEPENDENT_SAMPLE_COUNT / signalEnergy + MIN_SIGMA ** 2);
}
