import { getLongSide } from '../utilities/geometry.js';
import { createBitmap } from './bitmap.js';

/**
 * Shrinks a photo by a whole factor, for previews. Each output pixel averages its block's diagonal, which meets
 * every row and column of the block at a fraction of the cost.
 */
export function reduceBitmap(bitmap, maxSide) {
    const { width, height, data } = bitmap;
    const factor = Math.min(Math.ceil(getLongSide(bitmap) / maxSide), width, height);
    const result = createBitmap({ width: Math.floor(width / factor), height: Math.floor(height / factor) });
    const diagonalStep = (width + 1) * 4;
    for (let y = 0, outputOffset = 0; y < result.height; y++) {
        for (let x = 0; x < result.width; x++) {
            const blockOffset = (y * width + x) * factor * 4;
            for (let channel = 0; channel < 4; channel++) {
                let sum = 0;
                for (let step = 0; step < factor; step++) {
                    sum += data[blockOffset + step * diagonalStep + channel];
                }
                result.data[outputOffset++] = sum / factor + 0.5;
            }
        }
    }
    return result;
}
