import { OPAQUE } from './pixels.js';

const RED_BLUE_BITS = 0xff00ff;
const GREEN_BITS = 0xff00;

// Running sum along one row or column. Red and blue share one sum, 16 bits each.
function blurLine(source, target, first, last, stride, radius, quotients) {
    const reach = radius * stride;
    let redBlueSum = 0;
    let greenSum = 0;
    for (let index = first - reach; index < first + reach; index += stride) {
        const pixel = source[Math.min(last, Math.max(first, index))];
        redBlueSum += pixel & RED_BLUE_BITS;
        greenSum += pixel & GREEN_BITS;
    }
    for (let index = first; index <= last; index += stride) {
        const added = source[index + reach < last ? index + reach : last];
        const removed = source[index - reach > first ? index - reach : first];
        redBlueSum += added & RED_BLUE_BITS;
        greenSum += added & GREEN_BITS;
        target[index] =
            OPAQUE |
            quotients[redBlueSum & 0xffff] |
            (quotients[greenSum >> 8] << 8) |
            (quotients[redBlueSum >> 16] << 16);
        redBlueSum -= removed & RED_BLUE_BITS;
        greenSum -= removed & GREEN_BITS;
    }
}

/** Separable box blur with replicated borders. */
export function blurImage({ width, height, pixels }, radius) {
    const windowSize = 2 * radius + 1;
    const quotients = Uint8Array.from({ length: 255 * windowSize + 1 }, (_, sum) => Math.round(sum / windowSize));
    const rowBlurred = new Int32Array(pixels.length);
    const blurred = new Int32Array(pixels.length);
    for (let y = 0; y < height; y++) {
        blurLine(pixels, rowBlurred, y * width, (y + 1) * width - 1, 1, radius, quotients);
    }
    for (let x = 0; x < width; x++) {
        blurLine(rowBlurred, blurred, x, (height - 1) * width + x, width, radius, quotients);
    }
    return { width, height, pixels: blurred };
}
