import { scaleLength } from '../pixels.js';
import { computeQuantile, listSampleIndices } from '../statistics.js';

// Fractions are of the long side.
const RIDGE_RADIUS_FRACTION = 0.004;
const MIN_RIDGE_RADIUS_PX = 2;
const STEP_FRACTION = 0.012;
const MIN_STEP_PX = 5;
const MIN_RIDGE_DEPTH = 4;
// Low enough to fall between the lines of a fine grid.
const NOISE_QUANTILE = 0.3;
const RIDGE_DEPTH_PER_NOISE = 2;

// Rules are mostly blue or green, so they are darkest in the red channel.
const getLevel = (pixel) => 2 * (pixel & 255) + ((pixel >> 8) & 255);

// The difference that noise makes between two pixels `offset` apart, in the unit of a depth.
function measureNoiseDepth(pixels, offset) {
    const differences = Uint8ClampedArray.from(listSampleIndices(pixels.length - offset), (index) => {
        const level = getLevel(pixels[index]);
        return (Math.abs(level - getLevel(pixels[index + offset])) << 8) / (level + 1);
    });
    return computeQuantile(differences, NOISE_QUANTILE);
}

/**
 * Presents `image` in coordinates (u, v), where u runs along the searched axis and v across it, so that one tracer
 * serves both axes. `measureDepth(u, v)` tells how much darker a pixel is than the darker of its two sides, in 1/256.
 * Below `minDepth` that is noise.
 */
export function createRidgeView(image, isVertical, isHidden) {
    const { width, height, pixels } = image;
    const [uCount, vCount] = isVertical ? [height, width] : [width, height];
    const [uStride, vStride] = isVertical ? [width, 1] : [1, width];
    const radius = Math.max(MIN_RIDGE_RADIUS_PX, scaleLength(image, RIDGE_RADIUS_FRACTION));
    const reach = radius * vStride;
    // In a narrower image, some pixels have no side at all.
    const vLimit = vCount >= 2 * radius ? vCount : 0;
    return {
        uCount,
        vCount,
        step: Math.max(MIN_STEP_PX, scaleLength(image, STEP_FRACTION)),
        minDepth: Math.max(MIN_RIDGE_DEPTH, RIDGE_DEPTH_PER_NOISE * measureNoiseDepth(pixels, radius * uStride)),
        isVisible: (u, v) => v >= 0 && v < vCount && !(isVertical ? isHidden(v, u) : isHidden(u, v)),
        measureDepth(u, v) {
            if (v < 0 || v >= vLimit) {
                return 0;
            }
            const index = u * uStride + v * vStride;
            const before = getLevel(pixels[v >= radius ? index - reach : index + reach]);
            const after = getLevel(pixels[v + radius < vCount ? index + reach : index - reach]);
            const side = before < after ? before : after;
            return (((side - getLevel(pixels[index])) << 8) / (side + 1)) | 0;
        },
    };
}
