import { SIGN_MAP_SIZE } from './renderSignMap.js';

// Among equal peaks, as on tiles, the one nearest to the expected shift wins.
const PENALTY_PER_CELL = 0.02;
const MAX_PENALTY = 0.3;

const BIT_COUNTS = new Uint8Array(1 << 16);
for (let value = 1; value < BIT_COUNTS.length; value++) {
    BIT_COUNTS[value] = BIT_COUNTS[value >> 1] + (value & 1);
}

/**
 * Returns the shift { x, z, score }, up to `radius` cells on each axis, for which cell (column, row) of `current` best
 * matches cell (column + x, row + z) of `reference`. The score is in standard deviations above chance.
 */
export function correlateSignMaps(current, reference, { radius, expectedShift }) {
    let best = { x: 0, z: 0, score: 0 };
    for (let z = -radius; z <= radius; z++) {
        for (let x = -radius; x <= radius; x++) {
            const rawScore = scoreShift(current, reference, x, z);
            if (rawScore > best.score) {
                const distance = Math.hypot(x - expectedShift.x, z - expectedShift.z);
                const score = rawScore * (1 - Math.min(PENALTY_PER_CELL * distance, MAX_PENALTY));
                best = score > best.score ? { x, z, score } : best;
            }
        }
    }
    return best;
}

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
