import { Euler, Quaternion } from 'three';

// The sensors' world has z up. The tracker's has y up.
const SENSOR_WORLD_TO_TRACKER_WORLD = new Quaternion().setFromEuler(new Euler(-Math.PI / 2, 0, 0));

/**
 * Returns `convertRotation(rotation, arrivalMs)`, which turns DeviceMotion's rotation into the tracker's attitude
 * sample, or into null for a sample that is not newer than the last one (Android repeats samples).
 *
 * Both platforms give intrinsic Z-X-Y angles in radians. A portrait phone's axes are already those of a three.js
 * camera that looks out of its back. The sensor clock is mapped to the clock of `arrivalMs` by the smallest
 * delivery delay seen, since a busy JavaScript thread only ever makes a sample late.
 */
export function createAttitudeConverter() {
    const euler = new Euler();
    const quaternion = new Quaternion();
    let clockOffsetMs = Infinity;
    let lastTimestampMs = -Infinity;

    return function convertRotation({ alpha, beta, gamma, timestamp }, arrivalMs) {
        clockOffsetMs = Math.min(clockOffsetMs, arrivalMs - timestamp * 1000);
        const timestampMs = timestamp * 1000 + clockOffsetMs;
        if (timestampMs <= lastTimestampMs) {
            return null;
        }
        lastTimestampMs = timestampMs;
        quaternion.setFromEuler(euler.set(beta, gamma, alpha, 'ZXY')).premultiply(SENSOR_WORLD_TO_TRACKER_WORLD);
        return { timestampMs, quaternion: quaternion.toArray() };
    };
}
