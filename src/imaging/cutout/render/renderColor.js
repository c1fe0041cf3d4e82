import { fillHoles } from '../mask/fillHoles.js';
import { dilateMask, erodeMask } from '../mask/morphology.js';
import { forEachRun } from '../mask/runMask.js';
import { RGB_BITS, scaleLength } from '../pixels.js';

const GRAIN_RADIUS_FRACTION = 0.001;
const GRAIN_HOLE_FRACTION = 0.008;

export function renderColor({ image: { pixels }, ink }) {
    const radius = scaleLength(ink.mask, GRAIN_RADIUS_FRACTION);
    const mask = fillHoles(dilateMask(ink.mask, radius), scaleLength(ink.mask, GRAIN_HOLE_FRACTION) ** 2);
    const output = new Int32Array(pixels.length);
    forEachRun(ink.mask, (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            output[index] = (pixels[index] & RGB_BITS) | (ink.coverage[index] << 24);
        }
    });
    forEachRun(erodeMask(mask, radius + 1), (start, end) => output.set(pixels.subarray(start, end), start));
    return { output, mask };
}
