/** Returns the gradient magnitude of `plane`: the sum of the absolute central differences along both axes. */
export function measureSlopes(plane, { width, height }) {
    const slopes = new Uint8ClampedArray(plane.length);
    for (let y = 0, index = 0; y < height; y++) {
        const up = y > 0 ? width : 0;
        const down = y < height - 1 ? width : 0;
        for (let x = 0; x < width; x++, index++) {
            const horizontal = plane[x > 0 ? index - 1 : index] - plane[x < width - 1 ? index + 1 : index];
            const vertical = plane[index - up] - plane[index + down];
            slopes[index] = (horizontal < 0 ? -horizontal : horizontal) + (vertical < 0 ? -vertical : vertical);
        }
    }
    return slopes;
}
