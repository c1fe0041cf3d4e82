import { Vector3 } from 'three';
import { PlaneCamera } from './geometry/PlaneCamera.js';
import { createKeyframe } from './map/createKeyframe.js';
import { MapTracker } from './MapTracker.js';

// One camera gives no true scale, so this height at the moment a surface is found defines the meter.
const INITIAL_HEIGHT_METERS = 0.5;
const MIN_LANDMARK_COUNT = 12;
// How long a candidate map must track to become the first map, or to replace a lost one.
const FIRST_CONFIRMATION_MS = 350;
const RESTART_CONFIRMATION_MS = 3000;
// Most losses end sooner than this, and need no candidate.
const CANDIDATE_DELAY_MS = 1000;

/**
 * Decides which map the pose comes from. While there is no active map, or it is lost, a candidate map is built from
 * the surface in view. It becomes the active one if it keeps tracking and the old map is not found first.
 */
export class TrackingSession {
    constructor(nominalCalibration) {
        this.nominalCalibration = nominalCalibration;
        this.active = null;
        this.candidate = null;
        this.mapId = 0;
    }

    getStatus() {
        if (!this.active) {
            return 'searching';
        }
        return this.active.isLost ? 'limited' : 'tracking';
    }

    getCamera(frame) {
        return (
            this.active?.getCamera(frame) ??
            new PlaneCamera(this.nominalCalibration.lens, new Vector3(0, INITIAL_HEIGHT_METERS, 0), frame.attitude)
        );
    }

    /** Returns the orientation measured in the last picture if it continues from the picture before, or else null. */
    getVisualOrientation(frame) {
        const mapTracker = this.active ?? this.candidate;
        return mapTracker?.isContinuous ? mapTracker.getCamera(frame).quaternion : null;
    }

    /** `frame.pyramid` is null if the picture is a repeat or has no attitude. */
    addFrame(frame) {
        this.active?.checkAttitude(frame);
        this.candidate?.checkAttitude(frame);
        if (frame.pyramid) {
            this.active?.trackFrame(frame);
            this.updateCandidate(frame);
        }
        if (this.isCandidateConfirmed(frame)) {
            this.candidate.alignWorld(this.createInitialCamera(frame));
            this.mapId += this.active ? 1 : 0;
            this.active = this.candidate;
            this.candidate = null;
        }
    }

    updateCandidate(frame) {
        if (this.active && this.active.getTimeSincePoseMs(frame) < CANDIDATE_DELAY_MS) {
            this.candidate = null;
            return;
        }
        this.candidate?.trackFrame(frame);
        if (!this.candidate || this.candidate.isLost) {
            const keyframe = createKeyframe(frame, this.createInitialCamera(frame));
            const calibration = this.active?.map.calibration ?? this.nominalCalibration;
            this.candidate =
                keyframe.landmarks.length >= MIN_LANDMARK_COUNT ? new MapTracker(keyframe, calibration) : null;
        }
    }

    isCandidateConfirmed({ timestampMs }) {
        if (!this.candidate || this.candidate.isLost) {
            return false;
        }
        const ageMs = timestampMs - this.candidate.map.keyframes[0].timestampMs;
        return ageMs >= (this.active ? RESTART_CONFIRMATION_MS : FIRST_CONFIRMATION_MS);
    }

    /** Returns the pose that a new map starts from: the reported one, at the initial height. */
    createInitialCamera(frame) {
        const { lens, position, quaternion } = this.getCamera(frame);
        return new PlaneCamera(lens, position.clone().setY(INITIAL_HEIGHT_METERS), quaternion);
    }
}
