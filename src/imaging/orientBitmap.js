// An orientation is { isFlipped, quarterTurns }: a horizontal flip, followed by 0 to 3 clockwise quarter turns.
import { createBitmap, getPixelView } from './bitmap.js';

export function getOrientedSize({ width, height }, { quarterTurns }) {
    return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Maps a vector in the oriented image back to the original image. The y axis points down. */
export function unorientVector(vector, { isFlipped, quarterTurns }) {
    let { x, y } = vector;
    for (let turn = 0; turn < quarterTurns; turn++) {
        [x, y] = [y, -x];
    }
    return { x: isFlipped ? -x : x, y };
}

export function orientBitmap(bitmap, orientation) {
    if (!orientation.isFlipped && orientation.quarterTurns === 0) {
        return bitmap;
    }
    const result = createBitmap(getOrientedSize(bitmap, orientation));
    const { width, height } = result;
    const [input, output] = [getPixelView(bitmap), getPixelView(result)];
    const [columnStep, rowStep] = [
        { x: 1, y: 0 },
        { x: 0, y: 1 },
    ]
        .map((axis) => unorientVector(axis, orientation))
        .map(({ x, y }) => y * bitmap.width + x);
    // The two images share their center, which fixes the input index of the output's first pixel.
    const firstIndex = (input.length - 1 - (width - 1) * columnStep - (height - 1) * rowStep) / 2;
    for (let y = 0, outputIndex = 0; y < height; y++) {
        for (let x = 0, inputIndex = firstIndex + y * rowStep; x < width; x++, inputIndex += columnStep) {
            output[outputIndex++] = input[inputIndex];
        }
    }
    return result;
}
