export const MAX_KEYFRAME_COUNT = 14;
// The newest keyframes hold the landmarks in view, and the first defines the world.
const PROTECTED_NEWEST_COUNT = 3;
// View distances. A young map takes keyframes sooner, so that it is calibrated before much is placed on it.
const SPACING_PER_KEYFRAME = 0.04;
const MAX_SPACING = 0.25;
const LOW_INLIER_COUNT = 20;

/** Returns how much two views differ, as the approximate angle in radians by which the camera or its target moved. */
export function computeViewDistance(first, second) {
    const firstTarget = first.computeTarget();
    const secondTarget = second.computeTarget();
    const range = Math.min(first.computeDistance(firstTarget), second.computeDistance(secondTarget));
    const targetShift = Math.hypot(firstTarget.x - secondTarget.x, firstTarget.z - secondTarget.z);
    return Math.max(first.position.distanceTo(second.position), targetShift) / range;
}

const computeNearestDistance = (keyframes, camera) =>
    Math.min(...keyframes.map((keyframe) => computeViewDistance(keyframe.camera, camera)));

/** Returns whether a frame with this pose estimate shows enough that `keyframes` lack. */
export function shouldAddKeyframe(keyframes, { camera, inliers }) {
    const spacing = Math.min(SPACING_PER_KEYFRAME * keyframes.length, MAX_SPACING);
    return computeNearestDistance(keyframes, camera) > (inliers.length < LOW_INLIER_COUNT ? spacing / 2 : spacing);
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
