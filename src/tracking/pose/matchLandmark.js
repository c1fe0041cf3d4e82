import { MathUtils } from 'three';
import { alignPatch } from '../image/alignPatch.js';
import { chooseLevel } from '../image/pyramid.js';
import { getLandmarkPatch } from './getLandmarkPatch.js';

// Half resolution is as precise as full resolution, since it has less noise, and it tolerates more blur.
export const FINE_LEVEL = 1;
export const COARSE_LEVEL = 2;

const MIN_CORRELATION = 0.7;
// Neighboring samples share their errors, so a patch holds fewer independent ones than its area.
const INDEPENDENT_SAMPLE_COUNT = 16;
const MIN_SIGNAL_FRACTION = 0.05;
// The error that interpolation leaves in a perfect match, in pixels of its level.
const INTERPOLATION_SIGMA = 0.05;
// Aliasing alone gives an edge this share of its gradient energy along its own direction.
const EDGE_ALIASING_FRACTION = 0.05;
// A rolling shutter exposes parts of a picture at different times, which displaces them while the camera turns.
const SHUTTER_SIGMA_MS = 1;

/**
 * Searches `frame` for `landmark` near its projection in `camera`, on `minLevel` or a coarser level. Returns null, or
 * the match { landmark, x, y, axes }. Its two axes are perpendicular and each is divided by the standard deviation
 * along it, so a match on an edge constrains the pose only across that edge.
 */
export function matchLandmark(landmark, frame, camera, minLevel) {
    const pixel = camera.projectPoint(landmark.point);
    if (!pixel) {
        return null;
    }
    const zoom = camera.computeMagnification(pixel.depth) / landmark.magnification;
    const level = MathUtils.clamp(chooseLevel(zoom * (1 << landmark.level)), minLevel, COARSE_LEVEL);
    const patch = getLandmarkPatch(landmark, camera, pixel, level);
    const alignment = patch && alignPatch(frame.pyramid[level], patch, pixel);
    if (!alignment || alignment.correlation < MIN_CORRELATION) {
        return null;
    }
    const flowPixelsPerMs = camera.lens.focalLength * (frame.angularSpeed + landmark.keyframe.angularSpeed);
    const axes = computeAxes(patch, alignment.correlation, {
        scale: 1 << level,
        shutterSigma: SHUTTER_SIGMA_MS * flowPixelsPerMs,
    });
    return { landmark, x: alignment.x, y: alignment.y, axes };
}

function computeAxes({ major, minor, axisX, axisY }, correlation, { scale, shutterSigma }) {
    const edgeFactor = 1 + (EDGE_ALIASING_FRACTION * major) / Math.max(minor, Number.EPSILON);
    const majorSigma = Math.hypot(shutterSigma, scale * computeSigma(major, correlation));
    const minorSigma = Math.hypot(shutterSigma, scale * computeSigma(minor, correlation) * edgeFactor);
    return [
        { x: axisX / majorSigma, y: axisY / majorSigma },
        { x: -axisY / minorSigma, y: axisX / minorSigma },
    ];
}

/** Returns the standard deviation of a match along an axis on which the patch has `gradientEnergy`. */
function computeSigma(gradientEnergy, correlation) {
    const residualEnergy = 2 * Math.max(0, 1 - correlation);
    // Noise that leaves this residual also adds a quarter of it to the gradient energy.
    const signalEnergy = Math.max(
        gradientEnergy - residualEnergy / 4,
        MIN_SIGNAL_FRACTION * gradientEnergy,
        Number.EPSILON,
    );
    return Math.sqrt(residualEnergy / INDEPENDENT_SAMPLE_COUNT / signalEnergy + INTERPOLATION_SIGMA ** 2);
}
