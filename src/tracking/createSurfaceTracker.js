import { MathUtils, Quaternion } from 'three';
import { AttitudeHistory } from './attitude/AttitudeHistory.js';
import { FrameDelayEstimator } from './attitude/FrameDelayEstimator.js';
import { isSamePicture } from './image/isSamePicture.js';
import { createPyramid, fillPyramid } from './image/pyramid.js';
import { TrackingSession } from './TrackingSession.js';

/**
 * Creates a visual-inertial tracker of the horizontal surface y = 0. docs/tracking.md explains the method.
 *
 * addAttitudeSample({ timestampMs, quaternion }) takes the camera-to-world rotation [x, y, z, w], with any yaw origin.
 *
 * processFrame({ timestampMs, luminance }) takes width x height gray levels, top row first, stamped on the same
 * monotonic clock, and keeps no reference to them. It returns:
 * - status: 'searching' until a surface is found, then 'tracking', or 'limited' while the surface is lost.
 * - position and quaternion: the camera's pose. Unless tracking, the position is fixed and only attitude turns it.
 * - verticalFovDegrees: the estimated field of view, which the pose must be rendered with.
 * - mapId: increments when a new map replaces a lost one, after which earlier positions mean nothing.
 */
export function createSurfaceTracker({ width, height, verticalFovDegrees }) {
    const focalLength = height / 2 / Math.tan(MathUtils.degToRad(verticalFovDegrees) / 2);
    const session = new TrackingSession({
        lens: { width, height, focalLength },
        nominalFocalLength: focalLength,
        attitudeBias: new Quaternion(),
    });
    const attitudeHistory = new AttitudeHistory();
    const delayEstimator = new FrameDelayEstimator(attitudeHistory);
    const pyramid = createPyramid({ width, height });

    function processFrame({ timestampMs, luminance }) {
        const reading = attitudeHistory.getReading(timestampMs - delayEstimator.delayMs);
        const shouldTrack = reading.hasAttitude && !isSamePicture(luminance, pyramid[0].pixels);
        const frame = { ...reading, timestampMs, pyramid: shouldTrack ? fillPyramid(pyramid, luminance) : null };
        session.addFrame(frame);
        if (shouldTrack) {
            delayEstimator.addFrame(timestampMs, session.getVisualOrientation(frame));
        }
        const { position, quaternion, lens } = session.getCamera(frame);
        return {
            status: session.getStatus(),
            position: position.toArray(),
            quaternion: quaternion.toArray(),
            verticalFovDegrees: MathUtils.radToDeg(2 * Math.atan(height / 2 / lens.focalLength)),
            mapId: session.mapId,
        };
    }

    return { addAttitudeSample: (sample) => attitudeHistory.addSample(sample), processFrame };
}
