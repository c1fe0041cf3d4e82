import { applyPalette, GIFEncoder, quantize } from 'gifenc';
import { computeFrameLayout } from '../utilities/computeFrameLayout.js';
import { getLongSide } from '../utilities/geometry.js';
import { getCycleLength, getFrameIndex } from '../utilities/playback.js';
import { getPixelView, MIN_VISIBLE_ALPHA } from './bitmap.js';

const MAX_SIDE_PX = 480;
const MAX_COLOR_COUNT = 63;
const COLOR_FORMAT = 'rgb444';
const DISPOSE_TO_BACKGROUND = 2;
// GIF has one bit of alpha, so partial alpha is ordered-dithered over 2x2 pixels. Low thresholds keep thin lines whole.
const ALPHA_THRESHOLDS = [
    [MIN_VISIBLE_ALPHA, 160],
    [192, 64],
];

/** Returns the colors of the visible pixels, packed together, and each one's index on the canvas. */
function collectVisiblePixels(bitmap, rect, canvasWidth) {
    const { width, height, data } = bitmap;
    const pixels = getPixelView(bitmap);
    const colors = new Int32Array(pixels.length);
    const canvasIndices = new Int32Array(pixels.length);
    let count = 0;
    for (let y = 0, index = 0; y < height; y++) {
        const thresholds = ALPHA_THRESHOLDS[y % 2];
        for (let x = 0; x < width; x++, index++) {
            if (data[index * 4 + 3] >= thresholds[x % 2]) {
                colors[count] = pixels[index];
                canvasIndices[count++] = (rect.y + y) * canvasWidth + rect.x + x;
            }
        }
    }
    return { rgba: new Uint8Array(colors.buffer.slice(0, count * 4)), canvasIndices };
}

/** Quantizes only the visible pixels, which are a small part of a drawing. Palette index 0 is transparent. */
function quantizeFrame(bitmap, rect, canvasSize) {
    const { rgba, canvasIndices } = collectVisiblePixels(bitmap, rect, canvasSize.width);
    // quantize throws on empty input.
    const colors = rgba.length === 0 ? [] : quantize(rgba, MAX_COLOR_COUNT, { format: COLOR_FORMAT });
    const colorIndices = applyPalette(rgba, colors, COLOR_FORMAT);
    const indices = new Uint8Array(canvasSize.width * canvasSize.height);
    for (let index = 0; index < colorIndices.length; index++) {
        indices[canvasIndices[index]] = colorIndices[index] + 1;
    }
    return { indices, palette: [[255, 255, 255], ...colors] };
}

/**
 * Encodes one cycle of an animation as a looping transparent GIF, and resolves to its bytes.
 * `decodeFrame(frame, size)` resolves to a frame's bitmap at that size. `onProgress` gets values from 0 to 1.
 */
export async function encodeGif({ frames, playback }, { decodeFrame, onProgress }) {
    const layout = computeFrameLayout(frames, Math.min(1, MAX_SIDE_PX / getLongSide(computeFrameLayout(frames))));
    const cycleLength = getCycleLength(playback);
    const frameDurationMs = 1000 / playback.fps;
    // GIF delays are whole centiseconds. Rounding the start times instead of the delays keeps the average rate.
    const getStartMs = (cycleIndex) => Math.round((cycleIndex * frameDurationMs) / 10) * 10;
    const encoder = GIFEncoder();
    const quantizedFrames = [];

    for (let cycleIndex = 0; cycleIndex < cycleLength; cycleIndex++) {
        const frameIndex = getFrameIndex(playback, (cycleIndex + 0.5) * frameDurationMs);
        const rect = layout.rects[frameIndex];
        quantizedFrames[frameIndex] ??= quantizeFrame(await decodeFrame(frames[frameIndex], rect), rect, layout);
        encoder.writeFrame(quantizedFrames[frameIndex].indices, layout.width, layout.height, {
            palette: quantizedFrames[frameIndex].palette,
            delay: getStartMs(cycleIndex + 1) - getStartMs(cycleIndex),
            transparent: true,
            dispose: DISPOSE_TO_BACKGROUND,
        });
        onProgress((cycleIndex + 1) / cycleLength);
    }
    encoder.finish();
    return encoder.bytes();
}
