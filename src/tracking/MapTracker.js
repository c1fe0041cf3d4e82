import { computeYawDifference } from './geometry/rotations.js';
import { createSimilarity } from './geometry/similarity.js';
import { copyPyramid } from './image/pyramid.js';
import { createKeyframe } from './map/createKeyframe.js';
import { shouldAddKeyframe } from './map/keyframePolicy.js';
import { recordEstimate } from './map/Landmark.js';
import { SurfaceMap } from './map/SurfaceMap.js';
import { followCamera } from './pose/followCamera.js';
import { MotionModel } from './pose/MotionModel.js';
import { refitCamera } from './pose/refitCamera.js';
import { LoopDetector } from './search/LoopDetector.js';
import { Relocalizer } from './search/Relocalizer.js';

// After this long without a pose, the last one no longer predicts the next.
const MAX_PREDICTION_MS = 400;
// A wrong relocalization fails as the view changes, unless new keyframes are built on it.
const MAPPING_DELAY_MS = 400;

/**
 * Follows the camera over one map, and extends the map as it goes.
 * A frame is { timestampMs, pyramid } with the fields of AttitudeHistory.getReading.
 */
export class MapTracker {
    constructor(firstKeyframe, calibration) {
        this.map = new SurfaceMap(firstKeyframe, calibration);
        this.motion = new MotionModel(firstKeyframe.camera, this.removeBias(firstKeyframe));
        this.relocalizer = new Relocalizer();
        this.loopDetector = new LoopDetector();
        this.previousPyramid = copyPyramid(firstKeyframe.pyramid);
        this.attitudeEpoch = firstKeyframe.attitudeEpoch;
        this.mappingStartMs = -Infinity;
        this.isLost = false;
        /** Whether the latest pose follows from the one before, with no relocalization or map adjustment between. */
        this.isContinuous = false;
    }

    /** Returns the tracked camera or, while lost, its last position with the orientation of `frame.attitude`. */
    getCamera(frame) {
        return this.isLost ? this.motion.predictCamera(this.removeBias(frame)) : this.motion.camera;
    }

    getTimeSincePoseMs(frame) {
        return frame.timestampMs - this.motion.timestampMs;
    }

    /** Moves, turns and scales the map so that the tracked camera has the position and yaw of `target`. */
    alignWorld(target) {
        const { position, quaternion } = this.motion.camera;
        const yawRadians = computeYawDifference(quaternion, target.quaternion);
        const similarity = createSimilarity(position, target.position, target.position.y / position.y, yawRadians);
        this.map.applySimilarity(similarity);
        this.motion.applySimilarity(similarity);
    }

    /** After a gap in the attitude its yaw origin is unknown, so the pose keeps its last yaw until relocalized. */
    checkAttitude(frame) {
        if (frame.attitudeEpoch !== this.attitudeEpoch) {
            this.attitudeEpoch = frame.attitudeEpoch;
            this.markLost();
            const lastCamera = this.motion.camera;
            const sensorTurnRadians = computeYawDifference(lastCamera.quaternion, this.getCamera(frame).quaternion);
            this.relocalizer.restartSearch({ isYawKnown: false, sensorTurnRadians });
            this.motion.resetCamera(lastCamera, this.removeBias(frame));
        } else if (!frame.hasAttitude) {
            this.markLost();
        }
    }

    trackFrame(frame) {
        const predicted = this.motion.predictCamera(this.removeBias(frame));
        const followed = this.followPrediction(frame, predicted);
        const estimate = followed
            ? this.closeLoop(frame, followed)
            : this.relocalizer.locateCamera(this.map.keyframes, frame, predicted);
        if (!estimate) {
            this.markLost();
            return;
        }
        if (!followed) {
            this.mappingStartMs = frame.timestampMs + MAPPING_DELAY_MS;
        }
        this.isLost = false;
        this.isContinuous = estimate === followed;
        this.relocalizer.restartSearch({ isYawKnown: true });
        copyPyramid(frame.pyramid, this.previousPyramid);
        if (this.isContinuous) {
            this.motion.updateCamera(estimate.camera, this.removeBias(frame));
            this.updateMap(frame, estimate);
        } else {
            this.motion.resetCamera(estimate.camera, this.removeBias(frame));
            this.map.clearFailures();
        }
    }

    followPrediction(frame, predicted) {
        if (!this.relocalizer.isYawKnown || this.getTimeSincePoseMs(frame) > MAX_PREDICTION_MS) {
            return null;
        }
        const previousView = { pyramid: this.previousPyramid, camera: this.motion.camera };
        return followCamera(this.map.keyframes, frame, { predicted, previousView, isSteady: this.motion.isSteady });
    }

    /** Returns `estimate`, or a corrected one after removing the keyframes that have drifted. */
    closeLoop(frame, estimate) {
        const loop = this.loopDetector.detectLoop(this.map.keyframes, frame, estimate);
        if (loop) {
            this.map.retainKeyframes(loop.keyframes);
        }
        return loop?.estimate ?? estimate;
    }

    /** Adds a keyframe or refines the map, never both, to bound the cost of a frame. */
    updateMap(frame, estimate) {
        if (frame.timestampMs < this.mappingStartMs) {
            return;
        }
        recordEstimate(estimate, frame.timestampMs);
        if (shouldAddKeyframe(this.map.keyframes, frame, estimate)) {
            this.map.addKeyframe(createKeyframe(frame, estimate.camera, estimate.inliers));
        } else if (this.map.refineKeyframes()) {
            this.motion.replaceCamera(refitCamera(frame, estimate, this.map.calibration.lens), this.removeBias(frame));
            this.isContinuous = false;
        }
    }

    markLost() {
        this.isLost = true;
        this.isContinuous = false;
        this.motion.stopMotion();
    }

    removeBias(frame) {
        return { ...frame, attitude: frame.attitude.clone().multiply(this.map.calibration.attitudeBias) };
    }
}
