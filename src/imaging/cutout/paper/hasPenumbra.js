import { getCellCenterIndex } from '../grid/cellGeometry.js';
import { scaleLength } from '../pixels.js';

// The lens alone spreads the middle half of a step over fewer pixels than this. The fraction is of the long side.
const MIN_PENUMBRA_FRACTION = 0.003;
const MIN_PENUMBRA_PX = 2;

// Counts the pixels between the two levels. A dark grain or stroke on the way restarts the count.
function measureRiseDistance({ width, pixels }, first, last, lowLevel, highLevel) {
    const stride = Math.sign(last - first) * (Math.abs(last - first) < width ? 1 : width);
    let distance = 0;
    for (let index = first; index !== last; index += stride) {
        const level = (pixels[index] >> 8) & 255;
        if (level >= highLevel) {
            break;
        }
        distance = level > lowLevel ? distance + 1 : 0;
    }
    return distance;
}

/** Tells whether the step between two cells of one row or column is as gradual as a shadow's, by its 25-75% rise. */
export function hasPenumbra({ image, grid, planes }, firstIndex, secondIndex) {
    const green = planes[1];
    const darkIndex = green[firstIndex] < green[secondIndex] ? firstIndex : secondIndex;
    const lightIndex = darkIndex === firstIndex ? secondIndex : firstIndex;
    const quarterStep = (green[lightIndex] - green[darkIndex]) / 4;
    const first = getCellCenterIndex(grid, darkIndex, image);
    const last = getCellCenterIndex(grid, lightIndex, image);
    const distance = measureRiseDistance(
        image,
        first,
        last,
        green[darkIndex] + quarterStep,
        green[lightIndex] - quarterStep,
    );
    return distance >= Math.max(MIN_PENUMBRA_PX, scaleLength(image, MIN_PENUMBRA_FRACTION));
}
