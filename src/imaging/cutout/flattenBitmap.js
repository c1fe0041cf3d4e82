import { getPixelView } from '../bitmap.js';
import { OPAQUE, packColor, RGB_BITS } from './pixels.js';

// This loop reads every pixel, so it takes four per iteration.
function isOpaque(pixels) {
    const { length } = pixels;
    let commonBits = pixels.subarray(0, length % 4).reduce((bits, pixel) => bits & pixel, OPAQUE);
    for (let index = length % 4; index < length; index += 4) {
        commonBits &= pixels[index] & pixels[index + 1] & pixels[index + 2] & pixels[index + 3];
    }
    return commonBits === OPAQUE;
}

function compositeOverWhite(pixel) {
    const alpha = pixel >>> 24;
    if (alpha === 0 || alpha === 255) {
        return alpha === 0 ? OPAQUE | RGB_BITS : pixel;
    }
    const opacity = alpha / 255;
    const offset = 255 * (1 - opacity) + 0.5;
    const red = (pixel & 255) * opacity + offset;
    const green = ((pixel >> 8) & 255) * opacity + offset;
    const blue = ((pixel >> 16) & 255) * opacity + offset;
    return OPAQUE | packColor(red, green, blue);
}

/** Returns `bitmap` composited over white, as a read-only image: it shares the memory of an opaque bitmap. */
export function flattenBitmap({ width, height, data }) {
    const pixels = getPixelView({ data: data.byteOffset % 4 === 0 ? data : new Uint8Array(data) });
    return { width, height, pixels: isOpaque(pixels) ? pixels : pixels.map(compositeOverWhite) };
}
