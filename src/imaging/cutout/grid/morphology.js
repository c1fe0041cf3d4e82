// Grayscale morphology with a square element on planes: Uint8Arrays with one value per grid cell.

function dilateLine(plane, first, last, stride) {
    let previous = plane[first];
    let current = previous;
    for (let index = first; index < last; index += stride) {
        const next = plane[index + stride];
        const neighbor = previous > next ? previous : next;
        if (neighbor > current) {
            plane[index] = neighbor;
        }
        previous = current;
        current = next;
    }
    plane[last] = Math.max(previous, current);
}

function invertPlane(plane) {
    for (let index = plane.length - 1; index >= 0; index--) {
        plane[index] ^= 255;
    }
    return plane;
}

export function dilatePlane(plane, { width, height }, radius) {
    const dilated = plane.slice();
    for (let iteration = 0; iteration < radius; iteration++) {
        for (let y = 0; y < height; y++) {
            dilateLine(dilated, y * width, (y + 1) * width - 1, 1);
        }
        for (let x = 0; x < width; x++) {
            dilateLine(dilated, x, (height - 1) * width + x, width);
        }
    }
    return dilated;
}

/** Removes dark features up to 2 * `radius` cells wide and leaves wider ones, with their edges, in position. */
export function closePlane(plane, grid, radius) {
    return invertPlane(dilatePlane(invertPlane(dilatePlane(plane, grid, radius)), grid, radius));
}
