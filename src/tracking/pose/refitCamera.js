import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { solvePose } from './solvePose.js';

// How far one adjustment of the map turns a camera.
const ADJUSTMENT_SIGMA_RADIANS = 0.01;

/** Solves an estimate's pose again after the map and `lens` have changed. A longer lens sees the same from farther. */
export function refitCamera({ timingError }, { camera, inliers }, lens) {
    const retreatMeters =
        camera.computeDistance(camera.computeTarget()) * (lens.focalLength / camera.lens.focalLength - 1);
    const position = camera.position.clone().addScaledVector(camera.forward, -retreatMeters);
    const prior = { position, quaternion: camera.quaternion, attitudeSigma: ADJUSTMENT_SIGMA_RADIANS, timingError };
    return solvePose(inliers, new PlaneCamera(lens, position, camera.quaternion), prior).camera;
}
