import { searchPositions } from '../search/searchPositions.js';
import { computeSupport, estimatePose, hasInlierFraction, isAcceptable, isWorthRefining } from './estimatePose.js';
import { selectLandmarks } from './selectLandmarks.js';

const SEARCH_RADIUS_CELLS = 8;
// With this share of its landmarks matched, an estimate needs no further search.
const SUFFICIENT_INLIER_FRACTION = 0.65;
const MIN_INLIER_FRACTION = 0.35;
// On tiles a pose one period away fits as well, so a wider search has to win clearly.
const MIN_SUPPORT_GAIN = 1.2;

/**
 * Returns the pose estimate for a frame shortly after `previousView` { pyramid, camera }, or null if too few landmarks
 * match. `predicted` is the expected camera, and `isSteady` says that the last prediction was accurate.
 */
export function followCamera(keyframes, frame, { predicted, previousView, isSteady }) {
    let best = null;
    for (const estimate of generateEstimates(keyframes, frame, { predicted, previousView, isSteady })) {
        if (!best || computeSupport(estimate) > MIN_SUPPORT_GAIN * computeSupport(best)) {
            best = estimate;
        }
        if (hasInlierFraction(estimate, SUFFICIENT_INLIER_FRACTION)) {
            break;
        }
    }
    return isAcceptable(best, MIN_INLIER_FRACTION) ? best : null;
}

/** Yields estimates from ever wider and more expensive searches. Most frames need only the first. */
function* generateEstimates(keyframes, frame, { predicted, previousView, isSteady }) {
    const estimateFrom = (camera, { hasCoarsePass = true } = {}) => {
        const landmarks = selectLandmarks(keyframes, camera, frame.timestampMs);
        return estimatePose(landmarks, frame, { camera, orientation: predicted.quaternion, hasCoarsePass });
    };
    if (isSteady) {
        yield estimateFrom(predicted, { hasCoarsePass: false });
    }
    const estimate = estimateFrom(predicted);
    yield estimate;
    if (isWorthRefining(estimate)) {
        yield estimateFrom(estimate.camera);
    }
    for (const camera of searchPositions(previousView, frame.pyramid, predicted, SEARCH_RADIUS_CELLS)) {
        yield estimateFrom(camera);
    }
}
