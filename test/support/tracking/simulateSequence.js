import { Euler, MathUtils, Quaternion } from 'three';
import { hashToUnit } from './createTexture.js';
import { FRAME_FORMAT, renderFrame } from './renderFrame.js';

const FRAME_INTERVAL_MS = 1000 / 30;
const TIMESTAMP_JITTER_MS = 4;
const ATTITUDE_NOISE_DEGREES = 0.06;
const YAW_DRIFT_DEGREES_PER_MS = 0.0002;
const TILT_BIAS_DEGREES = 0.7;

const DEFAULT_OPTIONS = {
    ...FRAME_FORMAT,
    seed: 1,
    startMs: 0,
    frameDelayMs: 60,
    attitudeIntervalMs: 1000 / 60,
    yawOriginDegrees: 130,
    isFrameRateLow: false,
};

/**
 * Yields the frames { timeMs, timestampMs, luminance, attitudeSamples, truePose } of a phone that follows `getPose`
 * over `getLayers(timeMs)` until `endMs`. A frame carries the attitude samples that arrived since the previous one.
 * `isFrameRateLow` gives an uneven 10 to 15 frames per second.
 */
export function* simulateSequence(sequenceOptions) {
    const options = { ...DEFAULT_OPTIONS, ...sequenceOptions };
    const { getPose, getLayers, seed, startMs, endMs, verticalFovDegrees } = options;
    let sampleTimeMs = startMs - 100;
    for (let timeMs = startMs; timeMs < endMs; timeMs += getFrameInterval(options, timeMs)) {
        const timestampMs = timeMs + options.frameDelayMs + TIMESTAMP_JITTER_MS * hashToUnit(seed, timeMs, 1);
        const attitudeSamples = [];
        for (; sampleTimeMs <= timestampMs; sampleTimeMs += options.attitudeIntervalMs) {
            attitudeSamples.push(simulateAttitude(options, sampleTimeMs));
        }
        const pose = getPose(timeMs);
        const exposure = { gain: 1 + 0.15 * Math.sin(timeMs / 700), seed: seed + Math.round(timeMs) * 101 };
        const luminance = renderFrame(getLayers(timeMs), pose, { ...options, ...exposure });
        const truePose = {
            position: pose.position.toArray(),
            quaternion: pose.quaternion.toArray(),
            verticalFovDegrees,
        };
        yield { timeMs, timestampMs, luminance, attitudeSamples, truePose };
    }
}

function getFrameInterval({ isFrameRateLow, seed }, timeMs) {
    const lowRateFactor = hashToUnit(seed, timeMs, 2) > 0 ? 2 : 3;
    return FRAME_INTERVAL_MS * (isFrameRateLow ? lowRateFactor : 1);
}

const createRotation = (...degrees) => new Quaternion().setFromEuler(new Euler(...degrees.map(MathUtils.degToRad)));

function simulateAttitude({ getPose, seed, yawOriginDegrees }, timestampMs) {
    const noiseDegrees = [3, 4, 5].map((channel) => ATTITUDE_NOISE_DEGREES * hashToUnit(seed, timestampMs, channel));
    const quaternion = createRotation(0, yawOriginDegrees + YAW_DRIFT_DEGREES_PER_MS * timestampMs, 0)
        .multiply(getPose(timestampMs).quaternion)
        .multiply(createRotation(TILT_BIAS_DEGREES * Math.cos(seed), 0, TILT_BIAS_DEGREES * Math.sin(seed)))
        .multiply(createRotation(...noiseDegrees));
    return { timestampMs, quaternion: quaternion.toArray() };
}
