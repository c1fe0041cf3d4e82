// A bitmap is { width, height, data }: RGBA bytes, straight alpha, top row first.
// A plane has the same shape with one byte per pixel.

/** A pixel below this alpha is too faint to count as part of the drawing. */
export const MIN_VISIBLE_ALPHA = 16;

export function createBitmap({ width, height }) {
    return { width, height, data: new Uint8Array(width * height * 4) };
}

/** Returns a view with one element per pixel, which copies a pixel in a single assignment. */
export function getPixelView({ data }) {
    return new Int32Array(data.buffer, data.byteOffset, data.length / 4);
}

export function cropBitmap(bitmap, rect) {
    const cropped = createBitmap(rect);
    for (let row = 0; row < rect.height; row++) {
        const start = ((rect.y + row) * bitmap.width + rect.x) * 4;
        cropped.data.set(bitmap.data.subarray(start, start + rect.width * 4), row * rect.width * 4);
    }
    return cropped;
}

/** Overwrites part of `target` with `bitmap`, which must fit inside it at (x, y). */
export function pasteBitmap(bitmap, target, { x, y }) {
    const rowLength = bitmap.width * 4;
    for (let row = 0; row < bitmap.height; row++) {
        const start = row * rowLength;
        target.data.set(bitmap.data.subarray(start, start + rowLength), ((y + row) * target.width + x) * 4);
    }
}
