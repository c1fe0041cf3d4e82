import { forEachRun, subtractMask } from '../mask/runMask.js';
import { RGB_BITS } from '../pixels.js';

const MAX_CLIMB_PX = 5;
// A step that raises the contrast by less has reached the core of the stroke.
const MIN_RISE_PERCENT = 20;

// Hill climbing on the contrast, to the strongest 4-neighbor at each step.
function findStrokeCore(contrast, width, startIndex) {
    const lastRowStart = contrast.length - width;
    let index = startIndex;
    for (let stepCount = 0; stepCount < MAX_CLIMB_PX; stepCount++) {
        const x = index % width;
        const west = x > 0 ? index - 1 : index;
        const east = x < width - 1 ? index + 1 : index;
        const north = index >= width ? index - width : index;
        const south = index < lastRowStart ? index + width : index;
        const horizontal = contrast[west] > contrast[east] ? west : east;
        const vertical = contrast[north] > contrast[south] ? north : south;
        const neighbor = contrast[horizontal] > contrast[vertical] ? horizontal : vertical;
        const rise = contrast[neighbor] - contrast[index];
        if (100 * rise <= MIN_RISE_PERCENT * contrast[index]) {
            return rise > 0 ? neighbor : index;
        }
        index = neighbor;
    }
    return index;
}

/**
 * Draws the ink outside `interior` into `output`, with its coverage as alpha and `getColor(index)` as color. A partly
 * covered pixel is mixed with paper, so it takes the color from further inside its stroke, which prevents a halo.
 */
export function drawEdges(output, { mask, contrast, coverage }, interior, getColor) {
    const { width } = mask;
    forEachRun(subtractMask(mask, interior), (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            const alpha = coverage[index];
            const inkIndex = alpha < 255 ? findStrokeCore(contrast, width, index) : index;
            output[index] = (getColor(inkIndex) & RGB_BITS) | (alpha << 24);
        }
    });
}
