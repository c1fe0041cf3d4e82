import { computeViewDistance } from '../geometry/computeViewDistance.js';
import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { addYaw } from '../geometry/rotations.js';

// Most samples of a range spread evenly up to about `usual`, on either side of 0, and a few reach `maximum`.
const LOG_HEIGHT_RANGE = { usual: 0.25, maximum: 0.6 };
// In radians. `sigma` is the error that verification may correct.
const DRIFTED_YAW_RANGE = { usual: 0, maximum: 0.08, sigma: 0.005 };
const UNKNOWN_YAW_RANGE = { usual: 0.6, maximum: Math.PI, sigma: 0.05 };
const TAIL_EXPONENT = 7;

/** Halton sequence: successive indices fill [0, 1) evenly, and different prime bases are independent. */
function computeHalton(index, base) {
    return index === 0 ? 0 : ((index % base) + computeHalton(Math.floor(index / base), base)) / base;
}

/** Maps `fraction` in [0, 1) to a signed value of the range, and 0 to 0. */
function sampleRange({ usual, maximum }, fraction) {
    const signedFraction = ((2 * fraction + 1) % 2) - 1;
    return usual * signedFraction + (maximum - usual) * signedFraction ** TAIL_EXPONENT;
}

/**
 * Returns guess number `index` at what a lost camera sees: { keyframe, camera, rotationSigma }. Guess 0 is `predicted`
 * and its nearest keyframe. Later ones vary the keyframe, the height and the yaw, mostly by little.
 */
export function createHypothesis(keyframes, predicted, { index, isYawKnown }) {
    const yawRange = isYawKnown ? DRIFTED_YAW_RANGE : UNKNOWN_YAW_RANGE;
    const height = predicted.position.y * Math.exp(sampleRange(LOG_HEIGHT_RANGE, computeHalton(index, 3)));
    const quaternion = addYaw(predicted.quaternion, sampleRange(yawRange, computeHalton(index, 5)));
    const camera = new PlaneCamera(predicted.lens, predicted.position.clone().setY(height), quaternion);
    const ranked = keyframes
        .map((keyframe) => ({ keyframe, distance: computeViewDistance(keyframe.camera, camera) }))
        .sort((first, second) => first.distance - second.distance);
    const { keyframe } = ranked[Math.floor(computeHalton(index, 2) ** 1.5 * ranked.length)];
    return { keyframe, camera, rotationSigma: yawRange.sigma };
}
