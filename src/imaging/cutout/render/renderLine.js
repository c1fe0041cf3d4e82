import { forEachRun } from '../mask/runMask.js';
import { packColor } from '../pixels.js';

export const NEAR_BLACK = packColor(24, 22, 28);
export const WHITE = packColor(255, 255, 255);

/** Draws the ink in one color. */
export function renderLine({ ink: { mask, coverage }, isLightInk }) {
    const color = isLightInk ? WHITE : NEAR_BLACK;
    const output = new Int32Array(coverage.length);
    forEachRun(mask, (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            output[index] = color | (coverage[index] << 24);
        }
    });
    return { output, mask };
}
