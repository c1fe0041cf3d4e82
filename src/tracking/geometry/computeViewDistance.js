/** Returns how much two views differ, as the approximate angle in radians by which the camera or its target moved. */
export function computeViewDistance(first, second) {
    const firstTarget = first.computeTarget();
    const secondTarget = second.computeTarget();
    const range = Math.min(first.computeDistance(firstTarget), second.computeDistance(secondTarget));
    const targetShift = Math.hypot(firstTarget.x - secondTarget.x, firstTarget.z - secondTarget.z);
    return Math.max(first.position.distanceTo(second.position), targetShift) / range;
}
