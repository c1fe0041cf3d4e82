const SAMPLE_SPACING_PIXELS = 13;
const KEPT_FRACTION = 0.8;
// The mean of the smallest 80% of |x| for a standard normal x.
const TRIMMED_MEAN_PER_SIGMA = 0.559;

/**
 * Returns the standard deviation of the sensor noise in gray levels. It is a trimmed mean of the diagonal Haar
 * wavelet, which holds all of the noise but little of a picture's shading and edges.
 */
export function estimateNoise({ width, height, pixels }) {
    const details = [];
    for (let y = 0; y < height - 1; y += SAMPLE_SPACING_PIXELS) {
        for (let x = 0; x < width - 1; x += SAMPLE_SPACING_PIXELS) {
            const top = y * width + x;
            details.push(Math.abs(pixels[top] - pixels[top + 1] - pixels[top + width] + pixels[top + width + 1]) / 2);
        }
    }
    const keptCount = Math.ceil(details.length * KEPT_FRACTION);
    const kept = Float32Array.from(details).sort().subarray(0, keptCount);
    return kept.reduce((sum, value) => sum + value, 0) / keptCount / TRIMMED_MEAN_PER_SIGMA;
}
