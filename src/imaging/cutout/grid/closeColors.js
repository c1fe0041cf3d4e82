// Color morphology with a 3x3 element. A color's top byte is its gray level, so comparing words orders them by it.
const DILATION = 0;
// Erosion is the dilation of the complement.
const EROSION = ~0;

// The 3x3 maximum of the values XOR `complement`. `padded` has one more cell on every side than the result's grid.
function filterColors(padded, { width, height }, complement) {
    const filtered = new Int32Array(width * height);
    const stride = width + 2;
    for (let y = 0, targetIndex = 0; y < height; y++) {
        let left = 0;
        let center = 0;
        for (let x = -2, index = (y + 1) * stride; x < width; x++, index++) {
            const above = padded[index - stride] ^ complement;
            const middle = padded[index] ^ complement;
            const below = padded[index + stride] ^ complement;
            const outer = above > below ? above : below;
            const right = outer > middle ? outer : middle;
            if (x >= 0) {
                const side = left > right ? left : right;
                filtered[targetIndex++] = (side > center ? side : center) ^ complement;
            }
            left = center;
            center = right;
        }
    }
    return filtered;
}

// Adds `margin` cells on every side that repeat the border.
function padColors(colors, { width, height }, margin) {
    const paddedWidth = width + 2 * margin;
    const padded = new Int32Array(paddedWidth * (height + 2 * margin));
    for (let y = -margin, origin = 0; y < height + margin; y++, origin += paddedWidth) {
        const sourceOrigin = Math.max(0, Math.min(height - 1, y)) * width;
        padded.fill(colors[sourceOrigin], origin, origin + margin);
        padded.set(colors.subarray(sourceOrigin, sourceOrigin + width), origin + margin);
        padded.fill(colors[sourceOrigin + width - 1], origin + margin + width, origin + paddedWidth);
    }
    return padded;
}

/**
 * Morphological closing: removes dark features up to 2 * `radius` cells wide and leaves the edges of wider ones in
 * position. A feature that runs along the border counts as continuing beyond it.
 */
export function closeColors(colors, grid, radius) {
    let closed = padColors(colors, grid, 2 * radius);
    for (let margin = 2 * radius - 1; margin >= 0; margin--) {
        const paddedGrid = { width: grid.width + 2 * margin, height: grid.height + 2 * margin };
        closed = filterColors(closed, paddedGrid, margin >= radius ? DILATION : EROSION);
    }
    return closed;
}
