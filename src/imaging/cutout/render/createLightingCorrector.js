import { createPaperSampler } from '../paper/createPaperSampler.js';
import { RGB_BITS } from '../pixels.js';

// Deepening raises the typical ink toward this contrast, by a gamma of at most MAX_GAMMA.
const DEEP_CONTRAST = 200;
const MAX_GAMMA = 4;
// 255 / level, in 1/256.
const RECIPROCALS = Int32Array.from({ length: 256 }, (_, level) => Math.ceil((255 << 8) / Math.max(1, level)));

/**
 * Returns `correctColor(index)`: the RGB that a pixel would have on white paper under even white light, or on black
 * for light ink. Flat-field correction. `shouldDeepenInk` keeps faint ink visible against that background.
 */
export function createLightingCorrector(
    { darkInkImage: { width, pixels }, paper, ink, isLightInk },
    { shouldDeepenInk },
) {
    const samplePaper = createPaperSampler(paper);
    const gamma = shouldDeepenInk ? Math.max(1, Math.min(MAX_GAMMA, DEEP_CONTRAST / ink.inkContrast)) : 1;
    const tones = new Uint8ClampedArray(256).map((_, level) => 255 * (level / 255) ** gamma);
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
