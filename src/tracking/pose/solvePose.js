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
const MAX_ITERATION_COUNT = 5;
// Errors are in standard deviations of a match.
const MIN_ERROR_SCALE = 3;
const ERROR_SCALE_PER_MEDIAN = 2;
const MAX_INLIER_ERROR = 10;
const CONVERGED_SCALE_RATIO = 0.8;
// As a fraction of the camera's height. It matters only along directions that the matches leave open.
const POSITION_SIGMA = 0.05;

/**
 * Iteratively reweighted Gauss-Newton: returns { camera, inliers }, the 6-DoF pose near `initialCamera` that best
 * explains `matches` and the `prior` { camera, rotationSigma }, and the matches that agree with it.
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
    const maxError = Math.min(1.5 * fit.errorScale, MAX_INLIER_ERROR);
    return {
        camera: fit.camera,
        errorScale: fit.errorScale,
        inliers: matches.filter((_, index) => fit.errors[index] < maxError),
    };
}

function evaluateFit(matches, camera) {
    const pixels = matches.map(({ landmark }) => camera.projectPoint(landmark.point));
    const errors = matches.map((match, index) => computeError(match, pixels[index]));
    const medianError = new Float64Array(errors).sort()[errors.length >> 1] ?? 0;
    return { camera, pixels, errors, errorScale: Math.max(MIN_ERROR_SCALE, ERROR_SCALE_PER_MEDIAN * medianError) };
}

function buildEquations(matches, { camera, pixels, errors, errorScale }, prior) {
    const equations = new NormalEquations(POSE_INDICES.length);
    const { position, quaternion } = prior.camera;
    equations.addPrior(0, position.clone().sub(camera.position).toArray(), POSITION_SIGMA * position.y);
    equations.addPrior(3, computeRotationVector(camera.quaternion, quaternion).toArray(), prior.rotationSigma);
    matches.forEach((match, index) => {
        const pixel = pixels[index];
        if (!pixel) {
            return;
        }
        const weight = match.landmark.weight * computeRobustWeight(errors[index], errorScale);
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
