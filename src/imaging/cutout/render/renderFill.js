import { fillOutlines } from '../mask/fillOutlines.js';
import { dilateMask, erodeMask } from '../mask/morphology.js';
import { forEachRun, intersectMasks, subtractMask, uniteMasks } from '../mask/runMask.js';
import { mixColors, OPAQUE, scaleLength } from '../pixels.js';
import { createLightingCorrector } from './createLightingCorrector.js';
import { drawEdges } from './drawEdges.js';
import { getFillColor } from './palette.js';

// The fill ends this far inside the silhouette, so that it does not show through the outline's soft edge.
const FILL_INSET_FRACTION = 0.003;
const MIN_FILL_INSET_PX = 2;
const MAX_FAINT_CONTRAST = 95;

function findFilledArea(silhouette, strokes) {
    const inset = Math.max(MIN_FILL_INSET_PX, scaleLength(silhouette, FILL_INSET_FRACTION));
    const core = erodeMask(silhouette, inset);
    // An outline thinner than the inset must still meet the fill.
    const enclosedPaper = dilateMask(subtractMask(silhouette, strokes), 1);
    return uniteMasks(core, intersectMasks(enclosedPaper, silhouette));
}

/** The Fill filter: the strokes, evenly lit, over a flat fill of everything that they enclose. */
export function renderFill(analysis) {
    const { ink, isLightInk } = analysis;
    const { coverage } = ink;
    const mask = fillOutlines(ink.mask, { isFaintInk: ink.inkContrast <= MAX_FAINT_CONTRAST });
    const interior = findFilledArea(mask, ink.mask);
    const fillColor = getFillColor(isLightInk);
    const getColor = createLightingCorrector(analysis, { shouldDeepenInk: true });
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
