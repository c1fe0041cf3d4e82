// A prime, so that the samples of a plane do not line up in columns.
const DEFAULT_SAMPLE_COUNT = 251;

/** Returns the quantile at `fraction` (0 to 1) of the `bytes` that reach `minValue`, or 0 if none do. Counting sort. */
export function computeQuantile(bytes, fraction, minValue = 0) {
    const counts = new Int32Array(256);
    let totalCount = 0;
    for (let index = bytes.length - 1; index >= 0; index--) {
        const value = bytes[index];
        if (value >= minValue) {
            counts[value]++;
            totalCount++;
        }
    }
    let quantile = 0;
    for (let rank = Math.min(totalCount - 1, Math.floor(totalCount * fraction)); rank >= counts[quantile]; quantile++) {
        rank -= counts[quantile];
    }
    return quantile;
}

export const computeMedian = (bytes) => computeQuantile(bytes, 0.5);

/** Returns at most `maxCount` evenly spaced indices below `length`. */
export function listSampleIndices(length, maxCount = DEFAULT_SAMPLE_COUNT) {
    const count = Math.min(length, maxCount);
    const indices = [];
    while (indices.length < count) {
        indices.push(((indices.length * length) / count) | 0);
    }
    return indices;
}

export const sampleEvenly = (items, maxCount) => listSampleIndices(items.length, maxCount).map((index) => items[index]);

export const estimateMedian = (bytes) => computeMedian(sampleEvenly(bytes));

export const computeShare = (items, isMatch) => items.filter(isMatch).length / items.length;

/** Returns the mean of `values` at `indices`. */
export function computeMeanAt(values, indices) {
    let sum = 0;
    for (let position = 0; position < indices.length; position++) {
        sum += values[indices[position]];
    }
    return sum / indices.length;
}
