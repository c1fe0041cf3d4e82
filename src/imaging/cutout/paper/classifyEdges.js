import { forEachScanLine } from '../grid/forEachScanLine.js';
import { computeMedian, listSampleIndices } from '../statistics.js';
import { hasPenumbra } from './hasPenumbra.js';
import {
    compareColors,
    getCellColor,
    LOG_LEVELS,
    MAX_SHADOW_BRIGHTNESS_STEP,
    measureHueDifference,
    SHADOW_HUE_PER_BRIGHTNESS,
} from './logColor.js';

// Steps are in log levels across two cells.
const MAX_FLAT_BRIGHTNESS_STEP = 20;
// Stains and moiré add their noise to the limits on hue.
const MAX_FLAT_HUE_STEP = 3;
const MAX_SOFT_HUE_STEP = 7;
const SOFT_HUE_STEP_PER_NOISE = 3;
// A larger hue step is still soft if it has a penumbra, as a shadow between a lamp and a window does.
const MAX_PENUMBRA_HUE_EXCESS = 15;
const MAX_PENUMBRA_HUE_PER_BRIGHTNESS = 1.3;

function measureHueNoise(planes) {
    const measureStep = (index) => compareColors(getCellColor(planes, index), getCellColor(planes, index + 2)).hue;
    return computeMedian(Uint8ClampedArray.from(listSampleIndices(planes[0].length - 2), measureStep));
}

function createHardnessTest(background, hueNoise) {
    const maxSoftHueStep = MAX_SOFT_HUE_STEP + SOFT_HUE_STEP_PER_NOISE * hueNoise;
    return (brightnessStep, hueStep, beforeIndex, afterIndex) => {
        if (brightnessStep > MAX_SHADOW_BRIGHTNESS_STEP) {
            return true;
        }
        const hueExcess = hueStep - maxSoftHueStep - SHADOW_HUE_PER_BRIGHTNESS * brightnessStep;
        const isColored =
            hueExcess > MAX_PENUMBRA_HUE_EXCESS || hueStep > MAX_PENUMBRA_HUE_PER_BRIGHTNESS * brightnessStep;
        return hueExcess > 0 && (isColored || !hasPenumbra(background, beforeIndex, afterIndex));
    };
}

/**
 * Classifies each cell by the color step across it. Returns the flags `isFlat` and `isHard`. A cell with neither is on
 * a soft edge, such as a shadow's; a hard edge is a change of material.
 */
export function classifyEdges(background) {
    const [red, green, blue] = background.planes;
    const hueNoise = measureHueNoise(background.planes);
    const maxFlatHueStep = MAX_FLAT_HUE_STEP + hueNoise;
    const isHardStep = createHardnessTest(background, hueNoise);
    const isFlat = new Uint8Array(red.length).fill(1);
    const isHard = new Uint8Array(red.length);
    forEachScanLine(background.grid, (first, last, stride) => {
        for (let index = first, before = first; index <= last; before = index, index += stride) {
            const after = index < last ? index + stride : last;
            const redStep = LOG_LEVELS[red[after]] - LOG_LEVELS[red[before]];
            const greenStep = LOG_LEVELS[green[after]] - LOG_LEVELS[green[before]];
            const blueStep = LOG_LEVELS[blue[after]] - LOG_LEVELS[blue[before]];
            const hueStep = measureHueDifference(redStep, greenStep, blueStep);
            const brightnessStep = greenStep < 0 ? -greenStep : greenStep;
            if (brightnessStep > MAX_FLAT_BRIGHTNESS_STEP || hueStep > maxFlatHueStep) {
                isFlat[index] = 0;
                isHard[index] ||= Number(isHardStep(brightnessStep, hueStep, before, after));
            }
        }
    });
    return { isFlat, isHard };
}
