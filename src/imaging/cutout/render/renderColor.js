import { forEachRun, uniteMasks } from '../mask/runMask.js';
import { OPAQUE, scaleLength } from '../pixels.js';
import { closeGrain } from './closeGrain.js';
import { createLightingCorrector } from './createLightingCorrector.js';
import { drawEdges } from './drawEdges.js';

// The width of a stroke's blurred edge, as a fraction of the long side.
const SOFT_EDGE_FRACTION = 0.002;

/** The Color filter: the ink in the photograph's colors, or with `shouldFixLighting` in the colors as drawn. */
export function renderColor(analysis, { shouldFixLighting }) {
    const { ink } = analysis;
    const { pixels } = analysis.image;
    const getColor = shouldFixLighting ? createLightingCorrector(analysis) : (index) => pixels[index];
    const interior = closeGrain(ink.mask, analysis.paper, scaleLength(ink.mask, SOFT_EDGE_FRACTION));
    const output = new Int32Array(pixels.length);
    forEachRun(interior, (startIndex, endIndex) => {
        if (shouldFixLighting) {
            for (let index = startIndex; index < endIndex; index++) {
                output[index] = OPAQUE | getColor(index);
            }
        } else {
            output.set(pixels.subarray(startIndex, endIndex), startIndex);
        }
    });
    drawEdges(output, ink, interior, getColor);
    return { pixels: output, mask: uniteMasks(ink.mask, interior) };
}
