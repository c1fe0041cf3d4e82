import { MIN_VISIBLE_ALPHA } from './bitmap.js';

/** Returns { x, y } of the visible pixel nearest to `point`, or null when none lies within `maxDistance` pixels. */
export function findNearestVisiblePixel({ width, height, data }, point, maxDistance) {
    let nearest = null;
    let nearestDistance = maxDistance;
    for (let y = Math.max(0, Math.floor(point.y - maxDistance)); y < Math.min(height, point.y + maxDistance); y++) {
        for (let x = Math.max(0, Math.floor(point.x - maxDistance)); x < Math.min(width, point.x + maxDistance); x++) {
            const distance = Math.hypot(x + 0.5 - point.x, y + 0.5 - point.y);
            if (data[y * width + x] >= MIN_VISIBLE_ALPHA && distance <= nearestDistance) {
                nearest = { x, y };
                nearestDistance = distance;
            }
        }
    }
    return nearest;
}
