import { Vector3 } from 'three';
import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { correlateSignMaps } from './correlateSignMaps.js';
import { renderSignMap } from './renderSignMap.js';

// The angle that a cell subtends at the reference view's target: about 8 pixels of a 180x320 frame.
const CELL_RADIANS = 0.03;
const MIN_SCORE = 4;

/**
 * Returns `camera` moved horizontally to where `pyramid` matches the `reference` view { pyramid, camera }, or null.
 * With the right orientation and height, the two views of the plane from above differ only by that shift.
 */
export function searchPosition(reference, pyramid, camera, radius) {
    const referenceTarget = reference.camera.computeTarget();
    const target = camera.computeTarget();
    const cellMeters = CELL_RADIANS * reference.camera.computeDistance(referenceTarget);
    const expectedShift = {
        x: (target.x - referenceTarget.x) / cellMeters,
        z: (target.z - referenceTarget.z) / cellMeters,
    };
    const signMap = renderSignMap({ pyramid, camera }, target, cellMeters);
    if (signMap.masks.every((mask) => mask === 0)) {
        return null;
    }
    const shift = correlateSignMaps(signMap, renderSignMap(reference, referenceTarget, cellMeters), {
        radius,
        expectedShift,
    });
    if (shift.score < MIN_SCORE) {
        return null;
    }
    const offset = new Vector3(shift.x - expectedShift.x, 0, shift.z - expectedShift.z).multiplyScalar(cellMeters);
    return new PlaneCamera(camera.lens, offset.add(camera.position), camera.quaternion);
}
