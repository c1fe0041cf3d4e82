import { MIN_VISIBLE_ALPHA } from '../bitmap.js';

/** Sums the visible pixels of each cell: their count and their coordinates. Cell (i, j) is centered on node (i, j). */
function accumulateCells({ width, height, data }, { columnCount, rowCount, cellSize }) {
    const [counts, xSums, ySums] = [0, 1, 2].map(() => new Int32Array(columnCount * rowCount));
    const columnsByX = Int32Array.from({ length: width }, (_, x) => Math.round(x / cellSize));
    for (let y = 0; y < height; y++) {
        const firstCell = Math.round(y / cellSize) * columnCount;
        const row = data.subarray(y * width, (y + 1) * width);
        for (let x = 0; x < width; x++) {
            if (row[x] >= MIN_VISIBLE_ALPHA) {
                const cell = firstCell + columnsByX[x];
                counts[cell]++;
                xSums[cell] += x;
                ySums[cell] += y;
            }
        }
    }
    return { counts, xSums, ySums };
}

function lowerDistancesAround({ columnCount, rowCount, cellSize, distances }, disc, maxDistance) {
    const reach = maxDistance + disc.radius;
    const lastRow = Math.min(rowCount - 1, Math.floor((disc.y + reach) / cellSize));
    for (let row = Math.max(0, Math.ceil((disc.y - reach) / cellSize)); row <= lastRow; row++) {
        const dySquared = (row * cellSize - disc.y) ** 2;
        const halfChord = Math.sqrt(reach * reach - dySquared);
        const firstColumn = Math.max(0, Math.ceil((disc.x - halfChord) / cellSize));
        const lastNode = row * columnCount + Math.min(columnCount - 1, Math.floor((disc.x + halfChord) / cellSize));
        let dx = firstColumn * cellSize - disc.x;
        for (let node = row * columnCount + firstColumn; node <= lastNode; node++, dx += cellSize) {
            const centerDistance = distances[node] + disc.radius;
            if (dx * dx + dySquared < centerDistance * centerDistance) {
                distances[node] = Math.sqrt(dx * dx + dySquared) - disc.radius;
            }
        }
    }
}

/**
 * Returns the distance in pixels from every `cellSize`-th pixel to the drawing, capped at `maxDistance`.
 * The ink of each cell on the drawing's boundary is approximated by a disc at its centroid.
 */
export function computeDistanceGrid(alphaPlane, { cellSize, maxDistance }) {
    const columnCount = Math.ceil(alphaPlane.width / cellSize) + 1;
    const rowCount = Math.ceil(alphaPlane.height / cellSize) + 1;
    const grid = {
        columnCount,
        rowCount,
        cellSize,
        distances: new Float32Array(columnCount * rowCount).fill(maxDistance),
    };
    const { counts, xSums, ySums } = accumulateCells(alphaPlane, grid);
    for (let cell = 0; cell < counts.length; cell++) {
        const count = counts[cell];
        if (count === 0) {
            continue;
        }
        const isInterior =
            counts[cell - 1] && counts[cell + 1] && counts[cell - columnCount] && counts[cell + columnCount];
        if (isInterior) {
            grid.distances[cell] = 0;
        } else {
            lowerDistancesAround(
                grid,
                { x: xSums[cell] / count, y: ySums[cell] / count, radius: count / cellSize / 2 },
                maxDistance,
            );
        }
    }
    return grid;
}
