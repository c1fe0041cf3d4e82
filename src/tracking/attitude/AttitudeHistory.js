import { MathUtils, Quaternion } from 'three';
import { computeRotationVector } from '../geometry/rotations.js';

const MAX_SAMPLE_COUNT = 128;
// Longer than the 200 ms period of Android's slowest sampling rate.
const MAX_GAP_MS = 400;
// A turn between two samples beyond both limits is a change of the sensor's origin, not a hand's motion.
const MAX_SPEED_RADIANS_PER_MS = 0.02;
const MAX_STEP_RADIANS = 0.2;
const VELOCITY_SPAN_MS = 40;

const NOISE_SIGMA_RADIANS = 0.002;
const TIMESTAMP_SIGMA_MS = 8;
// A turn's axis changes too, so a small part of the timing error falls on the other axes.
const OFF_AXIS_SIGMA_MS = 1;
// How fast a hand departs from the interpolated attitude where samples are sparse or late.
const SWAY_RADIANS_PER_MS = 0.0002;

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

    /**
     * Returns the attitude at `timestampMs` with its uncertainty, in radians: `attitudeSigma` about every axis, and the
     * rotation vector `timingError`, in the camera's axes, that one standard deviation of the timestamp causes.
     */
    getReading(timestampMs) {
        const distanceMs = Math.min(
            ...this.findNeighbors(timestampMs).map((sample) => Math.abs(sample.timestampMs - timestampMs)),
        );
        const unsampledMs = MathUtils.clamp(distanceMs - TIMESTAMP_SIGMA_MS, 0, MAX_GAP_MS);
        const velocity = this.getAngularVelocity(timestampMs);
        return {
            hasAttitude: distanceMs <= MAX_GAP_MS,
            attitude: this.getAttitude(timestampMs),
            attitudeEpoch: this.epoch,
            attitudeSigma:
                NOISE_SIGMA_RADIANS + OFF_AXIS_SIGMA_MS * velocity.length() + SWAY_RADIANS_PER_MS * unsampledMs,
            angularSpeed: velocity.length(),
            timingError: velocity.clone().multiplyScalar(TIMESTAMP_SIGMA_MS + unsampledMs),
        };
    }

    /** Returns the attitude at `timestampMs`: the nearest sample outside their range, and the identity without any. */
    getAttitude(timestampMs) {
        const [start, end] = this.findNeighbors(timestampMs);
        if (!end) {
            return start?.quaternion.clone() ?? new Quaternion();
        }
        const fraction = (timestampMs - start.timestampMs) / (end.timestampMs - start.timestampMs);
        return start.quaternion.clone().slerp(end.quaternion, fraction > 0 ? Math.min(fraction, 1) : 0);
    }

    /** Returns the angular velocity at `timestampMs`, in the camera's axes and radians per millisecond. */
    getAngularVelocity(timestampMs) {
        const start = this.getAttitude(timestampMs - VELOCITY_SPAN_MS / 2);
        const end = this.getAttitude(timestampMs + VELOCITY_SPAN_MS / 2);
        return computeRotationVector(start, end).applyQuaternion(start.invert()).divideScalar(VELOCITY_SPAN_MS);
    }

    /** Returns the two samples around `timestampMs`, the nearest two outside their range, or fewer if no more exist. */
    findNeighbors(timestampMs) {
        const { samples } = this;
        let index = Math.max(0, samples.length - 2);
        while (index > 0 && samples[index].timestampMs > timestampMs) {
            index--;
        }
        return samples.slice(index, index + 2);
    }
}

function isInterruption(previous, next) {
    const gapMs = Math.abs(next.timestampMs - previous.timestampMs);
    const maxAngle = Math.max(MAX_STEP_RADIANS, MAX_SPEED_RADIANS_PER_MS * gapMs);
    return gapMs > MAX_GAP_MS || previous.quaternion.angleTo(next.quaternion) > maxAngle;
}
