import { getRectCenter } from '../utilities/geometry.js';
import { cropBitmap, MIN_VISIBLE_ALPHA } from './bitmap.js';

function hasVisiblePixel(data, startIndex, indexStep, pixelCount) {
    const endOffset = (startIndex + indexStep * pixelCount) * 4;
    for (let offset = startIndex * 4 + 3; offset < endOffset; offset += indexStep * 4) {
        if (data[offset] >= MIN_VISIBLE_ALPHA) {
            return true;
        }
    }
    return false;
}

function findVisibleRange(length, isVisible) {
    let start = 0;
    let end = length;
    while (start < end && !isVisible(start)) {
        start++;
    }
    while (end > start && !isVisible(end - 1)) {
        end--;
    }
    return [start, end - start];
}

/**
 * Crops `bitmap` to its visible pixels. Returns { bitmap, centerShift }, where `centerShift` is the new center
 * relative to the old one, or null when no pixel is visible.
 */
export function trimBitmap(bitmap) {
    const { data, width: stride } = bitmap;
    const [y, height] = findVisibleRange(bitmap.height, (row) => hasVisiblePixel(data, row * stride, 1, stride));
    if (height === 0) {
        return null;
    }
    const [x, width] = findVisibleRange(stride, (column) => hasVisiblePixel(data, y * stride + column, stride, height));
    const rect = { x, y, width, height };
    const center = getRectCenter(rect);
    return {
        bitmap: cropBitmap(bitmap, rect),
        centerShift: { x: center.x - bitmap.width / 2, y: center.y - bitmap.height / 2 },
    };
}
