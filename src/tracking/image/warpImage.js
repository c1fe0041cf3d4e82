import { chooseLevel, sampleImage } from './pyramid.js';

/**
 * Returns `size` x `size` samples of a pyramid, row by row, with NaN outside the picture. `homography` maps a sample's
 * (column, row, 1) to its frame pixel, and `footprintPixels` is the spacing of the samples in frame pixels.
 */
export function warpImage(pyramid, homography, { size, footprintPixels }) {
    const image = pyramid[chooseLevel(footprintPixels)];
    const { elements } = homography;
    const samples = [];
    for (let row = 0; row < size; row++) {
        let x = elements[3] * row + elements[6];
        let y = elements[4] * row + elements[7];
        let w = elements[5] * row + elements[8];
        for (let column = 0; column < size; column++) {
            samples.push(w > 0 ? sampleImage(image, x / w, y / w) : NaN);
            x += elements[0];
            y += elements[1];
            w += elements[2];
        }
    }
    return samples;
}
