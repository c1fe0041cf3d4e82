import { MIN_VISIBLE_ALPHA } from '../bitmap.js';
import { floodFill } from './floodFill.js';

// The backing stops this far inside the silhouette, or it would show through the anti-aliased edge as a halo.
const INSET_PX = 2;

/** Returns 255 wherever the drawing encloses or covers a pixel, else 0. `alphaPlane` needs a transparent border. */
export function computeBackingMask(alphaPlane) {
    const { width, height } = alphaPlane;
    const mask = new Uint8Array(width * height).fill(255);
    const exterior = { start: { x: 0, y: 0 }, minValue: 0, maxValue: MIN_VISIBLE_ALPHA - 1 };
    floodFill(alphaPlane, exterior, (y, left, right) => {
        for (let row = Math.max(0, y - INSET_PX); row <= Math.min(height - 1, y + INSET_PX); row++) {
            mask.fill(0, row * width + Math.max(0, left - INSET_PX), row * width + Math.min(width, right + INSET_PX));
        }
    });
    return mask;
}
