import { getPixelView } from '../bitmap.js';
import { OPAQUE, packColor, RGB_BITS, scaleLength } from './pixels.js';

// A transparent patch that fits between the samples is no larger than a speck. The fraction is of the long side.
const ALPHA_SAMPLE_FRACTION = 0.005;

// Samples along diagonals, which meet every row and column.
function isOpaque(image) {
    const { width, height, pixels } = image;
    const interval = scaleLength(image, ALPHA_SAMPLE_FRACTION);
    let commonBits = OPAQUE;
    for (let y = 0; y < height; y++) {
        for (let index = y * width + (y % interval), end = (y + 1) * width; index < end; index += interval) {
            commonBits &= pixels[index];
        }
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
    return { width, height, pixels: isOpaque({ width, height, pixels }) ? pixels : pixels.map(compositeOverWhite) };
}
