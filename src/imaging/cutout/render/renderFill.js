import { fillOutlines } from '../mask/fillOutlines.js';
import { erodeMask } from '../mask/morphology.js';
import { forEachRun } from '../mask/runMask.js';
import { OPAQUE } from '../pixels.js';
import { NEAR_BLACK, renderLine, WHITE } from './renderLine.js';

export function renderFill(analysis) {
    const { output } = renderLine(analysis);
    const mask = fillOutlines(analysis.ink.mask);
    const color = analysis.isLightInk ? NEAR_BLACK : WHITE;
    forEachRun(erodeMask(mask, 1), (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            output[index] = OPAQUE | (output[index] < 0 ? output[index] : color);
        }
    });
    return { output, mask };
}
