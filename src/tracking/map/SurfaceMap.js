import { transformCamera } from '../geometry/similarity.js';
import { adjustBundle } from './adjustBundle.js';
import { anchorCameras } from './anchorCameras.js';
import { findRedundantKeyframe, MAX_KEYFRAME_COUNT } from './keyframePolicy.js';

const STEPS_PER_KEYFRAME = 2;
// An adjustment beyond these limits comes from wrong matches, and is discarded.
const MAX_LOG_FOCAL_RATIO = 0.4;
const MIN_RAY_SINE = 0.05;

/** The keyframes of one surface, oldest first, and the calibration that fits them. */
export class SurfaceMap {
    /**
     * `calibration` is { lens, nominalFocalLength, attitudeBias }. The bias is the rotation from the camera's axes to
     * the axes that the attitude sensor describes.
     */
    constructor(firstKeyframe, calibration) {
        this.keyframes = [firstKeyframe];
        this.calibration = calibration;
        this.pendingStepCount = 0;
    }

    addKeyframe(keyframe) {
        this.keyframes.push(keyframe);
        if (this.keyframes.length > MAX_KEYFRAME_COUNT) {
            const redundant = findRedundantKeyframe(this.keyframes);
            this.retainKeyframes(this.keyframes.filter((other) => other !== redundant));
        }
        this.pendingStepCount = STEPS_PER_KEYFRAME;
    }

    /** Removes every other keyframe, and the observations that would keep it in memory. */
    retainKeyframes(keyframes) {
        this.keyframes = keyframes;
        for (const keyframe of keyframes) {
            const retained = keyframe.observations.filter(({ landmark }) => keyframes.includes(landmark.keyframe));
            keyframe.isDetached ||= retained.length < keyframe.observations.length;
            keyframe.observations = retained;
        }
    }

    clearFailures() {
        this.keyframes.forEach(({ landmarks }) => landmarks.forEach((landmark) => landmark.clearFailures()));
    }

    applySimilarity(similarity) {
        this.setCameras(this.keyframes.map(({ camera }) => transformCamera(camera, similarity)));
    }

    /** Runs one pending step of the bundle adjustment, to spread its cost. Returns whether the map changed. */
    refineKeyframes() {
        if (this.pendingStepCount === 0) {
            return false;
        }
        this.pendingStepCount--;
        const adjusted = adjustBundle(this.keyframes, this.calibration);
        const cameras =
            adjusted && this.isPlausible(adjusted) && anchorCameras(adjusted.cameras, this.keyframes[0].camera);
        if (cameras) {
            this.calibration = adjusted.calibration;
            this.setCameras(cameras);
        }
        return Boolean(cameras);
    }

    isPlausible({ cameras, calibration: { lens, nominalFocalLength } }) {
        const isAboveLandmarks = (camera, index) =>
            camera.position.y > 0 &&
            this.keyframes[index].landmarks.every(({ pixel }) => camera.intersectPlane(pixel, MIN_RAY_SINE));
        return (
            Math.abs(Math.log(lens.focalLength / nominalFocalLength)) < MAX_LOG_FOCAL_RATIO &&
            cameras.every(isAboveLandmarks)
        );
    }

    setCameras(cameras) {
        this.keyframes.forEach((keyframe, index) => {
            keyframe.camera = cameras[index];
            keyframe.landmarks.forEach((landmark) => landmark.updatePoint());
        });
    }
}
