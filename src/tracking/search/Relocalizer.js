import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { addYaw } from '../geometry/rotations.js';
import { createHypothesis } from './createHypothesis.js';
import { verifyHypothesis } from './verifyHypothesis.js';

const HYPOTHESES_PER_FRAME = 2;
// Floors repeat their pattern, so a match far from the last known position waits in case a nearer one is found.
const MAX_NEAR_DISTANCE_PER_HEIGHT = 0.9;
const FAR_MATCH_DELAY_MS = 1000;

/** Searches the map for a lost camera. Each frame continues the search with a few more hypotheses. */
export class Relocalizer {
    constructor() {
        this.restartSearch({ isYawKnown: true });
    }

    /** Unless `isYawKnown`, `sensorTurnRadians` is the yaw to add to a prediction if the sensor has kept its origin. */
    restartSearch({ isYawKnown, sensorTurnRadians = 0 }) {
        this.frameIndex = 0;
        this.isYawKnown = isYawKnown;
        this.sensorTurnRadians = sensorTurnRadians;
        this.firstFarMatchMs = null;
    }

    /** Returns a pose estimate, or null. `predicted` is the last known position with the current orientation. */
    locateCamera(keyframes, frame, predicted) {
        for (const hypothesis of this.generateHypotheses(keyframes, predicted, this.frameIndex++)) {
            const estimate = verifyHypothesis(keyframes, frame, hypothesis);
            if (estimate && this.acceptMatch(estimate.camera, predicted, frame.timestampMs)) {
                return estimate;
            }
        }
        return null;
    }

    *generateHypotheses(keyframes, predicted, frameIndex) {
        const { isYawKnown, sensorTurnRadians } = this;
        if (!isYawKnown) {
            const { lens, position, quaternion } = predicted;
            const turned = new PlaneCamera(lens, position, addYaw(quaternion, sensorTurnRadians));
            yield createHypothesis(keyframes, turned, { index: frameIndex, isYawKnown: true });
        }
        for (let offset = 0; offset < HYPOTHESES_PER_FRAME; offset++) {
            const index = HYPOTHESES_PER_FRAME * frameIndex + offset;
            yield createHypothesis(keyframes, predicted, { index, isYawKnown });
        }
    }

    acceptMatch({ position }, predicted, timestampMs) {
        if (position.distanceTo(predicted.position) < MAX_NEAR_DISTANCE_PER_HEIGHT * predicted.position.y) {
            return true;
        }
        this.firstFarMatchMs ??= timestampMs;
        return timestampMs - this.firstFarMatchMs >= FAR_MATCH_DELAY_MS;
    }
}
