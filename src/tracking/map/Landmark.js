const INITIAL_WEIGHT = 0.1;
// A landmark that still fits after the view of it has changed by this angle lies on the plane.
const CONFIRMING_PARALLAX_RADIANS = 0.2;
const TOLERATED_FAILURE_COUNT = 2;
const SUSPENSION_PER_FAILURE_MS = 150;
const MAX_SUSPENSION_MS = 1500;

/** A textured spot of a keyframe, assumed to lie on the plane. */
export class Landmark {
    /** `level` is the finest pyramid level on which the texture at `pixel` exceeds the noise. */
    constructor(keyframe, pixel, level) {
        this.keyframe = keyframe;
        this.pixel = pixel;
        this.level = level;
        this.weight = INITIAL_WEIGHT;
        this.failureCount = 0;
        this.suspendedUntilMs = -Infinity;
        this.patchCache = [];
        this.updatePoint();
    }

    /** Derives the plane point from the keyframe's camera. Call it when that camera changes. */
    updatePoint() {
        const { camera } = this.keyframe;
        this.point = camera.intersectPlane(this.pixel);
        this.magnification = camera.computeMagnification(camera.projectPoint(this.point).depth);
    }

    /** Raises the weight with the parallax, so that new landmarks on a box or a hand cannot outvote proven ones. */
    recordInlier(camera) {
        const parallax = camera.position.distanceTo(this.keyframe.camera.position) / camera.computeDistance(this.point);
        this.weight = Math.max(this.weight, Math.min(1, parallax / CONFIRMING_PARALLAX_RADIANS));
        this.failureCount = 0;
        this.suspendedUntilMs = -Infinity;
    }

    /** Linear backoff: a landmark that keeps failing frees its grid cell, and is retried in case it was only hidden. */
    recordFailure(timestampMs) {
        this.failureCount++;
        const excessCount = this.failureCount - TOLERATED_FAILURE_COUNT;
        if (excessCount > 0) {
            this.weight = INITIAL_WEIGHT;
            this.suspendedUntilMs = timestampMs + Math.min(excessCount * SUSPENSION_PER_FAILURE_MS, MAX_SUSPENSION_MS);
        }
    }
}
