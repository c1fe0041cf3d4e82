import { forEachScanLine } from '../grid/forEachScanLine.js';
import { LOG_LEVELS, measureHueDifference } from './logColor.js';

// Steps are in log levels across two cells.
const MAX_FLAT_BRIGHTNESS_STEP = 20;
const MAX_FLAT_HUE_STEP = 6;
const MAX_SOFT_BRIGHTNESS_STEP = 80;
const MAX_SOFT_HUE_STEP = 14;
// A shadow is lit by other light than its surroundings, so its hue shifts with its depth.
const HUE_STEP_PER_BRIGHTNESS_STEP = 0.22;

/**
 * Classifies each cell by the color step across it. Returns the flags `isFlat` and `isHard`. A cell with neither is on
 * a soft edge, such as a shadow's; a hard edge is a change of material.
 */
export function classifyEdges([red, green, blue], grid) {
    const isFlat = new Uint8Array(red.length).fill(1);
    const isHard = new Uint8Array(red.length);
    forEachScanLine(grid, (first, last, stride) => {
        for (let index = first, before = first; index <= last; before = index, index += stride) {
            const after = index < last ? index + stride : last;
            const redStep = LOG_LEVELS[red[after]] - LOG_LEVELS[red[before]];
            const greenStep = LOG_LEVELS[green[after]] - LOG_LEVELS[green[before]];
            const blueStep = LOG_LEVELS[blue[after]] - LOG_LEVELS[blue[before]];
            const hueStep = measureHueDifference(redStep, greenStep, blueStep);
            const brightnessStep = greenStep < 0 ? -greenStep : greenStep;
            if (brightnessStep > MAX_FLAT_BRIGHTNESS_STEP || hueStep > MAX_FLAT_HUE_STEP) {
                const maxHueStep = MAX_SOFT_HUE_STEP + HUE_STEP_PER_BRIGHTNESS_STEP * brightnessStep;
                isFlat[index] = 0;
                isHard[index] ||= Number(brightnessStep > MAX_SOFT_BRIGHTNESS_STEP || hueStep > maxHueStep);
            }
        }
    });
    return { isFlat, isHard };
}
