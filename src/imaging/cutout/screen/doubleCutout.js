import { forEachRun } from '../mask/runMask.js';
import { averageColors, RGB_BITS } from '../pixels.js';

// Linear interpolation a quarter of the way from `center` to each of two neighbors.
function interpolatePixel(center, horizontal, vertical) {
    if ((center & horizontal & vertical) >>> 24 === 255) {
        return averageColors(center, center, horizontal, vertical);
    }
    // A transparent neighbor has no color to contribute.
    const alpha = (2 * (center >>> 24) + (horizontal >>> 24) + (vertical >>> 24)) >> 2;
    return (center & RGB_BITS) | (alpha << 24);
}

/** Enlarges the cut-out of a halved image back to `width` x `height`, visiting only the pixels of its mask. */
export function doubleCutout({ pixels, mask }, { width, height }) {
    const rows = Array.from({ length: height }, (_, y) => mask.rows[y >> 1].map((x) => Math.min(width, 2 * x)));
    const doubledMask = { width, height, rows };
    const doubled = new Int32Array(width * height);
    forEachRun(doubledMask, (startIndex, endIndex, y) => {
        const origin = (y >> 1) * mask.width;
        const neighborOrigin = getNeighbor(y, mask.height) * mask.width;
        for (let index = startIndex, x = startIndex - y * width; index < endIndex; index++, x++) {
            const horizontal = pixels[origin + getNeighbor(x, mask.width)];
            doubled[index] = interpolatePixel(pixels[origin + (x >> 1)], horizontal, pixels[neighborOrigin + (x >> 1)]);
        }
    });
    return { pixels: doubled, mask: doubledMask };
}

// The second nearest source coordinate to a doubled coordinate.
function getNeighbor(coordinate, sourceLength) {
    const neighbor = (coordinate >> 1) + (coordinate & 1 ? 1 : -1);
    return neighbor >= 0 && neighbor < sourceLength ? neighbor : coordinate >> 1;
}
