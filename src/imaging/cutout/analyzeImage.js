import { summarizeCells } from './grid/summarizeCells.js';
import { findInk } from './ink/findInk.js';
import { estimatePaper } from './paper/estimatePaper.js';
import { hasLightInk } from './paper/hasLightInk.js';
import { RGB_BITS } from './pixels.js';

const invertImage = (image) => ({ ...image, pixels: image.pixels.map((pixel) => pixel ^ RGB_BITS) });

/**
 * Finds the `paper` and the `ink` of `image`, which all filters share. Light ink is analyzed as its negative, so both
 * describe `darkInkImage`.
 */
export function analyzeImage(image, { threshold, isScreenMode }) {
    const imageCells = summarizeCells(image);
    const isLightInk = hasLightInk(imageCells);
    const darkInkImage = isLightInk ? invertImage(image) : image;
    const cells = isLightInk ? summarizeCells(darkInkImage) : imageCells;
    const paper = estimatePaper(cells, { hasGlare: isScreenMode || isLightInk });
    const ink = findInk(darkInkImage, cells, paper, { threshold, isScreenMode, isLightInk });
    return { image, darkInkImage, isLightInk, paper, ink };
}
