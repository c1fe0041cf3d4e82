import { Quaternion, Vector3 } from 'three';

export const UP = new Vector3(0, 1, 0);

/** Returns the quaternion of the rotation vector (x, y, z), which is the axis times the angle in radians. */
export function createRotation(x, y, z) {
    const angle = Math.sqrt(x * x + y * y + z * z);
    const scale = angle > 0 ? Math.sin(angle / 2) / angle : 0;
    return new Quaternion(x * scale, y * scale, z * scale, Math.cos(angle / 2));
}

/** Returns the rotation about the world's axes that turns orientation `start` into `end`. */
export const computeDifference = (start, end) => start.clone().invert().premultiply(end);

/** Returns the rotation vector, in world axes and radians, of the shortest turn from `start` to `end`. */
export function computeRotationVector(start, end) {
    const { x, y, z, w } = computeDifference(start, end);
    const axis = new Vector3(x, y, z);
    return axis.setLength(2 * Math.atan(axis.length() / w));
}

/** Returns the angle in radians of the turn about the vertical that brings `start` closest to `end`. */
export function computeYawDifference(start, end) {
    const { y, w } = computeDifference(start, end);
    return 2 * Math.atan2(w < 0 ? -y : y, Math.abs(w));
}

/** Returns `orientation` turned about the vertical. */
export const addYaw = (orientation, yawRadians) => createRotation(0, yawRadians, 0).multiply(orientation);
