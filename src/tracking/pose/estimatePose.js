import { COARSE_LEVEL, FINE_LEVEL, matchLandmark } from './matchLandmark.js';
import { solvePose } from './solvePose.js';

const COARSE_LANDMARK_COUNT = 16;
const MIN_COARSE_INLIER_COUNT = 4;

function matchAndSolve(landmarks, frame, { camera, prior, level }) {
    const matches = landmarks.map((landmark) => matchLandmark(landmark, frame.pyramid, camera, level)).filter(Boolean);
    return { ...solvePose(matches, camera, prior), landmarks, matches };
}

/** Returns the estimate { camera, landmarks, inliers } for a `prior` whose camera is within about 3 frame pixels. */
export function estimatePoseFine(landmarks, frame, prior, camera = prior.camera) {
    return matchAndSolve(landmarks, frame, { camera, prior, level: FINE_LEVEL });
}

/** As estimatePoseFine, after a pass with a few landmarks at quarter resolution that doubles the range. */
export function estimatePoseCoarseToFine(landmarks, frame, prior) {
    const stride = Math.max(1, Math.round(landmarks.length / COARSE_LANDMARK_COUNT));
    const coarseLandmarks = landmarks.filter((_, index) => index % stride === 0);
    const coarse = matchAndSolve(coarseLandmarks, frame, { camera: prior.camera, prior, level: COARSE_LEVEL });
    return estimatePoseFine(
        landmarks,
        frame,
        prior,
        coarse.inliers.length >= MIN_COARSE_INLIER_COUNT ? coarse.camera : prior.camera,
    );
}
