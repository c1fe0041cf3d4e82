import { Quaternion } from 'three';
import { computeRotationVector } from '../geometry/rotations.js';

const MAX_SAMPLE_COUNT = 128;
// Longer than the 200 ms period of Android's slowest sampling rate.
const MAX_GAP_MS = 400;
// A turn between two samples beyond both limits is a change of the sensor's origin, not a hand's motion.
const MAX_SPEED_RADIANS_PER_MS = 0.02;
const MAX_STEP_RADIANS = 0.2;
const VELOCITY_SPAN_MS = 40;

/** The latest attitude samples, interpolated in time. */
export class AttitudeHistory {
    constructor() {
        this.samples = [];
        /** Increments at every interruption of the samples, after which the yaw origin may differ. */
        this.epoch = 0;
    }

    /** Ignores a sample that is not finite or not newer than the last one. */
    addSample({ timestampMs, quaternion: components }) {
        const quaternion = new Quaternion().fromArray(components);
        if (!Number.isFinite(timestampMs + quaternion.length()) || quaternion.length() === 0) {
            return;
        }
        const sample = { timestampMs, quaternion: quaternion.normalize() };
        const lastSample = this.samples[this.samples.length - 1];
        if (lastSample && isInterruption(lastSample, sample)) {
            this.samples = [];
            this.epoch++;
        } else if (lastSample && timestampMs <= lastSample.timestampMs) {
            return;
        }
        this.samples.push(sample);
        if (this.samples.length > MAX_SAMPLE_COUNT) {
            this.samples.shift();
        }
    }

    /** Returns whether the samples are recent enough to describe `timestampMs`. */
    hasSampleNear(timestampMs) {
        return Math.abs(timestampMs - this.samples[this.samples.length - 1]?.timestampMs) <= MAX_GAP_MS;
    }

    /** Returns the attitude at `timestampMs`: the nearest sample outside their range, and the identity without any. */
    getAttitude(timestampMs) {
        const { samples } = this;
        if (samples.length < 2) {
            return samples[0]?.quaternion.clone() ?? new Quaternion();
        }
        let index = samples.length - 2;
        while (index > 0 && samples[index].timestampMs > timestampMs) {
            index--;
        }
        const start = samples[index];
        const end = samples[index + 1];
        const fraction = (timestampMs - start.timestampMs) / (end.timestampMs - start.timestampMs);
        return start.quaternion.clone().slerp(end.quaternion, fraction > 0 ? Math.min(fraction, 1) : 0);
    }

    /** Returns the angular velocity at `timestampMs`, in the camera's axes and radians per millisecond. */
    getAngularVelocity(timestampMs) {
        const start = this.getAttitude(timestampMs - VELOCITY_SPAN_MS / 2);
        const end = this.getAttitude(timestampMs + VELOCITY_SPAN_MS / 2);
        return computeRotationVector(start, end).applyQuaternion(start.invert()).divideScalar(VELOCITY_SPAN_MS);
    }
}

function isInterruption(previous, next) {
    const gapMs = Math.abs(next.timestampMs - previous.timestampMs);
    const maxAngle = Math.max(MAX_STEP_RADIANS, MAX_SPEED_RADIANS_PER_MS * gapMs);
    return gapMs > MAX_GAP_MS || previous.quaternion.angleTo(next.quaternion) > maxAngle;
}
