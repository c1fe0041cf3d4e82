import { summarizeCells } from './grid/summarizeCells.js';
import { findInk } from './ink/findInk.js';
import { estimatePaper } from './paper/estimatePaper.js';
import { hasLightInk } from './paper/hasLightInk.js';
import { RGB_BITS } from './pixels.js';

function invertImage(image) {
    const pixels = image.pixels.slice();
    for (let index = pixels.length - 1; index >= 0; index--) {
        pixels[index] ^= RGB_BITS;
    }
    return { ...image, pixels };
}

/**
 * Finds the `paper` and the `ink` of `image`, which all filters share. Light ink is analyzed as its negative, so both
 * describe `darkInkImage`.
 */
export function analyzeImage(image, { threshold, isScreenMode }) {
    const imageCells = summarizeCells(image);
    const isLightInk = hasLightInk(image, imageCells);
    const darkInkImage = isLightInk ? invertImage(image) : image;
    const cells = isLightInk ? summarizeCells(darkInkImage) : imageCells;
    const paper = estimatePaper(darkInkImage, cells, { hasGlare: isScreenMode || isLightInk });
    const ink = findInk(darkInkImage, cells, paper, { threshold, isScreenMode, isLightInk });
    return { image, darkInkImage, isLightInk, paper, ink };
}
