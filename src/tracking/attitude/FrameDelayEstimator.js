const CANDIDATE_STEP_MS = 15;
const CANDIDATE_DELAYS_MS = Array.from({ length: 12 }, (_, index) => index * CANDIDATE_STEP_MS);
const PRIOR_DELAY_MS = 60;
const PRIOR_SIGMA_MS = 40;
const ROTATION_SIGMA_RADIANS = 0.003;
// Frames this far apart differ by more rotation than neighbors do, at the same noise.
const COMPARISON_SPAN_MS = 120;
const MAX_COMPARISON_SPAN_MS = 400;
const COST_DECAY = 0.995;

/**
 * Estimates how long after its exposure a frame is stamped. For each candidate delay it sums the disagreement
 * between the rotation seen in the pictures and the rotation that the attitude sensor reported that much earlier.
 */
export class FrameDelayEstimator {
    constructor(attitudeHistory) {
        this.attitudeHistory = attitudeHistory;
        this.delayMs = PRIOR_DELAY_MS;
        this.costs = CANDIDATE_DELAYS_MS.map((delayMs) => ((delayMs - PRIOR_DELAY_MS) / PRIOR_SIGMA_MS) ** 2);
        this.recentFrames = [];
    }

    /** A null `visualOrientation` marks a discontinuity: frames before it are not compared with frames after it. */
    addFrame(timestampMs, visualOrientation) {
        if (!visualOrientation) {
            this.recentFrames = [];
            return;
        }
        // With the true delay, the rotation from the sensor's world to the map's world is constant.
        const offsets = CANDIDATE_DELAYS_MS.map((delayMs) =>
            this.attitudeHistory
                .getAttitude(timestampMs - delayMs)
                .invert()
                .premultiply(visualOrientation),
        );
        const isWithin = (frame, spanMs) => timestampMs > frame.timestampMs && timestampMs - frame.timestampMs < spanMs;
        const reference = this.recentFrames.find((frame) => isWithin(frame, MAX_COMPARISON_SPAN_MS));
        if (reference) {
            this.addErrors(offsets.map((offset, index) => offset.angleTo(reference.offsets[index]) ** 2));
        }
        this.recentFrames = this.recentFrames.filter((frame) => isWithin(frame, COMPARISON_SPAN_MS));
        this.recentFrames.push({ timestampMs, offsets });
    }

    addErrors(squaredErrors) {
        // Error that no candidate explains counts as noise, so a badly tracked frame has little weight.
        const variance = ROTATION_SIGMA_RADIANS ** 2 + Math.min(...squaredErrors);
        this.costs = this.costs.map((cost, index) => cost * COST_DECAY + squaredErrors[index] / variance);
        this.delayMs = findMinimumIndex(this.costs) * CANDIDATE_STEP_MS;
    }
}

/** Returns the fractional index of the minimum, from a parabola through the lowest value and its neighbors. */
function findMinimumIndex(values) {
    const index = values.indexOf(Math.min(...values));
    const curvature = values[index - 1] - 2 * values[index] + values[index + 1];
    return curvature > 0 ? index + (values[index - 1] - values[index + 1]) / (2 * curvature) : index;
}
