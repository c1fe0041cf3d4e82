// Levels in hundredths of a natural logarithm, so that a difference is roughly a percentage at any brightness.
// The offset keeps sensor noise in near-black cells from counting as a large ratio.
const LOG_OFFSET = 16;

export const LOG_LEVELS = Int16Array.from({ length: 256 }, (_, level) =>
    Math.round(100 * Math.log(level + LOG_OFFSET)),
);

/** The spread of three channel differences in log levels. It is 0 when only the amount of light differs. */
export function measureHueDifference(red, green, blue) {
    const highest = red > green ? red : green;
    const lowest = red > green ? green : red;
    return (blue > highest ? blue : highest) - (blue < lowest ? blue : lowest);
}
