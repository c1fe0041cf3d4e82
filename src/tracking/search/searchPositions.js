import { Vector3 } from 'three';
import { PlaneCamera } from '../geometry/PlaneCamera.js';
import { findCorrelationPeaks } from './findCorrelationPeaks.js';
import { renderSignMap } from './renderSignMap.js';

// The angle that a cell subtends at the reference view's target: about 8 pixels of a 180x320 frame.
const CELL_RADIANS = 0.03;

/**
 * Returns up to two copies of `camera`, moved horizontally to where `pyramid` matches the `reference` view
 * { pyramid, camera }. With the right orientation and height, the two views from above differ only by that shift.
 * The match nearest to `camera` comes first, as repeating tiles require, and the strongest second.
 */
export function searchPositions(reference, pyramid, camera, radiusCells) {
    const referenceTarget = reference.camera.computeTarget();
    const target = camera.computeTarget();
    const cellMeters = CELL_RADIANS * reference.camera.computeDistance(referenceTarget);
    const signMap = renderSignMap({ pyramid, camera }, target, cellMeters);
    if (signMap.masks.every((mask) => mask === 0)) {
        return [];
    }
    const peaks = findCorrelationPeaks(signMap, renderSignMap(reference, referenceTarget, cellMeters), radiusCells);
    const targetOffset = new Vector3(referenceTarget.x - target.x, 0, referenceTarget.z - target.z);
    const offsets = peaks.map(({ x, z }) => new Vector3(x, 0, z).multiplyScalar(cellMeters).add(targetOffset));
    const [nearest] = [...offsets].sort((first, second) => first.length() - second.length());
    const chosen = nearest ? [...new Set([nearest, offsets[0]])] : [];
    return chosen.map((offset) => new PlaneCamera(camera.lens, offset.add(camera.position), camera.quaternion));
}
