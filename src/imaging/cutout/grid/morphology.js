// Grayscale morphology with a square element on planes: byte arrays with one value per grid cell.
import { forEachScanLine } from './forEachScanLine.js';

const DILATION = 0;
// Erosion is the dilation of the complement.
const EROSION = 255;

// Sliding maximum of the values XOR `complement`, in place. The window lives in locals, so each cell is read once.
function filterLine(plane, first, last, stride, radius, complement) {
    let center = plane[first] ^ complement;
    let after = first < last ? plane[first + stride] ^ complement : 0;
    let before = 0;
    let farBefore = 0;
    for (let index = first, farIndex = first + 2 * stride; index <= last; index += stride, farIndex += stride) {
        const farAfter = farIndex <= last ? plane[farIndex] ^ complement : 0;
        let maximum = before > after ? before : after;
        if (radius === 2) {
            const farMaximum = farBefore > farAfter ? farBefore : farAfter;
            maximum = farMaximum > maximum ? farMaximum : maximum;
        }
        if (maximum > center) {
            plane[index] = maximum ^ complement;
        }
        farBefore = before;
        before = center;
        center = after;
        after = farAfter;
    }
}

function filterPlane(plane, grid, radius, complement) {
    forEachScanLine(grid, (first, last, stride) => filterLine(plane, first, last, stride, radius, complement));
    return plane;
}

// Adds `margin` cells on every side that repeat the border.
function padPlane(plane, { width, height }, margin) {
    const paddedWidth = width + 2 * margin;
    const padded = new Uint8Array(paddedWidth * (height + 2 * margin));
    for (let y = -margin, origin = 0; y < height + margin; y++, origin += paddedWidth) {
        const sourceOrigin = Math.max(0, Math.min(height - 1, y)) * width;
        padded.fill(plane[sourceOrigin], origin, origin + margin);
        padded.set(plane.subarray(sourceOrigin, sourceOrigin + width), origin + margin);
        padded.fill(plane[sourceOrigin + width - 1], origin + margin + width, origin + paddedWidth);
    }
    return padded;
}

/** Gives each cell the maximum of its 3x3 neighborhood. */
export const dilatePlane = (plane, grid) => filterPlane(plane.slice(), grid, 1, DILATION);

/**
 * Removes dark features up to 2 * `radius` cells wide and leaves the edges of wider ones in position. A feature that
 * runs along the border counts as continuing beyond it. `radius` is 1 or 2.
 */
export function closePlane(plane, grid, radius) {
    const paddedGrid = { width: grid.width + 2 * radius, height: grid.height + 2 * radius };
    const padded = padPlane(plane, grid, radius);
    filterPlane(padded, paddedGrid, radius, DILATION);
    filterPlane(padded, paddedGrid, radius, EROSION);
    const closed = new Uint8Array(plane.length);
    for (let y = 0; y < grid.height; y++) {
        const origin = (y + radius) * paddedGrid.width + radius;
        closed.set(padded.subarray(origin, origin + grid.width), y * grid.width);
    }
    return closed;
}
