import { getContainScale, getLongSide } from './geometry.js';

const BOX_FRACTION = 0.88;
const PREVIEW_ASPECT = 3 / 4;

/** Returns the side of the centered square framing box, in the units of `viewportSize`. */
export function getFramingBoxSide(viewportSize) {
    return Math.round(Math.min(viewportSize.width, viewportSize.height) * BOX_FRACTION);
}

/**
 * Returns the size of a portrait camera preview that covers `viewportSize`. iOS crops a photo to the preview's aspect,
 * so a portrait preview makes every photo's long side the phone's long side, whichever way gravity rotated the file.
 */
export function getPreviewSize(viewportSize) {
    const width = Math.max(viewportSize.width, viewportSize.height * PREVIEW_ASPECT);
    return { width, height: width / PREVIEW_ASPECT };
}

/** Returns the pixels of a photo that the framing box enclosed. The preview shows the photo centered and covering. */
export function getFramingCropRect(photoSize, viewportSize) {
    const portraitPhotoSize = { width: Math.min(photoSize.width, photoSize.height), height: getLongSide(photoSize) };
    const pixelsPerPoint = getContainScale(getPreviewSize(viewportSize), portraitPhotoSize);
    const side = Math.round(getFramingBoxSide(viewportSize) * pixelsPerPoint);
    return {
        x: Math.floor((photoSize.width - side) / 2),
        y: Math.floor((photoSize.height - side) / 2),
        width: side,
        height: side,
    };
}
