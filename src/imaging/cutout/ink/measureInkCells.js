import { getCellBounds, listFlaggedCells } from '../grid/cellGeometry.js';
import { createCellMeter } from './measureContrast.js';

function flagCellsAboveFloor(cellContrast, { floors, noiseContrast }) {
    const flags = new Uint8Array(floors.length);
    for (let index = floors.length - 1; index >= 0; index--) {
        if (cellContrast[index] > floors[index] && cellContrast[index] > noiseContrast) {
            flags[index] = 1;
        }
    }
    return flags;
}

/**
 * Measures the contrast of every pixel in the cells that hold ink. Region growing: it starts from the cells with a
 * sample above their floor and the noise, and follows ink, but not rules, across cell borders. Returns the `contrast`,
 * which is 0 elsewhere, and the measured `cellIndices` in raster order.
 */
export function measureInkCells(image, paper, { cellContrast, thresholds, rules }) {
    const { width, height } = image;
    const { grid } = paper;
    const contrast = new Uint8ClampedArray(width * height);
    const measureCell = createCellMeter(contrast, image, paper);
    const isQueued = flagCellsAboveFloor(cellContrast, thresholds);
    const queue = listFlaggedCells(isQueued);

    function followInk(neighborIndex, firstIndex, lastIndex, stride) {
        const floor = thresholds.floors[neighborIndex];
        for (let index = firstIndex; index <= lastIndex && !isQueued[neighborIndex]; index += stride) {
            if (contrast[index] > floor && (!rules || contrast[index] >= rules.sampleLimit(index))) {
                isQueued[neighborIndex] = 1;
                queue.push(neighborIndex);
            }
        }
    }

    while (queue.length > 0) {
        const cellIndex = queue.pop();
        const bounds = getCellBounds(grid, cellIndex, image);
        const { left, top, right, bottom } = bounds;
        const topOrigin = top * width;
        const bottomOrigin = (bottom - 1) * width;
        measureCell(cellIndex, bounds);
        if (left > 0) {
            followInk(cellIndex - 1, topOrigin + left, bottomOrigin + left, width);
        }
        if (right < width) {
            followInk(cellIndex + 1, topOrigin + right - 1, bottomOrigin + right - 1, width);
        }
        if (top > 0) {
            followInk(cellIndex - grid.width, topOrigin + left, topOrigin + right - 1, 1);
        }
        if (bottom < height) {
            followInk(cellIndex + grid.width, bottomOrigin + left, bottomOrigin + right - 1, 1);
        }
    }
    return { contrast, cellIndices: listFlaggedCells(isQueued) };
}
