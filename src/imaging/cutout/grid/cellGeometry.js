export const getCellIndex = ({ width, cellSize }, x, y) => ((y / cellSize) | 0) * width + ((x / cellSize) | 0);

export const getCellIndexOfPixel = (grid, index, { width }) =>
    getCellIndex(grid, index % width, Math.floor(index / width));

/** Returns the pixel bounds of a cell of `grid` within `image`. Right and bottom are exclusive. */
export function getCellBounds({ width, cellSize }, cellIndex, image) {
    const left = (cellIndex % width) * cellSize;
    const top = Math.floor(cellIndex / width) * cellSize;
    return { left, top, right: Math.min(image.width, left + cellSize), bottom: Math.min(image.height, top + cellSize) };
}

export function getCellCenterIndex(grid, cellIndex, image) {
    const { left, top, right, bottom } = getCellBounds(grid, cellIndex, image);
    return ((top + bottom) >> 1) * image.width + ((left + right) >> 1);
}

/** Tells whether all four neighbors of a cell are flagged or beyond the grid. */
export function isSurrounded(flags, index, { width }) {
    const x = index % width;
    return (
        flags[index - width] !== 0 &&
        flags[index + width] !== 0 &&
        (x === 0 || flags[index - 1] !== 0) &&
        (x === width - 1 || flags[index + 1] !== 0)
    );
}

/** Returns the indices of the cells whose flag equals `value`, in raster order. */
export function listFlaggedCells(flags, value = 1) {
    const indices = [];
    for (let index = flags.indexOf(value); index >= 0; index = flags.indexOf(value, index + 1)) {
        indices.push(index);
    }
    return indices;
}
