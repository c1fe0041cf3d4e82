import { getCellBounds } from '../grid/cellGeometry.js';
import { fillRegion } from '../grid/findRegions.js';
import { scaleLength } from '../pixels.js';

// Far enough from any pixel of a rule to be off it.
const CROSSING_REACH_FRACTION = 0.003;

function listRulePixels(contrast, { image, grid, cellIndices }, sampleLimit, floors) {
    const indices = [];
    for (const cellIndex of cellIndices) {
        const { left, top, right, bottom } = getCellBounds(grid, cellIndex, image);
        const floor = floors[cellIndex];
        for (let y = top; y < bottom; y++) {
            for (let index = y * image.width + left, end = index + right - left; index < end; index++) {
                if (contrast[index] > floor && contrast[index] < sampleLimit(index)) {
                    indices.push(index);
                }
            }
        }
    }
    return indices;
}

// The highest contrast that a pair of opposite neighbors has in common.
function measureCrossing(contrast, index, offsets) {
    let crossingContrast = 0;
    for (let direction = 0; direction < offsets.length; direction++) {
        const before = contrast[index - offsets[direction]];
        if (before > crossingContrast && contrast[index + offsets[direction]] > crossingContrast) {
            crossingContrast = Math.min(before, contrast[index + offsets[direction]]);
        }
    }
    return crossingContrast;
}

/**
 * Clears the pixels of `contrast` below the rules' `sampleLimit`. A pixel with ink on two opposite sides stays,
 * so that a pale stroke or area is not cut where it crosses a rule.
 */
export function eraseRules(contrast, inkArea, sampleLimit, floors) {
    const { width } = inkArea.image;
    const reach = scaleLength(inkArea.image, CROSSING_REACH_FRACTION);
    const offsets = [reach + 1, (reach + 1) * width, reach * (width + 1), reach * (width - 1)];
    const ruleIndices = listRulePixels(contrast, inkArea, sampleLimit, floors);
    const originalContrasts = ruleIndices.map((index) => contrast[index]);
    fillRegion(contrast, ruleIndices, 0);
    const crossingContrasts = ruleIndices.map((index) => measureCrossing(contrast, index, offsets));
    ruleIndices.forEach((index, position) => {
        contrast[index] = Math.min(crossingContrasts[position], originalContrasts[position]);
    });
}
