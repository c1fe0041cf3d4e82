import { mixColors } from '../pixels.js';

// Up to this slope, in levels across two cells, the step between cells does not show without interpolation.
const MAX_INVISIBLE_SLOPE = 3;

// The position of each pixel center among the cell centers, in 1/256 of a cell.
function listPositions(cellCount, cellSize) {
    const getPosition = (_, pixel) => 256 * Math.max(0, Math.min(cellCount - 1, (pixel + 0.5) / cellSize - 0.5));
    return new Int32Array(cellCount * cellSize).map(getPosition);
}

/** Returns `samplePaper(x, y)`, the paper's color at a pixel by bilinear interpolation. Fastest along a row. */
export function createPaperSampler({ grid: { width, height, cellSize }, colors, slopes }) {
    const columnPositions = listPositions(width, cellSize);
    const rowPositions = listPositions(height, cellSize);
    const sampleColumn = (column, y) => {
        const index = (rowPositions[y] >> 8) * width + column;
        const weight = rowPositions[y] & 255;
        return weight === 0 ? colors[index] : mixColors(colors[index], colors[index + width], weight);
    };
    let cachedKey = -1;
    let leftColor = 0;
    let rightColor = 0;
    return (x, y) => {
        const position = columnPositions[x];
        const cellIndex = ((rowPositions[y] + 128) >> 8) * width + ((position + 128) >> 8);
        if (slopes[cellIndex] <= MAX_INVISIBLE_SLOPE) {
            return colors[cellIndex];
        }
        const column = position >> 8;
        if (y * width + column !== cachedKey) {
            cachedKey = y * width + column;
            leftColor = sampleColumn(column, y);
            rightColor = column < width - 1 ? sampleColumn(column + 1, y) : leftColor;
        }
        return mixColors(leftColor, rightColor, position & 255);
    };
}
