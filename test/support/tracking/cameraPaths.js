// A camera path is a function from milliseconds to a pose { position, quaternion }.
import { Euler, MathUtils, Quaternion, Vector3 } from 'three';

const DEFAULT_VIEW = { x: 0, z: 0, distance: 0.7, azimuth: 0, elevation: 50, pan: 0, tilt: 0 };

function createOrientation(yawDegrees, pitchDegrees) {
    const euler = new Euler(MathUtils.degToRad(pitchDegrees), MathUtils.degToRad(yawDegrees), 0, 'YXZ');
    return new Quaternion().setFromEuler(euler);
}

/**
 * Returns the pose that looks at the plane point (x, z) from `distance` meters, `azimuth` and `elevation`, and then
 * turns in place by `pan` and `tilt`. Angles are in degrees.
 */
export function createPose(view = {}) {
    const { x, z, distance, azimuth, elevation, pan, tilt } = { ...DEFAULT_VIEW, ...view };
    const offset = new Vector3(0, 0, distance).applyQuaternion(createOrientation(azimuth, -elevation));
    return { position: offset.add({ x, y: 0, z }), quaternion: createOrientation(azimuth + pan, tilt - elevation) };
}

/** Eases through `waypoints`, views of createPose with a `timeMs`, and adds a hand's sway. Values carry forward. */
export function createPath(waypoints = []) {
    const views = [{ ...DEFAULT_VIEW, timeMs: 0, ...(waypoints[0]?.timeMs === 0 && waypoints[0]) }];
    waypoints.filter(({ timeMs }) => timeMs > 0).forEach((waypoint) => views.push({ ...views.at(-1), ...waypoint }));
    return (timeMs) => {
        const start = views.findLast((view) => view.timeMs <= timeMs) ?? views[0];
        const end = views.find((view) => view.timeMs > timeMs) ?? start;
        const fraction = MathUtils.smoothstep(timeMs, start.timeMs, end.timeMs);
        const sway = computeSway(timeMs / 1000);
        const getValue = (key) => MathUtils.lerp(start[key], end[key], fraction) + (sway[key] ?? 0);
        return createPose(Object.fromEntries(Object.keys(DEFAULT_VIEW).map((key) => [key, getValue(key)])));
    };
}

/** A path without an end that circles, approaches and crosses one table and never repeats a view. */
export function getWanderingPose(timeMs) {
    const seconds = timeMs / 1000;
    return createPose({
        ...computeSway(seconds),
        x: 0.15 * Math.sin(0.53 * seconds),
        z: 0.15 * Math.sin(0.37 * seconds),
        distance: 0.75 + 0.25 * Math.sin(0.43 * seconds),
        azimuth: 80 * Math.sin(0.19 * seconds),
        elevation: 50 + 12 * Math.sin(0.29 * seconds),
    });
}

function computeSway(seconds) {
    return {
        x: 0.004 * Math.sin(4.1 * seconds),
        z: 0.004 * Math.sin(5.3 * seconds),
        pan: 0.6 * Math.sin(6.7 * seconds),
        tilt: 0.5 * Math.sin(8.9 * seconds),
    };
}
