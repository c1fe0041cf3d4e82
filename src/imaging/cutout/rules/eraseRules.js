import { getCellBounds } from '../grid/cellGeometry.js';
import { fillRegion } from '../grid/findRegions.js';
import { scaleLength } from '../pixels.js';

// Far enough from any pixel of a rule to be off it.
const CROSSING_REACH_FRACTION = 0.003;

function listRulePixels(contrast, { image, grid, cellIndices }, limits, floors) {
    const indices = [];
    for (const cellIndex of cellIndices) {
        const { left, top, right, bottom } = getCellBounds(grid, cellIndex, image);
        const floor = floors[cellIndex];
        for (let y = top; y < bottom; y++) {
            for (let index = y * image.width + left, end = index + right - left; index < end; index++) {
                if (contrast[index] > floor && contrast[index] < limits[index]) {
                    indices.push(index);
                }
            }
        }
    }
    return indices;
}

/**
 * Returns `contrast` without the pixels that the rules' `limits` explain. A pixel with ink on two opposite sides stays,
 * so that a pale stroke or area is not cut where it crosses a rule.
 */
export function eraseRules(contrast, inkArea, limits, floors) {
    const { width } = inkArea.image;
    const reach = scaleLength(inkArea.image, CROSSING_REACH_FRACTION);
    const offsets = [reach + 1, (reach + 1) * width, reach * (width + 1), reach * (width - 1)];
    const ruleIndices = listRulePixels(contrast, inkArea, limits, floors);
    const erased = contrast.slice();
    fillRegion(erased, ruleIndices, 0);
    const restored = erased.slice();
    for (const index of ruleIndices) {
        let crossingContrast = 0;
        for (let direction = 0; direction < offsets.length; direction++) {
            const before = erased[index - offsets[direction]];
            if (before > crossingContrast && erased[index + offsets[direction]] > crossingContrast) {
                crossingContrast = Math.min(before, erased[index + offsets[direction]]);
            }
        }
        restored[index] = Math.min(crossingContrast, contrast[index]);
    }
    return restored;
}
