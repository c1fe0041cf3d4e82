// Binary morphology with a square element on run-length masks.
import { appendRun, invertMask, uniteRows } from './runMask.js';

function dilateRow(row, radius, width) {
    const dilated = [];
    for (let position = 0; position < row.length; position += 2) {
        const start = row[position] - radius;
        const end = row[position + 1] + radius;
        appendRun(dilated, start > 0 ? start : 0, end < width ? end : width);
    }
    return dilated;
}

export function dilateMask({ width, height, rows }, radius) {
    const windowSize = 2 * radius + 1;
    // Each entry is the union of `span` consecutive rows. Doubling the span takes log2(windowSize) passes.
    const windows = Array(radius)
        .fill([])
        .concat(rows.map((row) => dilateRow(row, radius, width)));
    for (let span = 1; span < windowSize; span *= 2) {
        const shift = Math.min(span, windowSize - span);
        for (let y = 0; y + shift < windows.length; y++) {
            windows[y] = uniteRows(windows[y], windows[y + shift]);
        }
    }
    return { width, height, rows: windows.slice(0, height) };
}

/** Pixels beyond the frame count as set, so a shape that the frame cuts keeps its cut edge. */
export const erodeMask = (mask, radius) => invertMask(dilateMask(invertMask(mask), radius));
