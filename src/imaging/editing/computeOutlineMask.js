import { computeDistanceGrid } from './computeDistanceGrid.js';

// A wider border has gentler curves, so a coarser grid describes it equally well.
const CELLS_PER_RADIUS = 3;
const MAX_CELL_SIZE_PX = 6;

/** Interpolates the four corner distances of one cell, and turns them into an edge that is one pixel wide. */
function drawEdgeCell({ width, height, data }, { columnCount, cellSize, distances }, { column, row, radius }) {
    const node = row * columnCount + column;
    const [left, top] = [column * cellSize, row * cellSize];
    const pixelCount = Math.min(cellSize, width - left);
    for (let y = top; y < Math.min(height, top + cellSize); y++) {
        const weight = (y - top) / cellSize;
        const leftDistance = distances[node] * (1 - weight) + distances[node + columnCount] * weight;
        const rightDistance = distances[node + 1] * (1 - weight) + distances[node + columnCount + 1] * weight;
        const slope = (rightDistance - leftDistance) / cellSize;
        for (let dx = 0; dx < pixelCount; dx++) {
            data[y * width + left + dx] = (radius + 0.5 - leftDistance - slope * dx) * 255;
        }
    }
}

/** Returns the anti-aliased coverage of the drawing dilated by `radius` pixels: a sticker's shape. */
export function computeOutlineMask(alphaPlane, radius) {
    const { width, height } = alphaPlane;
    const cellSize = Math.min(MAX_CELL_SIZE_PX, Math.ceil(radius / CELLS_PER_RADIUS));
    const grid = computeDistanceGrid(alphaPlane, { cellSize, maxDistance: radius + Math.SQRT2 * cellSize });
    const { columnCount, rowCount, distances } = grid;
    const mask = { width, height, data: new Uint8ClampedArray(width * height) };

    function fillCells(row, firstColumn, endColumn) {
        for (let y = row * cellSize; y < Math.min(height, (row + 1) * cellSize); y++) {
            mask.data.fill(255, y * width + firstColumn * cellSize, y * width + Math.min(width, endColumn * cellSize));
        }
    }

    for (let row = 0; row < rowCount - 1; row++) {
        let runStart = 0;
        for (let column = 0, node = row * columnCount; column < columnCount - 1; column++, node++) {
            const topLeft = distances[node];
            const topRight = distances[node + 1];
            const bottomLeft = distances[node + columnCount];
            const bottomRight = distances[node + columnCount + 1];
            if (topLeft < radius && Math.max(topLeft, topRight, bottomLeft, bottomRight) <= radius - 0.5) {
                continue;
            }
            if (column > runStart) {
                fillCells(row, runStart, column);
            }
            runStart = column + 1;
            if (Math.min(topLeft, topRight, bottomLeft, bottomRight) < radius + 0.5) {
                drawEdgeCell(mask, grid, { column, row, radius });
            }
        }
        fillCells(row, runStart, columnCount - 1);
    }
    return mask.data;
}
