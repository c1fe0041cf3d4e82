import { Matrix3 } from 'three';
import { warpImage } from '../image/warpImage.js';

/** One row of cells fits in a 32-bit integer. */
export const SIGN_MAP_SIZE = 32;

const SURROUND_CELLS = 2;
const BORDERED_SIZE = SIGN_MAP_SIZE + 2 * SURROUND_CELLS;
const MIN_CONTRAST_GRAY_LEVELS = 0.4;

/**
 * Renders the plane around `center` from above, as `view` { pyramid, camera } shows it, with one bit for each cell:
 * whether it is brighter than its surround (Nishihara's sign of the Laplacian). Exposure does not change the bits.
 * Returns { signs, masks }: one integer for each row along z, where bit i is column i along x. A mask bit is set
 * where the cell is in view and has contrast.
 */
export function renderSignMap(view, center, cellMeters) {
    const samples = renderTopView(view, center, cellMeters);
    const signs = new Int32Array(SIGN_MAP_SIZE);
    const masks = new Int32Array(SIGN_MAP_SIZE);
    const rowStep = SURROUND_CELLS * BORDERED_SIZE;
    for (let row = 0; row < SIGN_MAP_SIZE; row++) {
        for (let column = 0; column < SIGN_MAP_SIZE; column++) {
            const index = (row + SURROUND_CELLS) * BORDERED_SIZE + column + SURROUND_CELLS;
            const rowSum = samples[index - SURROUND_CELLS] + samples[index + SURROUND_CELLS];
            const contrast = samples[index] - (rowSum + samples[index - rowStep] + samples[index + rowStep]) / 4;
            if (Math.abs(contrast) > MIN_CONTRAST_GRAY_LEVELS) {
                masks[row] |= 1 << column;
                signs[row] |= contrast > 0 ? 1 << column : 0;
            }
        }
    }
    return { signs, masks };
}

function renderTopView({ pyramid, camera }, center, cellMeters) {
    const radius = (cellMeters * (BORDERED_SIZE - 1)) / 2;
    const cellToPlane = new Matrix3(cellMeters, 0, center.x - radius, 0, cellMeters, center.z - radius, 0, 0, 1);
    const footprintPixels = cellMeters * camera.computeMagnification(camera.computeDistance(center));
    return warpImage(pyramid, cellToPlane.premultiply(camera.getHomography()), {
        size: BORDERED_SIZE,
        footprintPixels,
    });
}
