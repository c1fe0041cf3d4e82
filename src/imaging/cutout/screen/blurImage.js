import { forEachScanLine } from '../grid/forEachScanLine.js';

// The mean of two successive pair means. Both are averageColors, inlined because a call would double the time.
function blurLine(pixels, first, last, stride) {
    let current = pixels[first];
    let previousMean = 0;
    for (let index = first; index < last; index += stride) {
        const next = pixels[index + stride];
        const mean = (current & next) + (((current ^ next) & 0xfefefe) >> 1);
        pixels[index] = index === first ? mean : (previousMean | mean) - (((previousMean ^ mean) & 0xfefefe) >> 1);
        previousMean = mean;
        current = next;
    }
    pixels[last] = first < last ? previousMean : current;
}

/** Separable binomial blur with the kernel [1, 2, 1] and mirrored borders. */
export function blurImage(image) {
    const pixels = image.pixels.slice();
    forEachScanLine(image, (first, last, stride) => blurLine(pixels, first, last, stride));
    return { ...image, pixels };
}
