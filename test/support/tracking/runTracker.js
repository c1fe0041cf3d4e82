import { PerspectiveCamera, Plane, Raycaster, Vector2, Vector3 } from 'three';
import { FRAME_FORMAT } from './renderFrame.js';

const SURFACE = new Plane(new Vector3(0, 1, 0));

/** Feeds the frames of simulateSequence to `tracker`. Returns its results, each with `timeMs` and `truePose`. */
export function runTracker(tracker, frames) {
    return Array.from(frames, ({ timeMs, timestampMs, luminance, attitudeSamples, truePose }) => {
        attitudeSamples.forEach((sample) => tracker.addAttitudeSample(sample));
        return { ...tracker.processFrame({ timestampMs, luminance }), timeMs, truePose };
    });
}

/**
 * Places a point at the center of the screen in the result `placement`. Returns how far it is at most from its true
 * spot in `results`, in percent of the screen's long side.
 */
export function measureMaxSliding(placement, results, { width, height } = FRAME_FORMAT) {
    const createCamera = ({ position, quaternion, verticalFovDegrees }) => {
        const camera = new PerspectiveCamera(verticalFovDegrees, width / height);
        camera.position.fromArray(position);
        camera.quaternion.fromArray(quaternion);
        camera.updateMatrixWorld();
        return camera;
    };
    const point = intersectCenterRay(createCamera(placement));
    const truePoint = intersectCenterRay(createCamera(placement.truePose));
    const distances = results.map((result) => {
        const expected = truePoint.clone().project(createCamera(result.truePose));
        const { x, y } = point.clone().project(createCamera(result)).sub(expected);
        return Math.hypot((x * width) / 2, (y * height) / 2);
    });
    return (100 * distances.reduce((first, second) => Math.max(first, second))) / Math.max(width, height);
}

function intersectCenterRay(camera) {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2(), camera);
    return raycaster.ray.intersectPlane(SURFACE, new Vector3());
}
