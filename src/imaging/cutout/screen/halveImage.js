import { averageColors } from '../pixels.js';

/** Averages each 2x2 block. An odd last row or column is averaged with itself. */
export function halveImage({ width, height, pixels }) {
    const halfWidth = Math.ceil(width / 2);
    const halfHeight = Math.ceil(height / 2);
    const halved = new Int32Array(halfWidth * halfHeight);
    for (let y = 0, targetIndex = 0; y < height; y += 2) {
        const down = y < height - 1 ? width : 0;
        for (let index = y * width, last = index + width - 1; index <= last; index += 2) {
            const next = index < last ? index + 1 : last;
            const upper = averageColors(pixels[index], pixels[next]);
            halved[targetIndex++] = averageColors(upper, averageColors(pixels[index + down], pixels[next + down]));
        }
    }
    return { width: halfWidth, height: halfHeight, pixels: halved };
}
