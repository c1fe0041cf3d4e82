import { createBitmap, getPixelView } from './bitmap.js';

/** Returns a copy whose color is multiplied by its alpha, so that filtering it bleeds no color from transparent pixels. */
export function premultiplyAlpha(bitmap) {
    const result = createBitmap(bitmap);
    const [input, output] = [bitmap.data, result.data];
    const [inputPixels, outputPixels] = [getPixelView(bitmap), getPixelView(result)];
    for (let offset = 3, end = input.length; offset < end; offset += 4) {
        const alpha = input[offset];
        if (alpha === 0) {
            continue;
        }
        outputPixels[offset >> 2] = inputPixels[offset >> 2];
        if (alpha < 255) {
            const coverage = alpha / 255;
            output[offset - 3] = input[offset - 3] * coverage + 0.5;
            output[offset - 2] = input[offset - 2] * coverage + 0.5;
            output[offset - 1] = input[offset - 1] * coverage + 0.5;
        }
    }
    return result;
}
