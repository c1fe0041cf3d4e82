export const getCellIndex = ({ width, cellSize }, x, y) => ((y / cellSize) | 0) * width + ((x / cellSize) | 0);

export const getCellIndexOfPixel = (grid, index, { width }) =>
    getCellIndex(grid, index % width, Math.floor(index / width));

/** Returns the pixel bounds of a cell of `grid` within `image`. Right and bottom are exclusive. */
export function getCellBounds({ width, cellSize }, cellIndex, image) {
    const left = (cellIndex % width) * cellSize;
    const top = Math.floor(cellIndex / width) * cellSize;
    return { left, top, right: Math.min(image.width, left + cellSize), bottom: Math.min(image.height, top + cellSize) };
}

/** Tells whether all four neighbors of a cell are flagged. */
export const isSurrounded = (flags, index, { width }) =>
    (flags[index - 1] & flags[index + 1] & flags[index - width] & flags[index + width]) === 1;

/** Returns the indices of the cells whose flag equals `value`, in raster order. */
export function listFlaggedCells(flags, value = 1) {
    const indices = [];
    for (let index = flags.indexOf(value); index >= 0; index = flags.indexOf(value, index + 1)) {
        indices.push(index);
    }
    return indices;
}
