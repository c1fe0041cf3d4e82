import { forEachRun, uniteMasks } from '../mask/runMask.js';
import { OPAQUE, scaleLength } from '../pixels.js';
import { closeGrain } from './closeGrain.js';
import { createLightingCorrector } from './createLightingCorrector.js';
import { drawEdges } from './drawEdges.js';

// Grain is closed only this far inside an area, as a fraction of the long side. The paper between two close pen
// strokes would otherwise become opaque.
const GRAIN_INSET_FRACTION = 0.005;

/** The Color filter: the ink in the photograph's colors, or with `shouldFixLighting` in the colors as drawn. */
export function renderColor(analysis, { shouldFixLighting }) {
    const { ink, isLightInk } = analysis;
    const { pixels } = analysis.image;
    const getColor = shouldFixLighting
        ? createLightingCorrector(analysis, { shouldDeepenInk: isLightInk })
        : (index) => pixels[index];
    const interior = closeGrain(ink.mask, analysis.paper, scaleLength(ink.mask, GRAIN_INSET_FRACTION));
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
