/**
 * Fills `target` with `source` at half the size, through the separable binomial filter [1 3 3 1] / 8. A plain 2x2 mean
 * is cheaper, but it turns thin lines, such as the gaps between planks, into beads that slide along them.
 */
export function halveImage(source, { width, height, pixels }) {
    const getRow = (row) => source.pixels.subarray(Math.min(Math.max(row, 0), source.height - 1) * source.width);
    const lastColumn = source.width - 1;
    for (let row = 0; row < height; row++) {
        const first = getRow(2 * row - 1);
        const second = getRow(2 * row);
        const third = getRow(2 * row + 1);
        const fourth = getRow(2 * row + 2);
        // Two filtered columns form the right half of one output pixel and the left half of the next.
        let leftHalf = 4 * (first[0] + 3 * (second[0] + third[0]) + fourth[0]);
        for (let x = 1, index = row * width; x <= lastColumn; x += 2, index++) {
            const nextX = x < lastColumn ? x + 1 : x;
            const column = first[x] + 3 * (second[x] + third[x]) + fourth[x];
            const nextColumn = first[nextX] + 3 * (second[nextX] + third[nextX]) + fourth[nextX];
            pixels[index] = (leftHalf + 3 * column + nextColumn + 32) >> 6;
            leftHalf = column + 3 * nextColumn;
        }
    }
}
