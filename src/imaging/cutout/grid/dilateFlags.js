/** Flags the 3x3 neighborhood of every flagged cell. It works on runs of cells, so its time depends on their count. */
export function dilateFlags(flags, { width, height }) {
    const dilated = new Uint8Array(flags.length);
    for (let start = flags.indexOf(1), end; start >= 0; start = flags.indexOf(1, end)) {
        const y = Math.floor(start / width);
        const rowEnd = (y + 1) * width;
        const runEnd = flags.indexOf(0, start);
        end = runEnd >= 0 && runEnd < rowEnd ? runEnd : rowEnd;
        const left = Math.max(0, start - y * width - 1);
        const right = Math.min(width, end - y * width + 1);
        for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
            dilated.fill(1, row * width + left, row * width + right);
        }
    }
    return dilated;
}
