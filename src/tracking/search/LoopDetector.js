import { computeViewDistance } from '../geometry/computeViewDistance.js';
import { selectLandmarks } from '../pose/selectLandmarks.js';
import { createHypothesis } from './createHypothesis.js';
import { verifyHypothesis } from './verifyHypothesis.js';

// The interval grows with each search that fails, since the keyframe may only be hidden or out of date.
const CHECK_INTERVAL_MS = 100;
const BACKOFF_PER_FAILURE_MS = 20;
const MAX_CHECK_INTERVAL_MS = 1000;

const MIN_VISIBLE_LANDMARK_COUNT = 12;
const MIN_FAILING_FRACTION = 0.6;
// View distances. Ordinary tracking corrects less, and more is a repeat of the floor's pattern rather than drift.
const MIN_CORRECTION = 0.01;
const MAX_CORRECTION = 0.5;
const MIN_INLIER_GAIN = 2;

/**
 * Detects that the camera is back at an old keyframe with a drifted pose, such as after following the floor beside a
 * table. The sign is that the keyframe's landmarks should be in view but fail, while newer ones match.
 */
export class LoopDetector {
    constructor() {
        this.failureCount = 0;
        this.nextCheckMs = -Infinity;
    }

    /** Returns null, or { estimate, keyframes }: the corrected estimate and the keyframes from before the drift. */
    detectLoop(keyframes, frame, estimate) {
        if (frame.timestampMs < this.nextCheckMs) {
            return null;
        }
        const missedIndex = keyframes.slice(0, -1).findIndex((keyframe) => isMissed(keyframe, estimate.camera));
        const loop =
            missedIndex >= 0
                ? searchLoop(keyframes.slice(0, missedIndex + 1), frame, estimate, this.failureCount)
                : null;
        this.failureCount = missedIndex >= 0 && !loop ? this.failureCount + 1 : 0;
        const intervalMs = CHECK_INTERVAL_MS + BACKOFF_PER_FAILURE_MS * this.failureCount;
        this.nextCheckMs = frame.timestampMs + Math.min(intervalMs, MAX_CHECK_INTERVAL_MS);
        return loop;
    }
}

function isMissed(keyframe, camera) {
    const visible = selectLandmarks([keyframe], camera);
    const failingCount = visible.filter(({ firstFailureMs }) => firstFailureMs !== null).length;
    return visible.length >= MIN_VISIBLE_LANDMARK_COUNT && failingCount >= MIN_FAILING_FRACTION * visible.length;
}

/** Searches for the last of `keyframes`, and accepts a pose that fits them much better than `drifted` does. */
function searchLoop(keyframes, frame, drifted, index) {
    const hypothesis = createHypothesis(keyframes.slice(-1), drifted.camera, { index, isYawKnown: true });
    const estimate = verifyHypothesis(keyframes, frame, hypothesis);
    const correction = estimate ? computeViewDistance(estimate.camera, drifted.camera) : 0;
    if (correction < MIN_CORRECTION || correction > MAX_CORRECTION) {
        return null;
    }
    const driftedInliers = drifted.inliers.filter(({ landmark }) => keyframes.includes(landmark.keyframe));
    return estimate.inliers.length > MIN_INLIER_GAIN * driftedInliers.length ? { estimate, keyframes } : null;
}
