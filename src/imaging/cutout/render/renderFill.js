import { fillOutlines } from '../mask/fillOutlines.js';
import { erodeMask } from '../mask/morphology.js';
import { forEachRun, intersectMasks } from '../mask/runMask.js';
import { mixColors, OPAQUE, scaleLength } from '../pixels.js';
import { createLightingCorrector } from './createLightingCorrector.js';
import { drawEdges } from './drawEdges.js';
import { getFillColor } from './palette.js';

// The fill ends this far inside the silhouette, so that it does not show through the outline's soft edge.
const FILL_INSET_FRACTION = 0.003;
// Ink fainter than this contrast is deepened, or pencil would vanish against the fill.
const VISIBLE_CONTRAST = 200;
const MAX_INK_GAIN = 4;

/** The Fill filter: the strokes, evenly lit, over a flat fill of everything that they enclose. */
export function renderFill(analysis) {
    const { ink, isLightInk } = analysis;
    const { coverage } = ink;
    const mask = fillOutlines(ink.mask);
    const interior = erodeMask(mask, scaleLength(mask, FILL_INSET_FRACTION));
    const fillColor = getFillColor(isLightInk);
    const gain = Math.max(1, Math.min(MAX_INK_GAIN, VISIBLE_CONTRAST / ink.inkContrast));
    const getColor = createLightingCorrector(analysis, gain);
    const output = new Int32Array(coverage.length);
    forEachRun(interior, (startIndex, endIndex) => output.fill(OPAQUE | fillColor, startIndex, endIndex));
    forEachRun(intersectMasks(interior, ink.mask), (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            const alpha = coverage[index];
            output[index] = OPAQUE | (alpha === 255 ? getColor(index) : mixColors(fillColor, getColor(index), alpha));
        }
    });
    drawEdges(output, ink, interior, getColor);
    return { pixels: output, mask };
}
