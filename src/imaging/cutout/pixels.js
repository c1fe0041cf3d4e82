// An image here is { width, height, pixels }, with one little-endian RGBA word per pixel. An interpreter reads one
// word and shifts it faster than it reads three bytes.
export const RGB_BITS = 0xffffff;
export const OPAQUE = 0xff << 24;

export const packColor = (red, green, blue) => red | (green << 8) | (blue << 16);

/** Converts a fraction of the long side to whole pixels, at least 1. */
export const scaleLength = ({ width, height }, fraction) => Math.max(1, Math.round(Math.max(width, height) * fraction));
