import { Vector3 } from 'three';
import { PlaneCamera } from './geometry/PlaneCamera.js';
import { addYaw, computeYawDifference } from './geometry/rotations.js';
import { createSimilarity, transformCamera } from './geometry/similarity.js';
import { copyPyramid } from './image/pyramid.js';
import { createKeyframe } from './map/createKeyframe.js';
import { shouldAddKeyframe } from './map/keyframePolicy.js';
import { SurfaceMap } from './map/SurfaceMap.js';
import { estimatePoseCoarseToFine, estimatePoseFine } from './pose/estimatePose.js';
import { selectLandmarks } from './pose/selectLandmarks.js';
import { solvePose } from './pose/solvePose.js';
import { relocalize } from './search/relocalize.js';
import { searchPosition } from './search/searchPosition.js';

const VELOCITY_DECAY_MS = 200;
const MIN_INLIER_COUNT = 7;

/** Follows the camera over one map, and extends the map as it goes. */
export class MapTracker {
    constructor(keyframe, frame, calibration) {
        this.map = new SurfaceMap(keyframe, calibration);
        this.camera = keyframe.camera;
        this.pyramid = copyPyramid(frame.pyramid);
        this.timestampMs = frame.timestampMs;
        this.epoch = frame.attitudeEpoch;
        this.velocity = new Vector3();
        this.yawOffset = 0;
        this.alignYaw(frame.attitude, 1);
        this.isLost = false;
        this.attemptIndex = 0;
        this.yawRange = 0;
        this.inlierFraction = 1;
        this.predictionError = 0;
    }

    getOrientation(attitude) {
        return addYaw(attitude, this.yawOffset).multiply(this.map.calibration.attitudeBias);
    }

    alignYaw(attitude, gain) {
        this.yawOffset += gain * computeYawDifference(this.getOrientation(attitude), this.camera.quaternion);
    }

    moveCameraTo(position) {
        const similarity = createSimilarity(this.camera.position, position, position.y / this.camera.position.y, 0);
        this.map.applySimilarity(similarity);
        this.camera = transformCamera(this.camera, similarity);
        this.velocity.multiplyScalar(similarity.scale);
    }

    trackFrame(frame) {
        if (frame.attitudeEpoch !== this.epoch) {
            this.epoch = frame.attitudeEpoch;
            this.alignYaw(frame.attitude, 1);
            this.yawRange = 1;
        }
        const elapsedMs = Math.max(1, frame.timestampMs - this.timestampMs);
        const position = this.camera.position
            .clone()
            .addScaledVector(
                this.velocity,
                this.isLost ? 0 : VELOCITY_DECAY_MS * (1 - Math.exp(-elapsedMs / VELOCITY_DECAY_MS)),
            );
        position.y = Math.max(position.y, this.camera.position.y / 2);
        const prior = {
            camera: new PlaneCamera(this.camera.lens, position, this.getOrientation(frame.attitude)),
            rotationSigma: frame.attitudeSigma * 1,
        };
        let estimate = elapsedMs < 400 ? this.followCamera(frame, prior) : null;
        for (let count = 0; !estimate && count < 2; count++) {
            estimate = relocalize(this.map.keyframes, frame, prior.camera, {
                attemptIndex: this.attemptIndex++,
                yawRange: this.yawRange,
            });
        }
        const wasLost = this.isLost;
        this.isLost = !estimate;
        if (!estimate) {
            return;
        }
        const { inliers, landmarks } = estimate;
        const target = estimate.camera.computeTarget();
        const a = prior.camera.projectPoint(target),
            b = estimate.camera.projectPoint(target);
        this.predictionError = Math.max(this.predictionError * 0.7, a && b ? Math.hypot(a.x - b.x, a.y - b.y) : 10);
        this.velocity
            .subVectors(estimate.camera.position, this.camera.position)
            .divideScalar(wasLost ? Infinity : elapsedMs);
        this.camera = estimate.camera;
        this.timestampMs = frame.timestampMs;
        this.inlierFraction = inliers.length / landmarks.length;
        copyPyramid(frame.pyramid, this.pyramid);
        const found = new Set(inliers.map(({ landmark }) => landmark));
        landmarks.forEach((landmark) =>
            found.has(landmark) ? landmark.recordInlier(this.camera) : landmark.recordFailure(frame.timestampMs),
        );
        this.hasMapChanged = false;
        if (shouldAddKeyframe(this.map.keyframes, estimate)) {
            this.map.addKeyframe(createKeyframe(frame, this.camera, inliers));
        } else if (this.map.refineKeyframes()) {
            const { lens } = this.map.calibration;
            const pos = this.camera.position
                .clone()
                .addScaledVector(
                    this.camera.forward,
                    this.camera.computeDistance(target) * (1 - lens.focalLength / this.camera.lens.focalLength),
                );
            const camera = new PlaneCamera(lens, pos, this.camera.quaternion);
            this.camera = solvePose(inliers, camera, {
                ...prior,
                camera: new PlaneCamera(lens, pos, this.getOrientation(frame.attitude)),
            }).camera;
            this.hasMapChanged = true;
        }
        this.alignYaw(frame.attitude, wasLost || this.yawRange ? 1 : 0.2);
        this.attemptIndex = 0;
        this.yawRange = 0;
    }

    followCamera(frame, prior) {
        const select = (camera) => selectLandmarks(this.map.keyframes, camera, frame.timestampMs);
        const landmarks = select(prior.camera);
        const attempts = [
            () => this.predictionError < 1.5 && !this.isLost && estimatePoseFine(landmarks, frame, prior),
            () => estimatePoseCoarseToFine(landmarks, frame, prior),
            () => {
                const camera = searchPosition(this, frame.pyramid, prior.camera, 10);
                return camera && estimatePoseCoarseToFine(select(camera), frame, { ...prior, camera });
            },
        ];
        let best = null;
        for (const attempt of attempts) {
            const estimate = attempt();
            if (estimate && estimate.inliers.length > (best?.inliers.length ?? 0)) {
                best = estimate;
                if (
                    best.inliers.length >=
                    Math.max(MIN_INLIER_COUNT, Math.max(0.5, 0.8 * this.inlierFraction) * best.landmarks.length)
                ) {
                    break;
                }
            }
        }
        return best && best.inliers.length >= Math.max(MIN_INLIER_COUNT, 0.3 * best.landmarks.length) ? best : null;
    }
}
