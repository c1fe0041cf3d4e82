// Adds the nearest known cell before each unknown cell of one scan line, weighted by inverse distance.
function accumulateLine({ planes, isUnknown, sums, weights }, first, count, stride) {
    const [red, green, blue] = planes;
    const [redSums, greenSums, blueSums] = sums;
    let knownIndex = -1;
    for (let index = first, end = first + count * stride; index !== end; index += stride) {
        if (!isUnknown[index]) {
            knownIndex = index;
        } else if (knownIndex >= 0) {
            const weight = stride / (index - knownIndex);
            weights[index] += weight;
            redSums[index] += weight * red[knownIndex];
            greenSums[index] += weight * green[knownIndex];
            blueSums[index] += weight * blue[knownIndex];
        }
    }
}

/**
 * Replaces the unknown cells of three color planes by inverse distance weighting of the nearest known cell in each of
 * the four directions, which reproduces a linear gradient exactly. A cell with none takes `fallbackColor`.
 */
export function inpaintPlanes(planes, isUnknown, { width, height }, fallbackColor) {
    const weights = new Float32Array(isUnknown.length);
    const sums = planes.map(() => new Float32Array(isUnknown.length));
    const state = { planes, isUnknown, sums, weights };
    for (let y = 0; y < height; y++) {
        accumulateLine(state, y * width, width, 1);
        accumulateLine(state, (y + 1) * width - 1, width, -1);
    }
    for (let x = 0; x < width; x++) {
        accumulateLine(state, x, height, width);
        accumulateLine(state, (height - 1) * width + x, height, -width);
    }
    return planes.map((plane, channel) => {
        const inpainted = plane.slice();
        for (let index = isUnknown.indexOf(1); index >= 0; index = isUnknown.indexOf(1, index + 1)) {
            inpainted[index] =
                weights[index] > 0 ? sums[channel][index] / weights[index] + 0.5 : fallbackColor[channel];
        }
        return inpainted;
    });
}
