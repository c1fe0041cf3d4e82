// Contrast is how much of the paper's light a pixel absorbs, from 0 (paper) to 255 (black).

// Added to the paper's level, so that sensor noise in deep shadow is not amplified without limit.
const DARK_OFFSET = 12;

function computeContrast(pixel, paperRed, paperGreen, paperBlue, gain) {
    const red = paperRed - (pixel & 255);
    const green = paperGreen - ((pixel >> 8) & 255);
    const blue = paperBlue - ((pixel >> 16) & 255);
    const redOrGreen = red > green ? red : green;
    const strongest = redOrGreen > blue ? redOrGreen : blue;
    return ((red + green + green + 3 * strongest) * gain) >> 12;
}

const computeGain = (red, green, blue) => ((255 << 12) / (2 * (red + green + blue) + 6 * DARK_OFFSET)) | 0;

/** Returns the contrast of each cell's darkest sample. */
export function measureCellContrast({ darkestPixels }, { planes: [red, green, blue], isTable }) {
    const contrast = new Uint8ClampedArray(darkestPixels.length);
    for (let index = contrast.length - 1; index >= 0; index--) {
        if (!isTable[index]) {
            const gain = computeGain(red[index], green[index], blue[index]);
            contrast[index] = computeContrast(darkestPixels[index], red[index], green[index], blue[index], gain);
        }
    }
    return contrast;
}

/** Returns the contrast of each pixel in the cells `cellIndices`, and 0 elsewhere. */
export function measurePixelContrast({ width, height, pixels }, { grid, planes }, cellIndices) {
    const { cellSize } = grid;
    const contrast = new Uint8ClampedArray(pixels.length);
    for (const cellIndex of cellIndices) {
        const left = (cellIndex % grid.width) * cellSize;
        const top = Math.floor(cellIndex / grid.width) * cellSize;
        const right = Math.min(width, left + cellSize);
        const bottom = Math.min(height, top + cellSize);
        const red = planes[0][cellIndex];
        const green = planes[1][cellIndex];
        const blue = planes[2][cellIndex];
        const gain = computeGain(red, green, blue);
        for (let y = top; y < bottom; y++) {
            for (let index = y * width + left, end = y * width + right; index < end; index++) {
                contrast[index] = computeContrast(pixels[index], red, green, blue, gain);
            }
        }
    }
    return contrast;
}
