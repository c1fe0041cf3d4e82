import { forEachScanLine } from '../grid/forEachScanLine.js';
import { averageColors } from '../pixels.js';

function blurLine(pixels, first, last, stride) {
    let current = pixels[first];
    let previous = first < last ? pixels[first + stride] : current;
    for (let index = first; index <= last; index += stride) {
        const next = index < last ? pixels[index + stride] : previous;
        pixels[index] = averageColors(previous, current, current, next);
        previous = current;
        current = next;
    }
}

/** Separable binomial blur with the kernel [1, 2, 1] and mirrored borders. */
export function blurImage(image) {
    const pixels = image.pixels.slice();
    forEachScanLine(image, (first, last, stride) => blurLine(pixels, first, last, stride));
    return { ...image, pixels };
}
