import { Vector3 } from 'three';
import { computeViewDistance } from '../geometry/computeViewDistance.js';
import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { computeDifference, computeYawDifference, createRotation } from '../geometry/rotations.js';
import { transformCamera } from '../geometry/similarity.js';

const VELOCITY_DECAY_MS = 700;
// A shorter interval between timestamps is scheduling jitter, since the camera delivers at most 30 frames per second.
const MIN_FRAME_INTERVAL_MS = 25;
const MIN_HEIGHT_RATIO = 0.5;
// Exponential smoothing: the share that one frame contributes to the velocity and to the attitude offset.
const VELOCITY_GAIN = 0.5;
const OFFSET_GAIN = 0.2;
// A view distance of about two pixels.
const MAX_STEADY_ERROR = 0.01;

/** Predicts the camera: its orientation from the attitude sensor, and its position from a decaying velocity. */
export class MotionModel {
    constructor(camera, frame) {
        this.resetCamera(camera, frame);
    }

    /** Starts again at rest from `camera`, whose yaw `frame.attitude` is taken to describe. */
    resetCamera(camera, frame) {
        this.replaceCamera(camera, frame);
        this.stopMotion();
    }

    /** Takes `camera` as the current pose without treating the change as motion. */
    replaceCamera(camera, { timestampMs, attitude }) {
        this.camera = camera;
        this.timestampMs = timestampMs;
        /** The rotation from the sensor's world to the map's world. It follows the sensor's drift. */
        this.attitudeOffset = createRotation(0, computeYawDifference(attitude, camera.quaternion), 0);
    }

    applySimilarity(similarity) {
        const rotation = createRotation(0, similarity.yawRadians, 0);
        this.camera = transformCamera(this.camera, similarity);
        this.velocity.multiplyScalar(similarity.scale).applyQuaternion(rotation);
        this.attitudeOffset.premultiply(rotation);
    }

    updateCamera(camera, frame) {
        const intervalMs = Math.max(frame.timestampMs - this.timestampMs, MIN_FRAME_INTERVAL_MS);
        this.isSteady = computeViewDistance(this.predictCamera(frame), camera) < MAX_STEADY_ERROR;
        this.velocity.lerp(camera.position.clone().sub(this.camera.position).divideScalar(intervalMs), VELOCITY_GAIN);
        this.attitudeOffset.slerp(computeDifference(frame.attitude, camera.quaternion), OFFSET_GAIN).normalize();
        this.camera = camera;
        this.timestampMs = frame.timestampMs;
    }

    stopMotion() {
        this.velocity = new Vector3();
        this.isSteady = false;
    }

    predictCamera({ timestampMs, attitude }) {
        const { lens, position } = this.camera;
        const elapsedMs = Math.max(0, timestampMs - this.timestampMs);
        const effectiveMs = VELOCITY_DECAY_MS * (1 - Math.exp(-elapsedMs / VELOCITY_DECAY_MS));
        const predicted = position.clone().addScaledVector(this.velocity, effectiveMs);
        predicted.y = Math.max(predicted.y, MIN_HEIGHT_RATIO * position.y);
        return new PlaneCamera(lens, predicted, attitude.clone().premultiply(this.attitudeOffset));
    }
}
