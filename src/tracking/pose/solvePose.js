import { NormalEquations } from '../geometry/NormalEquations.js';
import { computeRotationVector } from '../geometry/rotations.js';
import {
    computeError,
    computePointGradient,
    computePoseJacobian,
    computeResidual,
    computeRobustWeight,
} from './reprojection.js';

const POSE_INDICES = [0, 1, 2, 3, 4, 5];
const ROTATION_INDICES = [3, 4, 5];
const MAX_ITERATION_COUNT = 5;
// Errors are in standard deviations of a match.
const MIN_ERROR_SCALE = 3;
const ERROR_SCALE_PER_MEDIAN = 2;
const INLIER_ERROR_PER_SCALE = 1.5;
const MAX_INLIER_ERROR = 10;
const CONVERGED_SCALE_RATIO = 0.8;
// As a fraction of the camera's height. It matters only along directions that the matches leave open.
const POSITION_SIGMA = 0.05;

/**
 * Iteratively reweighted Gauss-Newton: returns { camera, inliers }, the 6-DoF pose near `initialCamera` that best
 * explains `matches` and the `prior`, and the matches that agree with it. The prior is a position and a quaternion
 * with the `attitudeSigma` and `timingError` of AttitudeHistory.getReading.
 */
export function solvePose(matches, initialCamera, prior) {
    let fit = evaluateFit(matches, initialCamera);
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        const step = buildEquations(matches, fit, prior).solveStep();
        const camera = step && fit.camera.applyStep(step);
        if (!(camera?.position.y > 0)) {
            return { camera: initialCamera, inliers: [] };
        }
        const previousScale = fit.errorScale;
        fit = evaluateFit(matches, camera);
        if (fit.errorScale > CONVERGED_SCALE_RATIO * previousScale) {
            break;
        }
    }
    const maxError = Math.min(INLIER_ERROR_PER_SCALE * fit.errorScale, MAX_INLIER_ERROR);
    return { camera: fit.camera, inliers: matches.filter((_, index) => fit.errors[index] < maxError) };
}

function evaluateFit(matches, camera) {
    const pixels = matches.map(({ landmark }) => camera.projectPoint(landmark.point));
    const errors = matches.map((match, index) => computeError(match, pixels[index]));
    const medianError = computeMedianError(matches, errors);
    return { camera, pixels, errors, errorScale: Math.max(MIN_ERROR_SCALE, ERROR_SCALE_PER_MEDIAN * medianError) };
}

/** Leaves out landmarks of low weight, or many new ones on a moving hand would widen the tolerance to include it. */
function computeMedianError(matches, errors) {
    const meanWeight = matches.reduce((sum, { landmark }) => sum + landmark.weight, 0) / matches.length;
    const provenErrors = errors.filter((_, index) => matches[index].landmark.weight > meanWeight / 2);
    return new Float64Array(provenErrors).sort()[provenErrors.length >> 1] ?? 0;
}

function buildEquations(matches, { camera, pixels, errors, errorScale }, prior) {
    const equations = new NormalEquations(POSE_INDICES.length);
    addPosePrior(equations, camera, prior);
    // Weights are relative, so a young map, whose landmarks are all unproven, still outweighs the prior.
    const maxWeight = Math.max(...matches.map(({ landmark }) => landmark.weight));
    matches.forEach((match, index) => {
        const pixel = pixels[index];
        if (!pixel) {
            return;
        }
        const weight = (match.landmark.weight / maxWeight) * computeRobustWeight(errors[index], errorScale);
        match.axes.forEach((axis) => {
            const jacobian = computePoseJacobian(
                camera,
                match.landmark.point,
                computePointGradient(camera, pixel, axis),
            );
            equations.addEquation(POSE_INDICES, jacobian, computeResidual(match, axis, pixel), weight);
        });
    });
    return equations;
}

function addPosePrior(equations, camera, { position, quaternion, attitudeSigma, timingError }) {
    equations.addPrior(0, position.clone().sub(camera.position).toArray(), POSITION_SIGMA * position.y);
    const residual = computeRotationVector(camera.quaternion, quaternion);
    equations.addPrior(ROTATION_INDICES[0], residual.toArray(), attitudeSigma);
    // Sherman-Morrison: more variance along the axis of the turn equals one equation with a negative weight.
    const axis = timingError.clone().applyQuaternion(quaternion);
    const weight = -1 / (attitudeSigma ** 2 * (attitudeSigma ** 2 + axis.lengthSq()));
    equations.addEquation(ROTATION_INDICES, axis.toArray(), residual.dot(axis), weight);
}
