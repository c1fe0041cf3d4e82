// Synthetic photographs. A shape is (x, y) => coverage from 0 to 1, and a layer is (color, x, y) => color.
export const SIZE = 400;
export const CENTER = SIZE / 2;
export const PAPER = [225, 222, 215];
export const BLACK = [25, 25, 30];
export const RED = [200, 40, 40];
export const PALE_YELLOW = [225, 215, 150];
export const FAINT_PENCIL = [185, 183, 178];

const clampCoverage = (value) => Math.max(0, Math.min(1, value));

export function createDisc(radius, centerX = CENTER, centerY = CENTER, edgeWidth = 1) {
    return (x, y) => clampCoverage(0.5 + (radius - Math.hypot(x - centerX, y - centerY)) / edgeWidth);
}

export function createRing(radius, { strokeWidth = 4, centerX = CENTER } = {}) {
    const outer = createDisc(radius + strokeWidth / 2, centerX);
    const inner = createDisc(radius - strokeWidth / 2, centerX);
    return (x, y) => outer(x, y) - inner(x, y);
}

/** A horizontal bar with round ends, whose axis runs from `left` to `right`. */
export function createBar(radius, [left, right], centerY, edgeWidth) {
    const end = createDisc(radius, 0, centerY, edgeWidth);
    return (x, y) => end(Math.max(0, left - x, x - right), y);
}

export const createRect = (left, top, right, bottom) => (x, y) =>
    Number(x >= left && x < right && y >= top && y < bottom);

export function createRules(pitch, angleDegrees) {
    const angle = (angleDegrees * Math.PI) / 180;
    return (x, y) => {
        const phase = (y * Math.cos(angle) - x * Math.sin(angle)) / pitch;
        return clampCoverage(1.2 - pitch * Math.abs(phase - Math.round(phase)));
    };
}

/** White noise from 0 to 1, by an integer hash of the position. */
export function sampleNoise(x, y) {
    const hash = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
    return (Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) >>> 8) / 2 ** 24;
}

export const addNoise = (amplitudeLevels) => (color, x, y) =>
    color.map((level) => level + amplitudeLevels * (2 * sampleNoise(x, y) - 1));

export const paintShape = (shape, ink) => (color, x, y) => {
    const coverage = shape(x, y);
    return coverage === 0 ? color : color.map((level, channel) => level + (ink[channel] - level) * coverage);
};

/** Multiplies the channels by `factors` within `shape`, as a shadow or a translucent ink does. */
export const tintShape = (shape, factors) => (color, x, y) => {
    const coverage = shape(x, y);
    return color.map((level, channel) => level * (1 - coverage * (1 - factors[channel])));
};

export function renderScene(layers, { background = PAPER, width = SIZE, height = SIZE } = {}) {
    const data = new Uint8Array(width * height * 4).fill(255);
    for (let index = 0; index < width * height; index++) {
        const color = layers.reduce(
            (below, layer) => layer(below, index % width, Math.floor(index / width)),
            background,
        );
        data.set(color, index * 4);
    }
    return { width, height, data };
}

export const getPixel = ({ width, data }, x, y) => [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];

export const getAlpha = ({ width, data }, x, y) => data[(y * width + x) * 4 + 3];

/** The F-measure of the cut-out's half-opaque pixels against the half-covered pixels of `shape`. */
export function measureF(bitmap, shape) {
    let matchCount = 0;
    let totalCount = 0;
    for (let y = 0; y < bitmap.height; y++) {
        for (let x = 0; x < bitmap.width; x++) {
            const isKept = getAlpha(bitmap, x, y) >= 128;
            const isExpected = shape(x, y) >= 0.5;
            matchCount += isKept && isExpected ? 2 : 0;
            totalCount += Number(isKept) + Number(isExpected);
        }
    }
    return matchCount / totalCount;
}
