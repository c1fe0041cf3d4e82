import { computeQuantile } from '../statistics.js';

// Contrasts run from 0 to 255.
const MIN_FLOOR = 12;
const MIN_SCREEN_FLOOR = 30;
const NOISE_QUANTILE = 0.3;
const FLOOR_PER_NOISE = 2.2;
const INK_QUANTILE = 0.75;
const FLOOR_PER_INK = 0.15;
const SEED_PER_FLOOR = 1.7;
const SHADOW_EDGE_GAIN = 100;

function computeCellFloors({ grid: { width, height }, planes, isTable }, floor, scale) {
    const green = planes[1];
    const floors = new Uint8ClampedArray(green.length);
    for (let y = 0, index = 0; y < height; y++) {
        const up = y > 0 ? width : 0;
        const down = y < height - 1 ? width : 0;
        for (let x = 0; x < width; x++, index++) {
            const horizontalStep = green[x > 0 ? index - 1 : index] - green[x < width - 1 ? index + 1 : index];
            const step = Math.abs(horizontalStep) + Math.abs(green[index - up] - green[index + down]);
            floors[index] = isTable[index] ? 255 : scale * floor + (SHADOW_EDGE_GAIN * step) / (green[index] + 12);
        }
    }
    return floors;
}

export function chooseThresholds(cellContrast, paper, { threshold, isScreenMode }) {
    const sheetContrast = cellContrast.filter((_, index) => !paper.isTable[index] && !paper.isSolid[index]);
    const noise = computeQuantile(sheetContrast, NOISE_QUANTILE);
    const noiseFloor = Math.max(isScreenMode ? MIN_SCREEN_FLOOR : MIN_FLOOR, FLOOR_PER_NOISE * noise);
    const inkLevel = computeQuantile(
        cellContrast.filter((contrast) => contrast > SEED_PER_FLOOR * noiseFloor),
        INK_QUANTILE,
    );
    const floor = Math.max(noiseFloor, FLOOR_PER_INK * inkLevel);
    const scale = 3 ** ((threshold - 50) / 50);
    return { floors: computeCellFloors(paper, floor, scale), seedContrast: SEED_PER_FLOOR * floor * scale };
}
