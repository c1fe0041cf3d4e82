// Lowers each interior cell to the level at which it drains through the two neighbors that the scan has just visited.
// Returns the largest drop.
function drainScan(levels, plane, { width, height }, direction) {
    const rowStep = direction * width;
    let maxDrop = 0;
    for (let row = 1; row < height - 1; row++) {
        const first = direction > 0 ? row * width + 1 : (height - row) * width - 2;
        const end = first + direction * Math.max(0, width - 2);
        let previous = levels[first - direction];
        for (let index = first; index !== end; index += direction) {
            let level = levels[index];
            const floor = plane[index];
            if (level > floor) {
                const vertical = levels[index - rowStep];
                const outlet = vertical < previous ? vertical : previous;
                if (outlet < level) {
                    const drop = level - (outlet > floor ? outlet : floor);
                    level -= drop;
                    levels[index] = level;
                    maxDrop = drop > maxDrop ? drop : maxDrop;
                }
            }
            previous = level;
        }
    }
    return maxDrop;
}

/**
 * Raises every dark basin of `plane` to the level at which it drains to the border. Grayscale reconstruction by
 * erosion, in alternating raster scans, until one lowers no cell by more than `tolerance`.
 */
export function fillBasins(plane, grid, tolerance = 0) {
    const levels = plane.slice();
    for (let y = 1; y < grid.height - 1; y++) {
        levels.fill(255, y * grid.width + 1, (y + 1) * grid.width - 1);
    }
    drainScan(levels, plane, grid, 1);
    let direction = -1;
    while (drainScan(levels, plane, grid, direction) > tolerance) {
        direction = -direction;
    }
    return levels;
}
