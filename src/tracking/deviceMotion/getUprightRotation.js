import { Quaternion, Vector3 } from 'three';

// One screen axis must carry this much more of gravity than the other, so that the result holds steady while the
// phone is flat or near 45 degrees.
const HYSTERESIS = 0.2;

const worldToPhone = new Quaternion();
const up = new Vector3();

/** Returns the clockwise degrees (0, 90 or 270) that turn the portrait picture upright for an attitude quaternion. */
export function getUprightRotation(quaternion, previousDegrees) {
    up.set(0, 1, 0).applyQuaternion(worldToPhone.fromArray(quaternion).invert());
    if (Math.abs(up.x) > Math.abs(up.y) + HYSTERESIS) {
        return up.x > 0 ? 270 : 90;
    }
    return up.y > Math.abs(up.x) + HYSTERESIS ? 0 : previousDegrees;
}
