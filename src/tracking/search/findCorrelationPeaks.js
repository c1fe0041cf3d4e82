import { SIGN_MAP_SIZE } from './renderSignMap.js';

// A score is in standard deviations above chance.
const MIN_SCORE = 4;
const MIN_RELATIVE_SCORE = 0.6;

const BIT_COUNTS = new Uint8Array(1 << 16);
for (let value = 1; value < BIT_COUNTS.length; value++) {
    BIT_COUNTS[value] = BIT_COUNTS[value >> 1] + (value & 1);
}

/**
 * Returns the shifts { x, z, score }, up to `radius` cells on each axis, at which cell (column, row) of the sign map
 * `current` matches cell (column + x, row + z) of `reference`. They are the strong local maxima, strongest first.
 */
export function findCorrelationPeaks(current, reference, radius) {
    const shifts = [];
    for (let z = -radius; z <= radius; z++) {
        for (let x = -radius; x <= radius; x++) {
            const score = scoreShift(current, reference, x, z);
            if (score > MIN_SCORE) {
                shifts.push({ x, z, score });
            }
        }
    }
    shifts.sort((first, second) => second.score - first.score);
    const strongShifts = shifts.filter(({ score }) => score > MIN_RELATIVE_SCORE * shifts[0].score);
    return strongShifts.filter((shift) => strongShifts.find((other) => isAdjacent(shift, other)) === shift);
}

const isAdjacent = (first, second) => Math.abs(first.x - second.x) <= 1 && Math.abs(first.z - second.z) <= 1;

/** Compares a row of 32 cells with one XOR. Each cell has one vote, so a hand's strong edges cannot dominate. */
function scoreShift({ signs, masks }, { signs: referenceSigns, masks: referenceMasks }, x, z) {
    const leftShift = x > 0 ? x : 0;
    const rightShift = x > 0 ? 0 : -x;
    const rowEnd = z > 0 ? SIGN_MAP_SIZE - z : SIGN_MAP_SIZE;
    let overlapCount = 0;
    let mismatchCount = 0;
    for (let row = z > 0 ? 0 : 0 - z; row < rowEnd; row++) {
        const overlap = ((masks[row] >>> rightShift) << leftShift) & referenceMasks[row + z];
        const mismatch = (((signs[row] >>> rightShift) << leftShift) ^ referenceSigns[row + z]) & overlap;
        overlapCount += BIT_COUNTS[overlap & 0xffff] + BIT_COUNTS[overlap >>> 16];
        mismatchCount += BIT_COUNTS[mismatch & 0xffff] + BIT_COUNTS[mismatch >>> 16];
    }
    return overlapCount > 0 ? (overlapCount - 2 * mismatchCount) / Math.sqrt(overlapCount) : 0;
}
