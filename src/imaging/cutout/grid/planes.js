// A plane is a byte array with one value per grid cell.
import { packColor } from '../pixels.js';

export function splitPlanes(colors) {
    const [red, green, blue] = [0, 1, 2].map(() => new Uint8Array(colors.length));
    for (let index = colors.length - 1; index >= 0; index--) {
        const color = colors[index];
        red[index] = color;
        green[index] = color >> 8;
        blue[index] = color >> 16;
    }
    return [red, green, blue];
}

export function packPlanes([red, green, blue]) {
    const colors = new Int32Array(red.length);
    for (let index = colors.length - 1; index >= 0; index--) {
        colors[index] = packColor(red[index], green[index], blue[index]);
    }
    return colors;
}
