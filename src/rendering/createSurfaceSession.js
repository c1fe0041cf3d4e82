import { Euler, MathUtils, Quaternion } from 'three';
import { getUprightRotation } from '../tracking/deviceMotion/getUprightRotation.js';
import { createObservable } from '../utilities/createObservable.js';
import { LUMINANCE_SIZE } from './createCameraPipeline.js';
import { NOMINAL_FOV_DEGREES } from './createViewpoint.js';

export const SEARCH_TIMEOUT_MS = 5000;

/** The pose of the 2D preview: a phone held still above a table. */
export const FIXED_POSE = {
    status: 'tracking',
    mapId: 'fixed',
    position: [0, 0.5, 0],
    quaternion: new Quaternion().setFromEuler(new Euler(MathUtils.degToRad(-40), 0, 0)).toArray(),
    verticalFovDegrees: NOMINAL_FOV_DEGREES,
};

/** Feeds the tracker's poses to `viewpoint`, and anchors the scene once in each of the tracker's maps. */
export function createSurfaceSession({ createSurfaceTracker, viewpoint, getLayoutCenter }) {
    const tracker = createSurfaceTracker({ ...LUMINANCE_SIZE, verticalFovDegrees: NOMINAL_FOV_DEGREES });
    const { getState, setState, subscribe } = createObservable({
        status: 'searching',
        isAnchored: false,
        hasSearchTimedOut: false,
        rotationDegrees: 0,
    });
    let mapId = null;
    let searchStartMs = 0;

    function anchorScene() {
        viewpoint.anchorScene(getLayoutCenter());
        setState({ isAnchored: true });
    }

    function applyPose(pose, timestampMs) {
        viewpoint.setPose(pose);
        if (pose.mapId !== mapId) {
            mapId = pose.mapId;
            searchStartMs = timestampMs;
            setState({ isAnchored: false });
        }
        if (pose.status === 'tracking' && !getState().isAnchored) {
            anchorScene();
        }
        const hasSearchTimedOut = !getState().isAnchored && timestampMs - searchStartMs >= SEARCH_TIMEOUT_MS;
        setState({ status: pose.status, hasSearchTimedOut });
    }

    return {
        getState,
        subscribe,
        anchorScene,
        applyFixedPose: (timestampMs) => applyPose(FIXED_POSE, timestampMs),
        processFrame: (luminance, timestampMs) =>
            applyPose(tracker.processFrame({ timestampMs, luminance }), timestampMs),
        addAttitudeSample(sample) {
            tracker.addAttitudeSample(sample);
            setState({ rotationDegrees: getUprightRotation(sample.quaternion, getState().rotationDegrees) });
        },
    };
}
