import { forEachRun, subtractMask } from '../mask/runMask.js';
import { RGB_BITS } from '../pixels.js';

const MAX_CLIMB_PX = 5;
// A step that raises the contrast by less has reached the core of the stroke.
const MIN_RISE_PERCENT = 20;

// One step of hill climbing: the pixel itself or its 4-neighbor with the highest contrast.
function findStrongestNeighbor(contrast, width, index) {
    const x = index % width;
    const west = x > 0 ? index - 1 : index;
    const east = x < width - 1 ? index + 1 : index;
    const north = index >= width ? index - width : index;
    const south = index + width < contrast.length ? index + width : index;
    const horizontal = contrast[west] > contrast[east] ? west : east;
    const vertical = contrast[north] > contrast[south] ? north : south;
    const neighbor = contrast[horizontal] > contrast[vertical] ? horizontal : vertical;
    return contrast[neighbor] > contrast[index] ? neighbor : index;
}

function findStrokeCore(contrast, width, startIndex) {
    let index = startIndex;
    for (let stepCount = 0, isRising = true; isRising && stepCount < MAX_CLIMB_PX; stepCount++) {
        const nextIndex = findStrongestNeighbor(contrast, width, index);
        isRising = 100 * contrast[nextIndex] > (100 + MIN_RISE_PERCENT) * contrast[index];
        index = nextIndex;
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
