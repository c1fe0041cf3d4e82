import { computeViewDistance } from '../geometry/computeViewDistance.js';
import { hasInlierFraction } from '../pose/estimatePose.js';

export const MAX_KEYFRAME_COUNT = 12;
// The newest keyframes hold the landmarks in view, and the first defines the world.
const PROTECTED_NEWEST_COUNT = 3;
// View distances. A young map takes keyframes sooner, so that it is calibrated before much is placed on it.
const SPACING_PER_KEYFRAME = 0.04;
const MAX_SPACING = 0.25;
// With fewer landmarks in view than this, the map is about to run out and cannot wait for a better frame.
const LOW_LANDMARK_COUNT = 22;
// A faster turn blurs and shears the picture.
const MAX_SPEED_RADIANS_PER_MS = 0.0006;
const MIN_INLIER_FRACTION = 0.5;

const computeNearestDistance = (keyframes, camera) =>
    Math.min(...keyframes.map((keyframe) => computeViewDistance(keyframe.camera, camera)));

/** Returns whether `frame` is sharp, its pose `estimate` is reliable, and its view is new to `keyframes`. */
export function shouldAddKeyframe(keyframes, frame, estimate) {
    const isUrgent = estimate.landmarks.length < LOW_LANDMARK_COUNT;
    const spacing = Math.min(SPACING_PER_KEYFRAME * keyframes.length, MAX_SPACING);
    return (
        (isUrgent || frame.angularSpeed < MAX_SPEED_RADIANS_PER_MS) &&
        hasInlierFraction(estimate, MIN_INLIER_FRACTION) &&
        computeNearestDistance(keyframes, estimate.camera) > (isUrgent ? spacing / 2 : spacing)
    );
}

/** Returns the unprotected keyframe whose view is nearest to another's. */
export function findRedundantKeyframe(keyframes) {
    const candidates = keyframes.slice(1, -PROTECTED_NEWEST_COUNT);
    const distances = candidates.map((candidate) =>
        computeNearestDistance(
            keyframes.filter((keyframe) => keyframe !== candidate),
            candidate.camera,
        ),
    );
    return candidates[distances.indexOf(Math.min(...distances))];
}
