import { Euler, Quaternion } from 'three';

const SAMPLE_INTERVAL_MS = 1000 / 60;
// A camera frame reaches the app about 50 ms after its exposure.
const FRAME_DELAY_SAMPLES = 3;
const MAX_CATCH_UP_MS = 1000;
const ROLL_RADIANS = { portrait: 0, landscapeLeft: Math.PI / 2, landscapeRight: -Math.PI / 2 };
const ROLL_EASING = 0.04;

function getPose(pathSec, rollRadians) {
    const position = [
        0.14 * Math.sin(0.55 * pathSec),
        0.5 + 0.03 * Math.sin(0.4 * pathSec),
        0.05 * Math.sin(0.33 * pathSec),
    ];
    const euler = new Euler(
        -0.68 + 0.03 * Math.sin(0.7 * pathSec),
        0.12 * Math.sin(0.55 * pathSec),
        rollRadians,
        'YXZ',
    );
    return { position, quaternion: new Quaternion().setFromEuler(euler).toArray() };
}

/** A phone that drifts above the table. It supplies the attitude samples and the pose of each camera frame. */
export function createSimulatedPhone(options) {
    const listeners = new Set();
    let recentPoses = [];
    let timestampMs = -Infinity;
    let pathSec = 0;
    let rollRadians = ROLL_RADIANS[options.orientation];

    /** Emits every sample that is due, as a real sensor's queue does after the thread was busy. */
    function advanceToNow() {
        const nowMs = performance.now();
        timestampMs = Math.max(timestampMs, nowMs - MAX_CATCH_UP_MS);
        while (timestampMs + SAMPLE_INTERVAL_MS <= nowMs) {
            timestampMs += SAMPLE_INTERVAL_MS;
            pathSec += options.cameraPath === 'moving' ? SAMPLE_INTERVAL_MS / 1000 : 0;
            rollRadians += (ROLL_RADIANS[options.orientation] - rollRadians) * ROLL_EASING;
            const pose = getPose(pathSec, rollRadians);
            recentPoses = [...recentPoses.slice(-FRAME_DELAY_SAMPLES), pose];
            listeners.forEach((listener) => listener({ timestampMs, quaternion: pose.quaternion }));
        }
    }

    return {
        subscribeToAttitude(listener) {
            const timer = setInterval(advanceToNow, SAMPLE_INTERVAL_MS);
            listeners.add(listener);
            return () => {
                clearInterval(timer);
                listeners.delete(listener);
            };
        },
        getExposurePose() {
            advanceToNow();
            return recentPoses[0];
        },
    };
}
