/** Returns the value at `fraction` (0 to 1) of the sorted `bytes`, or 0 when there are none. Counting sort. */
export function computeQuantile(bytes, fraction) {
    const counts = new Int32Array(256);
    const { length } = bytes;
    for (let index = 0; index < length; index++) {
        counts[bytes[index]]++;
    }
    let remainingCount = Math.min(length - 1, Math.floor(length * fraction));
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
