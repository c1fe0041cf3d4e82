import { createHypothesis } from './createHypothesis.js';
import { verifyHypothesis } from './verifyHypothesis.js';

const HYPOTHESES_PER_FRAME = 2;
// Floors repeat their pattern, so a match far from the last known position waits in case a nearer one turns up.
const MAX_NEAR_DISTANCE_PER_HEIGHT = 0.9;
const FAR_MATCH_DELAY_MS = 1000;

/** Searches the map for a lost camera. Each frame continues the search with a few more hypotheses. */
export class Relocalizer {
    constructor() {
        this.restartSearch({ isYawKnown: true });
    }

    restartSearch({ isYawKnown }) {
        this.hypothesisIndex = 0;
        this.isYawKnown = isYawKnown;
        this.firstFarMatchMs = null;
    }

    /** Returns a pose estimate, or null. `predicted` is the last known position with the current orientation. */
    locateCamera(keyframes, frame, predicted) {
        for (let count = 0; count < HYPOTHESES_PER_FRAME; count++) {
            const options = { index: this.hypothesisIndex++, isYawKnown: this.isYawKnown };
            const estimate = verifyHypothesis(keyframes, frame, createHypothesis(keyframes, predicted, options));
            if (estimate && this.acceptMatch(estimate.camera, predicted, frame.timestampMs)) {
                return estimate;
            }
        }
        return null;
    }

    acceptMatch({ position }, predicted, timestampMs) {
        if (position.distanceTo(predicted.position) < MAX_NEAR_DISTANCE_PER_HEIGHT * predicted.position.y) {
            return true;
        }
        this.firstFarMatchMs ??= timestampMs;
        return timestampMs - this.firstFarMatchMs >= FAR_MATCH_DELAY_MS;
    }
}
