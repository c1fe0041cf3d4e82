import { forEachRun } from '../mask/runMask.js';
import { averageColors, RGB_BITS } from '../pixels.js';

// Linear interpolation a quarter of the way from `center` to each of two neighbors.
function interpolatePixel(center, horizontal, vertical) {
    if ((center & horizontal & vertical) >>> 24 === 255) {
        return averageColors(center, averageColors(horizontal, vertical));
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
        const sourceY = y >> 1;
        const neighborY = Math.max(0, Math.min(mask.height - 1, sourceY + (y & 1 ? 1 : -1)));
        const verticalOffset = (neighborY - sourceY) * mask.width;
        const first = sourceY * mask.width;
        const last = first + mask.width - 1;
        let source = first + ((startIndex - y * width) >> 1);
        for (let index = startIndex; index < endIndex; index += 2, source++) {
            const center = pixels[source];
            const vertical = pixels[source + verticalOffset];
            doubled[index] = interpolatePixel(center, source > first ? pixels[source - 1] : center, vertical);
            if (index + 1 < endIndex) {
                doubled[index + 1] = interpolatePixel(center, source < last ? pixels[source + 1] : center, vertical);
            }
        }
    });
    return { pixels: doubled, mask: doubledMask };
}
