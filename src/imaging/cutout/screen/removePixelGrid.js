import { computeMedian, listSampleIndices } from '../statistics.js';
import { blurImage } from './blurImage.js';

const MAX_BLUR_COUNT = 4;
const MAX_RIPPLE_LEVELS = 20;
const PROBE_COUNT = 101;
const PROBE_LENGTH_PX = 4;

// The typical range of the green channel along a short diagonal, which crosses both directions of a grid.
function measureRipple({ width, pixels }) {
    const ranges = listSampleIndices(pixels.length, PROBE_COUNT).map((origin) => {
        const getLevel = (_, step) => (pixels[(origin + step * (width + 1)) % pixels.length] >> 8) & 255;
        const levels = Array.from({ length: PROBE_LENGTH_PX }, getLevel);
        return Math.max(...levels) - Math.min(...levels);
    });
    return computeMedian(ranges);
}

/** Blurs a photograph of a display once, and again while its pixel grid still shows, as it does in a close-up. */
export function removePixelGrid(image) {
    let blurred = blurImage(image);
    for (let blurCount = 1; blurCount < MAX_BLUR_COUNT && measureRipple(blurred) > MAX_RIPPLE_LEVELS; blurCount++) {
        blurred = blurImage(blurred);
    }
    return blurred;
}
