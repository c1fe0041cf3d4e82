// Levels in hundredths of a natural logarithm, so that a difference is roughly a percentage at any brightness.
// The offset keeps sensor noise in near-black cells from counting as a large ratio.
const LOG_OFFSET = 16;

export const LOG_LEVELS = Int16Array.from({ length: 256 }, (_, level) =>
    Math.round(100 * Math.log(level + LOG_OFFSET)),
);

/** A larger step across two cells is the edge of black ink or of a table, even if it is out of focus. */
export const MAX_SHADOW_BRIGHTNESS_STEP = 80;

/** A shadow is lit by other light than its surroundings, so its hue shifts by up to this share of its depth. */
export const SHADOW_HUE_PER_BRIGHTNESS = 0.3;

/** The spread of three channel differences in log levels. It is 0 when only the amount of light differs. */
export function measureHueDifference(red, green, blue) {
    const highest = red > green ? red : green;
    const lowest = red > green ? green : red;
    return (blue > highest ? blue : highest) - (blue < lowest ? blue : lowest);
}

export const getCellColor = (planes, index) => [planes[0][index], planes[1][index], planes[2][index]];

/** Returns the difference of two [red, green, blue] colors per channel, in log levels. */
export const subtractColors = (color, other) =>
    color.map((level, channel) => LOG_LEVELS[level] - LOG_LEVELS[other[channel]]);

/** Returns the absolute differences of two colors in `brightness` and `hue`, in log levels. */
export function compareColors(color, other) {
    const differences = subtractColors(color, other);
    return { brightness: Math.abs(differences[1]), hue: measureHueDifference(...differences) };
}
