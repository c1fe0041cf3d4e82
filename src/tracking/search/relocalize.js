import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { addYaw } from '../geometry/rotations.js';
import { computeViewDistance } from '../map/keyframePolicy.js';
import { estimatePoseCoarseToFine, estimatePoseFine } from '../pose/estimatePose.js';
import { selectLandmarks } from '../pose/selectLandmarks.js';
import { searchPosition } from './searchPosition.js';

const SEARCH_RADIUS_CELLS = 16;
const MIN_INLIER_COUNT = 10;
const MIN_INLIER_FRACTION = 0.55;

function halton(index, base) {
    let value = 0;
    for (let scale = 1 / base; index > 0; index = Math.floor(index / base), scale /= base) {
        value += (index % base) * scale;
    }
    return value;
}
const signed = (v) => (v < 0.5 ? 2 * v : 2 * v - 2);

export function locateInKeyframe(keyframe, keyframes, frame, guess, rotationSigma) {
    const camera = searchPosition(keyframe, frame.pyramid, guess, SEARCH_RADIUS_CELLS);
    if (!camera) {
        return null;
    }
    const first = estimatePoseCoarseToFine(selectLandmarks(keyframes, camera), frame, { camera, rotationSigma });
    if (first.inliers.length < 6) {
        return null;
    }
    const estimate = estimatePoseFine(
        selectLandmarks(keyframes, first.camera),
        frame,
        { camera, rotationSigma },
        first.camera,
    );
    return estimate.inliers.length >= Math.max(MIN_INLIER_COUNT, MIN_INLIER_FRACTION * estimate.landmarks.length)
        ? estimate
        : null;
}

export function relocalize(keyframes, frame, predicted, { attemptIndex, yawRange }) {
    const h = signed(halton(attemptIndex, 3)),
        y = signed(halton(attemptIndex, 5));
    const position = predicted.position.clone().setY(predicted.position.y * Math.exp(0.15 * h + 0.3 * h ** 5));
    const guess = new PlaneCamera(predicted.lens, position, addYaw(predicted.quaternion, yawRange * y * Math.abs(y)));
    const ranked = [...keyframes].sort(
        (a, b) => computeViewDistance(a.camera, guess) - computeViewDistance(b.camera, guess),
    );
    const keyframe = ranked[Math.floor(halton(attemptIndex, 2) ** 3 * ranked.length)];
    return locateInKeyframe(keyframe, keyframes, frame, guess, yawRange ? 0.05 : 2 * frame.attitudeSigma);
}
