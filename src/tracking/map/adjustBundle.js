import { Quaternion } from 'three';
import { NormalEquations } from '../geometry/NormalEquations.js';
import { addYaw, computeRotationVector, computeYawDifference, createRotation } from '../geometry/rotations.js';
import {
    computeError,
    computePointGradient,
    computePoseJacobian,
    computeResidual,
    computeRobustWeight,
} from '../pose/reprojection.js';

// The parameters are the logarithm of the focal length, the attitude bias, and six for each keyframe's pose.
const FOCAL_INDEX = 0;
const BIAS_INDICES = [1, 2, 3];
const getPoseIndex = (keyframeIndex) => 4 + 6 * keyframeIndex;
const listPoseIndices = (keyframeIndex) => [0, 1, 2, 3, 4, 5].map((offset) => getPoseIndex(keyframeIndex) + offset);

const LOG_FOCAL_SIGMA = 0.05;
const BIAS_SIGMA_RADIANS = 0.012;
const TILT_DRIFT_SIGMA_RADIANS = 0.003;
// In standard deviations of a match.
const ERROR_SCALE = 3;
// Levenberg damping, in meters and radians. It fixes the similarity that the measurements leave open.
const STEP_SIGMA = 0.1;
// Stronger damping stands in for the observations that a keyframe lost when a neighbor was removed.
const DETACHED_STEP_SIGMA = 0.001;

/**
 * Bundle adjustment: one Gauss-Newton step on all keyframe poses, the focal length and the attitude sensor's bias.
 * A landmark has no parameters of its own, since it is where its keyframe's ray meets the plane.
 * Returns { cameras, calibration }, or null if the step is undetermined.
 */
export function adjustBundle(keyframes, calibration) {
    const { lens, nominalFocalLength, attitudeBias } = calibration;
    const equations = new NormalEquations(getPoseIndex(keyframes.length));
    const poseIndices = new Map(keyframes.map((keyframe, index) => [keyframe, listPoseIndices(index)]));
    equations.addPrior(FOCAL_INDEX, [Math.log(nominalFocalLength / lens.focalLength)], LOG_FOCAL_SIGMA);
    equations.addPrior(
        BIAS_INDICES[0],
        computeRotationVector(attitudeBias, new Quaternion()).toArray(),
        BIAS_SIGMA_RADIANS,
    );
    for (const [keyframe, indices] of poseIndices) {
        equations.addPrior(indices[0], [0, 0, 0, 0, 0, 0], keyframe.isDetached ? DETACHED_STEP_SIGMA : STEP_SIGMA);
        addGravity(equations, keyframe, indices, attitudeBias);
        for (const match of keyframe.observations) {
            const matchIndices = [FOCAL_INDEX].concat(poseIndices.get(match.landmark.keyframe), indices);
            addObservation(equations, keyframe.camera, match, matchIndices);
        }
    }
    const step = equations.solveStep();
    return step && applyStep(keyframes, calibration, step);
}

function applyStep(keyframes, calibration, step) {
    const lens = { ...calibration.lens, focalLength: calibration.lens.focalLength * Math.exp(step[FOCAL_INDEX]) };
    const biasStep = createRotation(...BIAS_INDICES.map((index) => step[index]));
    return {
        cameras: keyframes.map(({ camera }, index) => camera.applyStep(step, getPoseIndex(index), lens)),
        calibration: { ...calibration, lens, attitudeBias: biasStep.premultiply(calibration.attitudeBias).normalize() },
    };
}

/** Ties a keyframe's tilt, its rotation about the world's x and z, to its attitude sample. The yaw is free. */
function addGravity(equations, { camera, attitude, attitudeSigma, timingError }, poseIndices, attitudeBias) {
    const measured = attitude.clone().multiply(attitudeBias);
    const aligned = addYaw(measured, computeYawDifference(measured, camera.quaternion));
    const residual = computeRotationVector(camera.quaternion, aligned);
    const sigma = TILT_DRIFT_SIGMA_RADIANS + attitudeSigma + timingError.length();
    for (const [axis, rotationIndex] of Object.entries({ x: poseIndices[3], z: poseIndices[5] })) {
        const jacobian = [-camera.right[axis], camera.down[axis], camera.forward[axis], 1];
        equations.addEquation([...BIAS_INDICES, rotationIndex], jacobian, residual[axis], sigma ** -2);
    }
}

function addObservation(equations, camera, match, indices) {
    const { point, keyframe, weight: landmarkWeight } = match.landmark;
    const pixel = camera.projectPoint(point);
    if (!pixel) {
        return;
    }
    const weight = landmarkWeight * computeRobustWeight(computeError(match, pixel), ERROR_SCALE);
    for (const axis of match.axes) {
        const gradient = computePointGradient(camera, pixel, axis);
        const anchorGradient = computeAnchorGradient(keyframe.camera, point, gradient);
        const focalDerivative =
            computeFocalDerivative(camera, point, gradient) +
            computeFocalDerivative(keyframe.camera, point, anchorGradient);
        const jacobian = [focalDerivative].concat(
            computePoseJacobian(keyframe.camera, point, anchorGradient),
            computePoseJacobian(camera, point, gradient),
        );
        equations.addEquation(indices, jacobian, computeResidual(match, axis, pixel), weight);
    }
}

/**
 * Returns the counterpart of `gradient` for the landmark's own keyframe. That camera carries the point with it, which
 * reverses the sign, and the point slides along the ray to stay on the plane, so motion along the ray has no effect.
 */
function computeAnchorGradient({ position }, point, { x, z }) {
    return { x: -x, y: -(x * (point.x - position.x) + z * (point.z - position.z)) / position.y, z: -z };
}

/** A focal length longer by 1% moves a point's pixel as does a depth shorter by 1%. */
function computeFocalDerivative(camera, point, gradient) {
    return -camera.forward.dot(gradient) * camera.projectPoint(point).depth;
}
