import { getBoundingRect, scaleSize } from './geometry.js';

/**
 * Positions an animation's frames on one canvas, in whole pixels.
 * A frame is { width, height, offset }, where `offset` is its center relative to the animation's origin.
 * Returns the canvas size and one rect per frame, all multiplied by `scale`.
 */
export function computeFrameLayout(frames, scale = 1) {
    const rects = frames.map((frame) => ({
        x: Math.round((frame.offset.x - frame.width / 2) * scale),
        y: Math.round((frame.offset.y - frame.height / 2) * scale),
        ...scaleSize(frame, scale),
    }));
    const { x, y, width, height } = getBoundingRect(rects);
    return { width, height, rects: rects.map((rect) => ({ ...rect, x: rect.x - x, y: rect.y - y })) };
}
