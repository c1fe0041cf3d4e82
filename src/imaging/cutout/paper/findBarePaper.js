import { fillRegion, findRegions } from '../grid/findRegions.js';
import { computeMeanAt } from '../statistics.js';

// Differences are in hundredths of a natural logarithm, so they are roughly percentages at any brightness.
// The offset keeps sensor noise in near-black cells from counting as a large ratio.
const LOG_OFFSET = 16;
const LOG_LEVELS = Int16Array.from({ length: 256 }, (_, level) => Math.round(100 * Math.log(level + LOG_OFFSET)));
// A shadow's edge stays under both limits across two cells; the edge of a colored or black area does not.
const MAX_BRIGHTNESS_STEP = 70;
const MAX_HUE_STEP = 12;
const HUE_STEP_PER_BRIGHTNESS_STEP = 0.15;
const MAX_REGION_BRIGHTNESS_DIFFERENCE = 35;
const MAX_REGION_HUE_DIFFERENCE = 9;

function convertToLogColor([red, green, blue]) {
    const { length } = red;
    const brightness = new Int16Array(length);
    const redness = new Int16Array(length);
    const blueness = new Int16Array(length);
    for (let index = 0; index < length; index++) {
        const logGreen = LOG_LEVELS[green[index]];
        brightness[index] = logGreen;
        redness[index] = LOG_LEVELS[red[index]] - logGreen;
        blueness[index] = LOG_LEVELS[blue[index]] - logGreen;
    }
    return { brightness, redness, blueness };
}

function findSmoothCells(planes, { width, height }) {
    const { brightness, redness, blueness } = convertToLogColor(planes);
    const isSmoothStep = (from, to) => {
        const brightnessStep = Math.abs(brightness[from] - brightness[to]);
        const hueStep = measureHueDifference(redness[from] - redness[to], blueness[from] - blueness[to]);
        return (
            brightnessStep <= MAX_BRIGHTNESS_STEP &&
            hueStep <= MAX_HUE_STEP + HUE_STEP_PER_BRIGHTNESS_STEP * brightnessStep
        );
    };
    const isSmooth = new Uint8Array(width * height);
    for (let y = 0, index = 0; y < height; y++) {
        const up = y > 0 ? width : 0;
        const down = y < height - 1 ? width : 0;
        for (let x = 0; x < width; x++, index++) {
            if (
                isSmoothStep(x > 0 ? index - 1 : index, x < width - 1 ? index + 1 : index) &&
                isSmoothStep(index - up, index + down)
            ) {
                isSmooth[index] = 1;
            }
        }
    }
    return isSmooth;
}

const measureHueDifference = (red, blue) => Math.max(red, blue, 0) - Math.min(red, blue, 0);

function isSameMaterial(color, otherColor) {
    const [red, green, blue] = color.map((level, channel) => LOG_LEVELS[level] - LOG_LEVELS[otherColor[channel]]);
    return (
        Math.abs(green) <= MAX_REGION_BRIGHTNESS_DIFFERENCE &&
        measureHueDifference(red - green, blue - green) <= MAX_REGION_HUE_DIFFERENCE
    );
}

const scoreAsPaper = ({ indices, color: [red, green, blue] }) => indices.length * (red + green + blue) ** 2;

/**
 * Segments the stroke-free color `planes` at their edges. The largest bright region is the paper, in light and in
 * shadow, and so is every region of the same color. Returns the flags `isBare` and the paper's mean `color`.
 */
export function findBarePaper(planes, grid) {
    const regions = findRegions(findSmoothCells(planes, grid), grid).map((indices) => ({
        indices,
        color: planes.map((plane) => Math.round(computeMeanAt(plane, indices))),
    }));
    const isBare = new Uint8Array(grid.width * grid.height);
    if (regions.length === 0) {
        return { isBare: isBare.fill(1), color: [255, 255, 255] };
    }
    const { color } = regions.reduce((best, region) => (scoreAsPaper(region) > scoreAsPaper(best) ? region : best));
    for (const region of regions) {
        if (isSameMaterial(region.color, color)) {
            fillRegion(isBare, region.indices, 1);
        }
    }
    return { isBare, color };
}
