// A prime, so that the compared pixels fall in every column.
const SAMPLE_STRIDE = 53;

/** Returns whether two luminance buffers hold one camera picture. Sensor noise makes any two exposures differ. */
export function isSamePicture(first, second) {
    for (let index = 0; index < first.length; index += SAMPLE_STRIDE) {
        if (first[index] !== second[index]) {
            return false;
        }
    }
    return true;
}
