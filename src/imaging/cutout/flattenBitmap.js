import { OPAQUE, packColor } from './pixels.js';

function isOpaque(pixels) {
    let commonBits = OPAQUE;
    for (let index = pixels.length - 1; index >= 0; index--) {
        commonBits &= pixels[index];
    }
    return commonBits === OPAQUE;
}

function compositeOverWhite(pixel) {
    const opacity = (pixel >>> 24) / 255;
    const offset = 255 * (1 - opacity) + 0.5;
    const red = (pixel & 255) * opacity + offset;
    const green = ((pixel >> 8) & 255) * opacity + offset;
    const blue = ((pixel >> 16) & 255) * opacity + offset;
    return OPAQUE | packColor(red, green, blue);
}

/** Returns `bitmap` composited over white, as an image. It shares the memory of an opaque bitmap: do not write to it. */
export function flattenBitmap({ width, height, data }) {
    const alignedData = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
    const pixels = new Int32Array(alignedData.buffer, alignedData.byteOffset, width * height);
    return { width, height, pixels: isOpaque(pixels) ? pixels : pixels.map(compositeOverWhite) };
}
