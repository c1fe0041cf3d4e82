import { COARSE_LEVEL, FINE_LEVEL, matchLandmark } from './matchLandmark.js';
import { solvePose } from './solvePose.js';

const COARSE_LANDMARK_COUNT = 16;
const MIN_COARSE_INLIER_COUNT = 4;
const MIN_INLIER_COUNT = 7;
const CONCLUSIVE_CORNER_COUNT = 12;
const CONCLUSIVE_FRACTION_RATIO = 0.6;

/**
 * Matches `landmarks` in `frame` and solves for the pose, with `orientation` as its prior. `camera` must be right to
 * about 3 frame pixels, or to 7 with `hasCoarsePass`, which first aligns a few landmarks at quarter resolution.
 * Returns the estimate { camera, landmarks, matches, inliers }.
 */
export function estimatePose(landmarks, frame, { camera, orientation = camera.quaternion, hasCoarsePass = false }) {
    const { attitudeSigma, timingError } = frame;
    const prior = { position: camera.position, quaternion: orientation, attitudeSigma, timingError };
    const matchAndSolve = (subset, start, level) => {
        const matches = subset.map((landmark) => matchLandmark(landmark, frame, start, level)).filter(Boolean);
        return { ...solvePose(matches, start, prior), landmarks: subset, matches };
    };
    const coarse = hasCoarsePass ? matchAndSolve(chooseCoarseLandmarks(landmarks), camera, COARSE_LEVEL) : null;
    return matchAndSolve(landmarks, coarse && isWorthRefining(coarse) ? coarse.camera : camera, FINE_LEVEL);
}

/** Returns whether `estimate` has enough inliers to be a better start than the pose that it started from. */
export const isWorthRefining = (estimate) => estimate.inliers.length >= MIN_COARSE_INLIER_COUNT;

/** Returns how much evidence the inliers of `estimate` give for its pose. */
export const computeSupport = (estimate) => sumEvidence(estimate.inliers.map(({ landmark }) => landmark));

/** Returns whether `estimate` has enough inliers for a pose, with at least `fraction` of its landmarks' evidence. */
export function hasInlierFraction(estimate, fraction) {
    return (
        estimate.inliers.length >= MIN_INLIER_COUNT &&
        computeSupport(estimate) >= fraction * sumEvidence(estimate.landmarks)
    );
}

/**
 * As hasInlierFraction, but more lenient if many corners fit. They rarely agree by chance, so the landmarks that fail
 * are then hidden or off the plane.
 */
export function isAcceptable(estimate, fraction) {
    const cornerCount = estimate.inliers.reduce((sum, { landmark }) => sum + landmark.distinctness, 0);
    return hasInlierFraction(
        estimate,
        cornerCount >= CONCLUSIVE_CORNER_COUNT ? CONCLUSIVE_FRACTION_RATIO * fraction : fraction,
    );
}

const sumEvidence = (landmarks) => landmarks.reduce((sum, { weight, distinctness }) => sum + weight * distinctness, 0);

function chooseCoarseLandmarks(landmarks) {
    const stride = Math.max(1, landmarks.length / COARSE_LANDMARK_COUNT);
    return landmarks.filter((_, index) => index % stride < 1);
}
