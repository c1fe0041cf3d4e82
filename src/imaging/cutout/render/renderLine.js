import { getCellIndex, isSurrounded, listFlaggedCells } from '../grid/cellGeometry.js';
import { forEachRun, uniteMasks } from '../mask/runMask.js';
import { scaleLength } from '../pixels.js';
import { computeQuantile } from '../statistics.js';
import { closeGrain } from './closeGrain.js';
import { getStrokeColor } from './palette.js';

const OUTLINE_WIDTH_FRACTION = 0.005;
// Fewer solid cells are a knot of strokes.
const MIN_SHADED_CELL_COUNT = 8;
const DARKEST_INK_QUANTILE = 0.97;
const MIN_SHADE_ALPHA = 132;
// Shares of the darkest ink's darkness between which a solid area goes from MIN_SHADE_ALPHA to opaque.
const PALE_SHARE = 0.45;
const OPAQUE_SHARE = 0.85;
const SAMPLE_INTERVAL_PX = 8;

const computeLuminance = (color) => (color & 255) + 2 * ((color >> 8) & 255) + 1;

// Returns `measureDarkness(index, y)`: a pixel's luminance contrast, from 0 (paper) to 255 (black).
function createDarknessMeter({ width, pixels }, { grid, colors }) {
    const cellColumns = new Int32Array(width).map((_, x) => getCellIndex(grid, x, 0));
    const cellOrigins = new Int32Array(pixels.length / width).map((_, y) => getCellIndex(grid, 0, y));
    const paperLuminances = colors.map(computeLuminance);
    return (index, y) => {
        const level =
            ((255 * computeLuminance(pixels[index])) /
                paperLuminances[cellOrigins[y] + cellColumns[index - y * width]]) |
            0;
        return level < 255 ? 255 - level : 0;
    };
}

function findDarkestInk(mask, measureDarkness) {
    const samples = [];
    forEachRun(mask, (startIndex, endIndex, y) => {
        for (let index = startIndex + (y % SAMPLE_INTERVAL_PX); index < endIndex; index += SAMPLE_INTERVAL_PX) {
            samples.push(measureDarkness(index, y));
        }
    });
    return Math.max(1, computeQuantile(samples, DARKEST_INK_QUANTILE));
}

// In one opaque color, a colored-in figure would be a silhouette. Thinning its paler areas keeps the lines on them.
function shadeSolidAreas(output, color, interior, { darkInkImage, paper, ink }) {
    const measureDarkness = createDarknessMeter(darkInkImage, paper);
    const darkest = findDarkestInk(ink.mask, measureDarkness);
    const alphas = new Uint8ClampedArray(256).map((_, darkness) => {
        const opacity = Math.max(0, (darkness / darkest - PALE_SHARE) / (OPAQUE_SHARE - PALE_SHARE));
        return MIN_SHADE_ALPHA + (255 - MIN_SHADE_ALPHA) * opacity;
    });
    forEachRun(interior, (startIndex, endIndex, y) => {
        for (let index = startIndex; index < endIndex; index++) {
            output[index] = color | (alphas[measureDarkness(index, y)] << 24);
        }
    });
}

/** The Line filter: the ink in one color. */
export function renderLine(analysis) {
    const { mask, coverage } = analysis.ink;
    const { isSolid, grid } = analysis.paper;
    const color = getStrokeColor(analysis.isLightInk);
    const output = new Int32Array(coverage.length);
    forEachRun(mask, (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            output[index] = color | (coverage[index] << 24);
        }
    });
    if (
        listFlaggedCells(isSolid).filter((index) => isSurrounded(isSolid, index, grid)).length < MIN_SHADED_CELL_COUNT
    ) {
        return { pixels: output, mask };
    }
    const interior = closeGrain(mask, analysis.paper, scaleLength(mask, OUTLINE_WIDTH_FRACTION));
    shadeSolidAreas(output, color, interior, analysis);
    return { pixels: output, mask: uniteMasks(mask, interior) };
}
