import { createPaperSampler } from '../paper/createPaperSampler.js';
import { RGB_BITS } from '../pixels.js';

// 255 / level, in 1/256.
const RECIPROCALS = Int32Array.from({ length: 256 }, (_, level) => Math.ceil((255 << 8) / Math.max(1, level)));

/**
 * Returns `correctColor(index)`: the RGB that a pixel would have on white paper under even white light, or on black
 * for light ink. Flat-field correction. A `gain` above 1 deepens the ink.
 */
export function createLightingCorrector({ darkInkImage: { width, pixels }, paper, isLightInk }, gain = 1) {
    const samplePaper = createPaperSampler(paper);
    const tones = new Uint8ClampedArray(256).map((_, level) => 255 * (level / 255) ** gain);
    const correctLevel = (level, paperLevel) =>
        level < paperLevel ? tones[(level * RECIPROCALS[paperLevel]) >> 8] : 255;
    return (index) => {
        const x = index % width;
        const paperColor = samplePaper(x, (index - x) / width);
        const pixel = pixels[index];
        const color =
            correctLevel(pixel & 255, paperColor & 255) |
            (correctLevel((pixel >> 8) & 255, (paperColor >> 8) & 255) << 8) |
            (correctLevel((pixel >> 16) & 255, paperColor >> 16) << 16);
        return isLightInk ? color ^ RGB_BITS : color;
    };
}
