// The simulator shares no geometry code with the tracker, so that an error in one cannot hide in the other.
import { MathUtils, Vector3 } from 'three';
import { hashToUnit } from './createTexture.js';

export const FRAME_FORMAT = { width: 180, height: 320, verticalFovDegrees: 65 };

const SKY_GRAY_LEVEL = 200;
const VIGNETTING = 0.2;

/**
 * Ray-casts one luminance frame. `layers` are horizontal surfaces { texture, y = 0, containsPoint }, highest first,
 * and `pose` is { position, quaternion }. Rays that hit none show a blank sky.
 */
export function renderFrame(layers, pose, options = {}) {
    const { width, height, verticalFovDegrees, gain = 1, noiseSigma = 1.5, seed = 1 } = { ...FRAME_FORMAT, ...options };
    const focalLength = height / 2 / Math.tan(MathUtils.degToRad(verticalFovDegrees / 2));
    const noiseAmplitude = noiseSigma * Math.sqrt(3);
    const luminance = new Uint8ClampedArray(width * height);
    const ray = new Vector3();
    for (let index = 0; index < luminance.length; index++) {
        const x = (index % width) + 0.5 - width / 2;
        const y = height / 2 - Math.floor(index / width) - 0.5;
        const radiance = traceRay(layers, pose.position, ray.set(x, y, -focalLength).applyQuaternion(pose.quaternion));
        const falloff = 1 - (4 * VIGNETTING * (x * x + y * y)) / (width * width + height * height);
        luminance[index] = radiance * gain * falloff + noiseAmplitude * hashToUnit(seed, index);
    }
    return new Uint8Array(luminance.buffer);
}

/** `ray` is in pixels, so its scale at a hit is also the size of a pixel there. */
function traceRay(layers, origin, ray) {
    for (let index = 0; ray.y < 0 && index < layers.length; index++) {
        const { texture, y = 0, containsPoint } = layers[index];
        const metersPerPixel = (y - origin.y) / ray.y;
        const x = origin.x + ray.x * metersPerPixel;
        const z = origin.z + ray.z * metersPerPixel;
        if (!containsPoint || containsPoint(x, z)) {
            return texture(x, z, metersPerPixel);
        }
    }
    return SKY_GRAY_LEVEL;
}
