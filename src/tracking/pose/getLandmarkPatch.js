import { Matrix3 } from 'three';
import { BORDERED_PATCH_SIZE, createPatch } from '../image/createPatch.js';
import { warpImage } from '../image/warpImage.js';

// A cached patch is reused until the view stretches or turns it by this fraction.
const MAX_DISTORTION = 0.04;

/**
 * Returns the patch that `camera` should see around `landmark` on pyramid level `level`, or null if its keyframe does
 * not cover it. `pixel` is the landmark's projection in `camera`.
 */
export function getLandmarkPatch(landmark, camera, pixel, level) {
    const jacobian = computeJacobian(camera, pixel);
    const cached = landmark.patchCache[level];
    if (cached && computeDistortion(cached.jacobian, jacobian) < MAX_DISTORTION) {
        return cached.patch;
    }
    const patch = warpPatch(landmark, camera, pixel, 1 << level);
    landmark.patchCache[level] = { jacobian, patch };
    return patch;
}

/** Samples the keyframe through the chain patch -> current frame -> plane -> keyframe. */
function warpPatch({ keyframe, magnification }, camera, pixel, scale) {
    const radius = (scale * (BORDERED_PATCH_SIZE - 1)) / 2;
    const homography = new Matrix3(scale, 0, pixel.x - radius, 0, scale, pixel.y - radius, 0, 0, 1)
        .premultiply(camera.getHomography().clone().invert())
        .premultiply(keyframe.camera.getHomography());
    const footprintPixels = (scale * magnification) / camera.computeMagnification(pixel.depth);
    return createPatch(warpImage(keyframe.pyramid, homography, { size: BORDERED_PATCH_SIZE, footprintPixels }));
}

/** Returns the derivatives of the pixel's x and y by the plane's x and z. */
function computeJacobian(camera, { x, y, depth }) {
    const { elements } = camera.getHomography();
    return {
        xx: (elements[0] - x * elements[2]) / depth,
        xz: (elements[3] - x * elements[5]) / depth,
        yx: (elements[1] - y * elements[2]) / depth,
        yz: (elements[4] - y * elements[5]) / depth,
    };
}

function computeDistortion(first, { xx, xz, yx, yz }) {
    return Math.hypot(first.xx - xx, first.xz - xz, first.yx - yx, first.yz - yz) / Math.hypot(xx, xz, yx, yz);
}
