// A size is { width, height } and a rect is { x, y, width, height }.

/** Returns the largest scale at which `size` fits inside `container`. */
export function getContainScale(size, container) {
    return Math.min(container.width / size.width, container.height / size.height);
}

/** Scales `size` to whole pixels, never below 1. */
export function scaleSize({ width, height }, scale) {
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function getLongSide({ width, height }) {
    return Math.max(width, height);
}

/** Shrinks `size` until its long side is at most `maxSide`. It never enlarges. */
export function limitSize(size, maxSide) {
    return scaleSize(size, Math.min(1, maxSide / getLongSide(size)));
}

export function getRectCenter({ x = 0, y = 0, width, height }) {
    return { x: x + width / 2, y: y + height / 2 };
}

export function getBoundingRect(rects) {
    const x = Math.min(...rects.map((rect) => rect.x));
    const y = Math.min(...rects.map((rect) => rect.y));
    const right = Math.max(...rects.map((rect) => rect.x + rect.width));
    const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
    return { x, y, width: right - x, height: bottom - y };
}
