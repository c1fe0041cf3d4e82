// A pyramid is an array of images { width, height, scale, pixels }. Level 0 is the frame, each further level is half
// as large, and `scale` is the size of a level's pixel in frame pixels.
import { halveImage } from './halveImage.js';

const LEVEL_COUNT = 4;

export function createPyramid({ width, height }) {
    return Array.from({ length: LEVEL_COUNT }, (_, level) => ({
        width: width >> level,
        height: height >> level,
        scale: 1 << level,
        pixels: new Uint8Array((width >> level) * (height >> level)),
    }));
}

export function fillPyramid(pyramid, luminance) {
    pyramid[0].pixels.set(luminance);
    for (let level = 1; level < LEVEL_COUNT; level++) {
        halveImage(pyramid[level - 1], pyramid[level]);
    }
    return pyramid;
}

export function copyPyramid(source, target = createPyramid(source[0])) {
    source.forEach(({ pixels }, level) => target[level].pixels.set(pixels));
    return target;
}

/** Returns the level whose pixel size is nearest to `footprintPixels` frame pixels. */
export function chooseLevel(footprintPixels) {
    return Math.min(Math.max(Math.round(Math.log2(footprintPixels)), 0), LEVEL_COUNT - 1);
}

/** Returns the bilinear sample of `image` at the frame pixel (frameX, frameY), or NaN outside the image. */
export function sampleImage({ width, height, scale, pixels }, frameX, frameY) {
    const x = frameX / scale - 0.5;
    const y = frameY / scale - 0.5;
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) {
        return NaN;
    }
    const column = x | 0;
    const row = y | 0;
    const index = row * width + column;
    const top = pixels[index] + (pixels[index + 1] - pixels[index]) * (x - column);
    const bottom = pixels[index + width] + (pixels[index + width + 1] - pixels[index + width]) * (x - column);
    return top + (bottom - top) * (y - row);
}
