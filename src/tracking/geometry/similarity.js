// A similarity { scale, yawRadians, translation } maps the plane onto itself. It changes no picture, so images and
// gravity determine a map only up to one.
import { Vector3 } from 'three';
import { PlaneCamera } from './PlaneCamera.js';
import { addYaw, UP } from './rotations.js';

const scaleAndTurn = (vector, scale, yawRadians) => vector.clone().multiplyScalar(scale).applyAxisAngle(UP, yawRadians);

/** Returns the similarity with the given scale and yaw that takes the Vector3 `source` to `target`. */
export function createSimilarity(source, target, scale, yawRadians) {
    return { scale, yawRadians, translation: target.clone().sub(scaleAndTurn(source, scale, yawRadians)) };
}

function computeCentroid(points) {
    const sum = points.reduce((total, { x, z }) => total.add({ x, y: 0, z }), new Vector3());
    return sum.divideScalar(points.length);
}

/** Procrustes analysis: returns the least-squares similarity from the plane points `sources` to `targets`. */
export function fitSimilarity(sources, targets) {
    const sourceCentroid = computeCentroid(sources);
    const targetCentroid = computeCentroid(targets);
    let dotSum = 0;
    let crossSum = 0;
    let squareSum = 0;
    sources.forEach((point, index) => {
        const source = new Vector3(point.x, 0, point.z).sub(sourceCentroid);
        const target = new Vector3(targets[index].x, 0, targets[index].z).sub(targetCentroid);
        dotSum += source.dot(target);
        crossSum += source.z * target.x - source.x * target.z;
        squareSum += source.lengthSq();
    });
    const scale = Math.hypot(dotSum, crossSum) / squareSum;
    return createSimilarity(sourceCentroid, targetCentroid, scale, Math.atan2(crossSum, dotSum));
}

export function transformCamera({ lens, position, quaternion }, { scale, yawRadians, translation }) {
    const newPosition = scaleAndTurn(position, scale, yawRadians).add(translation);
    return new PlaneCamera(lens, newPosition, addYaw(quaternion, yawRadians));
}
