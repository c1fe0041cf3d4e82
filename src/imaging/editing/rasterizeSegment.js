/**
 * Visits the pixels under a round brush that moves from `start` to `end`, as `visitPixel(index, coverage)` with
 * coverage in (0, 1]. Pixels whose value in `plane` is 0 are skipped, since no brush can change them.
 */
export function rasterizeSegment({ width, height, data }, { start, end, radius }, visitPixel) {
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    const lengthSquared = dx * dx + dy * dy || 1;
    const reach = radius + 0.5;
    const clampToUnit = (value) => Math.min(1, Math.max(0, value));
    const bottom = Math.min(height, Math.max(start.y, end.y) + reach);

    for (let y = Math.max(0, Math.floor(Math.min(start.y, end.y) - reach)); y < bottom; y++) {
        const offsetY = y + 0.5 - start.y;
        // Only the part of the segment within reach of this row can cover it.
        const firstX = start.x + dx * (dy === 0 ? 0 : clampToUnit((offsetY - reach) / dy));
        const lastX = start.x + dx * (dy === 0 ? 1 : clampToUnit((offsetY + reach) / dy));
        const right = Math.min(width, Math.ceil(Math.max(firstX, lastX) + reach));
        for (let x = Math.max(0, Math.floor(Math.min(firstX, lastX) - reach)); x < right; x++) {
            if (data[y * width + x] === 0) {
                continue;
            }
            const offsetX = x + 0.5 - start.x;
            const progress = clampToUnit((offsetX * dx + offsetY * dy) / lengthSquared);
            const coverage = reach - Math.hypot(offsetX - progress * dx, offsetY - progress * dy);
            if (coverage > 0) {
                visitPixel(y * width + x, coverage < 1 ? coverage : 1);
            }
        }
    }
}
