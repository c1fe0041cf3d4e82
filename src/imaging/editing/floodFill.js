/**
 * Scanline flood fill over the pixels of `plane` whose value lies in [minValue, maxValue] and that connect to `start`.
 * Calls `visitSpan(y, left, right)` once per run of pixels, with `right` exclusive.
 */
export function floodFill({ width, height, data }, { start, minValue, maxValue, isDiagonal = false }, visitSpan) {
    // Holds a filled span's exclusive end at each of its pixels, so that a later scan jumps over the span.
    const spanEnds = new Uint16Array(data.length);
    const reach = Number(isDiagonal);
    const pendingRanges = [{ y: start.y, left: start.x, right: start.x + 1 }];

    function fillSpan(x, y) {
        const rowStart = y * width;
        const rowEnd = rowStart + width;
        let first = rowStart + x;
        let end = first + 1;
        while (first > rowStart && data[first - 1] >= minValue && data[first - 1] <= maxValue) {
            first--;
        }
        while (end < rowEnd && data[end] >= minValue && data[end] <= maxValue) {
            end++;
        }
        spanEnds.fill(end - rowStart, first, end);
        visitSpan(y, first - rowStart, end - rowStart);
        const range = { left: Math.max(0, first - rowStart - reach), right: Math.min(width, end - rowStart + reach) };
        pendingRanges.push({ y: y - 1, ...range }, { y: y + 1, ...range });
    }

    while (pendingRanges.length > 0) {
        const { y, left, right } = pendingRanges.pop();
        if (y < 0 || y >= height) {
            continue;
        }
        for (let x = left; x < right; x = spanEnds[y * width + x] || x + 1) {
            const index = y * width + x;
            if (spanEnds[index] === 0 && data[index] >= minValue && data[index] <= maxValue) {
                fillSpan(x, y);
            }
        }
    }
}
