import { MathUtils, Quaternion, Vector3 } from 'three';
import { AttitudeHistory } from './attitude/AttitudeHistory.js';
import { FrameDelayEstimator } from './attitude/FrameDelayEstimator.js';
import { PlaneCamera } from './geometry/PlaneCamera.js';
import { isSamePicture } from './image/isSamePicture.js';
import { createPyramid, fillPyramid } from './image/pyramid.js';
import { createKeyframe } from './map/createKeyframe.js';
import { MapTracker } from './MapTracker.js';

const INITIAL_HEIGHT_METERS = 0.5;
const MIN_LANDMARK_COUNT = 12;
const FIRST_CONFIRMATION_MS = 350;
const RESTART_DELAY_MS = 1000;
const RESTART_CONFIRMATION_MS = 3000;

export function createSurfaceTracker({ width, height, verticalFovDegrees }) {
    const focalLength = height / 2 / Math.tan(MathUtils.degToRad(verticalFovDegrees) / 2);
    const nominalCalibration = {
        lens: { width, height, focalLength },
        nominalFocalLength: focalLength,
        attitudeBias: new Quaternion(),
    };
    const attitudeHistory = new AttitudeHistory();
    const delayEstimator = new FrameDelayEstimator(attitudeHistory);
    const pyramid = createPyramid({ width, height });
    let active = null;
    let candidate = null;
    let mapId = 0;

    const getStartPosition = () => (active?.camera.position.clone() ?? new Vector3()).setY(INITIAL_HEIGHT_METERS);

    function startCandidate(frame) {
        const calibration = active?.map.calibration ?? nominalCalibration;
        const camera = new PlaneCamera(
            calibration.lens,
            getStartPosition(),
            active?.getOrientation(frame.attitude) ?? frame.attitude,
        );
        const keyframe = createKeyframe(frame, camera);
        return keyframe.landmarks.length >= MIN_LANDMARK_COUNT ? new MapTracker(keyframe, frame, calibration) : null;
    }

    function trackPicture(frame) {
        active?.trackFrame(frame);
        if (active && frame.timestampMs - active.timestampMs < RESTART_DELAY_MS) {
            candidate = null;
        } else {
            candidate?.trackFrame(frame);
            if (!candidate || candidate.isLost) {
                candidate = startCandidate(frame);
                delayEstimator.clearFrames();
            }
        }
        const source = active ?? candidate;
        if (!source || source.isLost || source.hasMapChanged) {
            delayEstimator.clearFrames();
        }
        if (source && !source.isLost) {
            delayEstimator.addFrame(frame.timestampMs, source.camera.quaternion);
        }
    }

    function processFrame({ timestampMs, luminance }) {
        const exposureMs = timestampMs - delayEstimator.delayMs;
        const attitude = attitudeHistory.getAttitude(exposureMs);
        if (!attitudeHistory.hasSampleNear(timestampMs)) {
            candidate = null;
            if (active) {
                active.isLost = true;
            }
        } else if (!isSamePicture(luminance, pyramid[0].pixels)) {
            const angularVelocity = attitudeHistory.getAngularVelocity(exposureMs);
            const attitudeSigma = 0.005 + 8 * angularVelocity.length();
            trackPicture({
                timestampMs,
                pyramid: fillPyramid(pyramid, luminance),
                attitude,
                attitudeSigma,
                angularVelocity,
                attitudeEpoch: attitudeHistory.epoch,
            });
        }
        if (
            candidate &&
            timestampMs - candidate.map.keyframes[0].timestampMs >=
                (active ? RESTART_CONFIRMATION_MS : FIRST_CONFIRMATION_MS)
        ) {
            candidate.moveCameraTo(getStartPosition());
            mapId += active ? 1 : 0;
            active = candidate;
            candidate = null;
        }
        const isTracking = active && !active.isLost;
        const lostStatus = active ? 'limited' : 'searching';
        const { lens } = active?.map.calibration ?? nominalCalibration;
        return {
            status: isTracking ? 'tracking' : lostStatus,
            position: (active?.camera.position ?? getStartPosition()).toArray(),
            quaternion: (isTracking
                ? active.camera.quaternion
                : (active?.getOrientation(attitude) ?? attitude)
            ).toArray(),
            verticalFovDegrees: MathUtils.radToDeg(2 * Math.atan(height / 2 / lens.focalLength)),
            mapId,
        };
    }

    return { addAttitudeSample: (sample) => attitudeHistory.addSample(sample), processFrame };
}
