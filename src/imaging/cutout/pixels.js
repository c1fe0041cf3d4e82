// An image here is { width, height, pixels }, with one little-endian RGBA word per pixel. An interpreter reads one
// word and shifts it faster than it reads three bytes.
export const RGB_BITS = 0xffffff;
export const RED_BLUE_BITS = 0xff00ff;
export const GREEN_BITS = 0x00ff00;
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

/** Returns the opaque mean of four pixels. Red and blue share one sum, 16 bits each. */
export function averageColors(a, b, c, d) {
    const redBlue = (a & RED_BLUE_BITS) + (b & RED_BLUE_BITS) + (c & RED_BLUE_BITS) + (d & RED_BLUE_BITS);
    const green = (a & GREEN_BITS) + (b & GREEN_BITS) + (c & GREEN_BITS) + (d & GREEN_BITS);
    return OPAQUE | ((redBlue >> 2) & RED_BLUE_BITS) | ((green >> 2) & GREEN_BITS);
}

/** Converts a fraction of the long side to whole pixels or cells, at least 1. */
export const scaleLength = ({ width, height }, fraction) => Math.max(1, Math.round(Math.max(width, height) * fraction));
