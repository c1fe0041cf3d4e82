import { createHypothesis } from './createHypothesis.js';
import { verifyHypothesis } from './verifyHypothesis.js';

const HYPOTHESES_PER_FRAME = 2;

/** Searches the map for a lost camera. Each frame continues the search with a few more hypotheses. */
export class Relocalizer {
    constructor() {
        this.restartSearch({ isYawKnown: true });
    }

    restartSearch({ isYawKnown }) {
        this.hypothesisIndex = 0;
        this.isYawKnown = isYawKnown;
    }

    /** Returns a pose estimate, or null. `predicted` is the last known position with the current orientation. */
    locateCamera(keyframes, frame, predicted) {
        for (let count = 0; count < HYPOTHESES_PER_FRAME; count++) {
            const options = { index: this.hypothesisIndex++, isYawKnown: this.isYawKnown };
            const estimate = verifyHypothesis(keyframes, frame, createHypothesis(keyframes, predicted, options));
            if (estimate) {
                return estimate;
            }
        }
        return null;
    }
}
