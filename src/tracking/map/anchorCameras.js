import { fitSimilarity, transformCamera } from '../geometry/similarity.js';

// Offsets from the view's target, as fractions of its distance.
const ANCHOR_OFFSETS = [
    { x: 0.2, z: 0 },
    { x: -0.2, z: 0 },
    { x: 0, z: 0.2 },
    { x: 0, z: -0.2 },
];

/**
 * Moves, turns and scales the adjusted `cameras` together, so that the middle of the first one's picture keeps the
 * plane coordinates that `originalCamera` gave it. Placed items then stay on their spots as the calibration improves.
 * Returns null if that part of the picture no longer shows the plane.
 */
export function anchorCameras(cameras, originalCamera) {
    const target = originalCamera.computeTarget();
    const distance = originalCamera.computeDistance(target);
    const anchors = ANCHOR_OFFSETS.map(({ x, z }) => ({ x: target.x + distance * x, z: target.z + distance * z }));
    const movedAnchors = anchors.map((anchor) => cameras[0].intersectPlane(originalCamera.projectPoint(anchor)));
    if (movedAnchors.includes(null)) {
        return null;
    }
    const similarity = fitSimilarity(movedAnchors, anchors);
    return cameras.map((camera) => transformCamera(camera, similarity));
}
