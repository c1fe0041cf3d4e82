// An image here is { width, height, pixels }, with one little-endian RGBA word per pixel. An interpreter reads one
// word and shifts it faster than it reads three bytes.
export const RGB_BITS = 0xffffff;
export const OPAQUE = 0xff << 24;

export const packColor = (red, green, blue) => red | (green << 8) | (blue << 16);

/** Interpolates the RGB of two pixels. `weight` runs from 0 (`from`) to 256 (`to`). */
export function mixColors(from, to, weight) {
    const red = from & 255;
    const green = (from >> 8) & 255;
    const blue = (from >> 16) & 255;
    return (
        (red + ((((to & 255) - red) * weight + 128) >> 8)) |
        ((green + (((((to >> 8) & 255) - green) * weight + 128) >> 8)) << 8) |
        ((blue + (((((to >> 16) & 255) - blue) * weight + 128) >> 8)) << 16)
    );
}

/** Returns the mean of two pixels, rounded down. The mask keeps a channel's lowest bit out of the next channel. */
export const averageColors = (a, b) => (a & b) + (((a ^ b) & 0xfefefe) >> 1);

/** Converts a fraction of the long side to whole pixels or cells, at least 1. */
export const scaleLength = ({ width, height }, fraction) => Math.max(1, Math.round(Math.max(width, height) * fraction));
