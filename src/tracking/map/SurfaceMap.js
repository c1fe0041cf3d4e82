import { fitSimilarity, transformCamera } from '../geometry/similarity.js';
import { adjustBundle } from './adjustBundle.js';
import { findRedundantKeyframe, MAX_KEYFRAME_COUNT } from './keyframePolicy.js';

const STEPS_PER_KEYFRAME = 2;
const ANCHOR_RADIUS = 0.2;

/** The keyframes of one surface, oldest first, and the calibration that fits them. */
export class SurfaceMap {
    /** `calibration` is { lens, nominalFocalLength, attitudeBias }. */
    constructor(firstKeyframe, calibration) {
        this.keyframes = [firstKeyframe];
        this.calibration = calibration;
        this.pendingStepCount = 0;
    }

    addKeyframe(keyframe) {
        this.keyframes.push(keyframe);
        if (this.keyframes.length > MAX_KEYFRAME_COUNT) {
            this.removeKeyframes([findRedundantKeyframe(this.keyframes)]);
        }
        this.pendingStepCount = STEPS_PER_KEYFRAME;
    }

    removeKeyframes(removed) {
        this.keyframes = this.keyframes.filter((keyframe) => !removed.includes(keyframe));
        for (const keyframe of this.keyframes) {
            keyframe.observations = keyframe.observations.filter(
                ({ landmark }) => !removed.includes(landmark.keyframe),
            );
        }
    }

    applySimilarity(similarity) {
        this.setCameras(this.keyframes.map(({ camera }) => transformCamera(camera, similarity)));
    }

    /** Runs one pending step of the bundle adjustment, if any. Returns whether the map changed. */
    refineKeyframes() {
        if (this.pendingStepCount === 0) {
            return false;
        }
        this.pendingStepCount--;
        const adjusted = adjustBundle(this.keyframes, this.calibration);
        if (
            !adjusted ||
            !adjusted.cameras.every(
                (camera, i) =>
                    camera.position.y > 0.01 &&
                    this.keyframes[i].landmarks.every((l) => camera.intersectPlane(l.pixel, 0.02)),
            )
        ) {
            return false;
        }
        const sources = [],
            targets = [];
        this.keyframes.slice(0, 1).forEach(({ camera }, index) => {
            const target = camera.computeTarget();
            const radius = ANCHOR_RADIUS * camera.computeDistance(target);
            for (const [x, z] of [
                [1, 0],
                [-1, 0],
                [0, 1],
                [0, -1],
            ]) {
                const point = { x: target.x + radius * x, z: target.z + radius * z };
                targets.push(point);
                sources.push(adjusted.cameras[index].intersectPlane(camera.projectPoint(point)));
            }
        });
        const similarity = fitSimilarity(sources, targets);
        this.calibration = adjusted.calibration;
        this.setCameras(adjusted.cameras.map((camera) => transformCamera(camera, similarity)));
        return true;
    }

    setCameras(cameras) {
        this.keyframes.forEach((keyframe, index) => {
            keyframe.camera = cameras[index];
            keyframe.landmarks.forEach((landmark) => landmark.updatePoint());
        });
    }
}
