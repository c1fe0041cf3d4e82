// The frame is divided into about 45 square cells, and each contributes at most one landmark to the pose.
const TARGET_CELL_COUNT = 45;

export function createGrid({ width, height }) {
    const cellSize = Math.sqrt((width * height) / TARGET_CELL_COUNT);
    const columnCount = Math.round(width / cellSize);
    const rowCount = Math.round(height / cellSize);
    const cellWidth = width / columnCount;
    const cellHeight = height / rowCount;
    return {
        cellCount: columnCount * rowCount,
        getCellIndex: ({ x, y }) => ((y / cellHeight) | 0) * columnCount + ((x / cellWidth) | 0),
        getCellCenter: (index) => ({
            x: ((index % columnCount) + 0.5) * cellWidth,
            y: (Math.floor(index / columnCount) + 0.5) * cellHeight,
        }),
    };
}
