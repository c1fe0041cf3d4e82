/** Calls `visitLine(firstIndex, lastIndex, stride)` for every row and then for every column. */
export function forEachScanLine({ width, height }, visitLine) {
    for (let y = 0; y < height; y++) {
        visitLine(y * width, (y + 1) * width - 1, 1);
    }
    for (let x = 0; x < width; x++) {
        visitLine(x, (height - 1) * width + x, width);
    }
}
