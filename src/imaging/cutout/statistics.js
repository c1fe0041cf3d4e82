/** Returns the quantile at `fraction` (0 to 1) of the `bytes` that reach `minValue`, or 0 if none do. Counting sort. */
export function computeQuantile(bytes, fraction, minValue = 0) {
    const counts = new Int32Array(256);
    const { length } = bytes;
    let totalCount = 0;
    for (let index = 0; index < length; index++) {
        const value = bytes[index];
        if (value >= minValue) {
            counts[value]++;
            totalCount++;
        }
    }
    let remainingCount = Math.min(totalCount - 1, Math.floor(totalCount * fraction));
    return counts.findIndex((count) => (remainingCount -= count) < 0);
}

export const computeMedian = (bytes) => computeQuantile(bytes, 0.5);

/** Returns the mean of `values` at `indices`. */
export function computeMeanAt(values, indices) {
    let sum = 0;
    for (let position = 0; position < indices.length; position++) {
        sum += values[indices[position]];
    }
    return sum / indices.length;
}
