// A landmark earns weight by fitting the pose: for some time, which rules out a moving hand, and from another
// viewpoint, which rules out the top of a box.
const INITIAL_WEIGHT = 0.02;
const WEIGHT_WITHOUT_PARALLAX = 0.25;
const MAX_WEIGHT_GROWTH = 1.5;
const CONFIRMING_AGE_MS = 600;
const CONFIRMING_PARALLAX_RADIANS = 0.2;

const EDGE_DISTINCTNESS = 0.1;
const DISTINCT_CORNERNESS = 0.25;

const TOLERATED_FAILURE_MS = 200;
const MAX_SUSPENSION_MS = 1000;

/** A textured spot of a keyframe, assumed to lie on the plane. */
export class Landmark {
    /** `level` is the finest pyramid level on which the texture at `pixel` exceeds the noise. */
    constructor(keyframe, { pixel, level, cornerness }) {
        this.keyframe = keyframe;
        this.pixel = pixel;
        this.level = level;
        /** How much a match proves. An edge also matches under a pose that is wrong along it. */
        this.distinctness = Math.min(1, EDGE_DISTINCTNESS + cornerness / DISTINCT_CORNERNESS);
        this.weight = INITIAL_WEIGHT;
        this.patchCache = [];
        this.clearFailures();
        this.updatePoint();
    }

    /** Derives the plane point from the keyframe's camera. Call it when that camera changes. */
    updatePoint() {
        const { camera } = this.keyframe;
        this.point = camera.intersectPlane(this.pixel);
        this.magnification = camera.computeMagnification(camera.projectPoint(this.point).depth);
    }

    recordInlier(camera, timestampMs) {
        const parallax = camera.position.distanceTo(this.keyframe.camera.position) / camera.computeDistance(this.point);
        const parallaxWeight = Math.min(1, WEIGHT_WITHOUT_PARALLAX + parallax / CONFIRMING_PARALLAX_RADIANS);
        const ageWeight = Math.min(1, (timestampMs - this.keyframe.timestampMs) / CONFIRMING_AGE_MS);
        this.weight = Math.max(this.weight, Math.min(MAX_WEIGHT_GROWTH * this.weight, ageWeight * parallaxWeight));
        this.clearFailures();
    }

    /** The patch was found, but not where the plane puts it. */
    recordOutlier(timestampMs) {
        this.weight = Math.max(INITIAL_WEIGHT, this.weight / 2);
        this.recordFailure(timestampMs);
    }

    /** Exponential backoff: a landmark that keeps failing frees its grid cell, and is retried in case it was hidden. */
    recordFailure(timestampMs) {
        this.firstFailureMs ??= timestampMs;
        const failureDurationMs = timestampMs - this.firstFailureMs;
        if (failureDurationMs > TOLERATED_FAILURE_MS) {
            this.suspendedUntilMs = timestampMs + Math.min(failureDurationMs, MAX_SUSPENSION_MS);
        }
    }

    clearFailures() {
        this.firstFailureMs = null;
        this.suspendedUntilMs = -Infinity;
    }
}

/** Tells each landmark of a pose estimate whether it fitted, was an outlier, or was not found. */
export function recordEstimate({ camera, landmarks, matches, inliers }, timestampMs) {
    const matchedLandmarks = new Set(matches.map(({ landmark }) => landmark));
    const inlierLandmarks = new Set(inliers.map(({ landmark }) => landmark));
    for (const landmark of landmarks) {
        if (inlierLandmarks.has(landmark)) {
            landmark.recordInlier(camera, timestampMs);
        } else if (matchedLandmarks.has(landmark)) {
            landmark.recordOutlier(timestampMs);
        } else {
            landmark.recordFailure(timestampMs);
        }
    }
}
