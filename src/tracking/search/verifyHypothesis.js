import { estimatePose, isAcceptable, isWorthRefining } from '../pose/estimatePose.js';
import { selectLandmarks } from '../pose/selectLandmarks.js';
import { searchPositions } from './searchPositions.js';

const SEARCH_RADIUS_CELLS = 16;
// Stricter than for tracking, since nothing else supports the pose.
const MIN_INLIER_COUNT = 12;
const MIN_INLIER_FRACTION = 0.7;

/**
 * Tests whether `frame` overlaps `keyframe` and has about the height and orientation of `camera`.
 * Returns a pose estimate that the landmarks of `keyframes` confirm, or null.
 */
export function verifyHypothesis(keyframes, frame, { keyframe, camera, rotationSigma }) {
    const uncertainFrame = { ...frame, attitudeSigma: frame.attitudeSigma + rotationSigma };
    const estimateFrom = (start, options) =>
        estimatePose(selectLandmarks(keyframes, start), uncertainFrame, { camera: start, ...options });
    for (const start of searchPositions(keyframe, frame.pyramid, camera, SEARCH_RADIUS_CELLS)) {
        const rough = estimateFrom(start, { hasCoarsePass: true });
        const estimate = isWorthRefining(rough)
            ? estimateFrom(rough.camera, { orientation: camera.quaternion })
            : rough;
        if (estimate.inliers.length >= MIN_INLIER_COUNT && isAcceptable(estimate, MIN_INLIER_FRACTION)) {
            return estimate;
        }
    }
    return null;
}
