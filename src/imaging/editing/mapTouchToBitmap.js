import { getContainScale } from '../../utilities/geometry.js';
import { getOrientedSize, unorientVector } from '../orientBitmap.js';

/** Returns the points per bitmap pixel at which the oriented bitmap fits the unzoomed canvas. */
export function getFitScale({ bitmapSize, canvasSize, orientation }) {
    return getContainScale(getOrientedSize(bitmapSize, orientation), canvasSize);
}

/**
 * Inverts the editor's view transform: flip, rotate and fit about the canvas center, then `zoom`, which is
 * { scale, translateX, translateY }. `touch` is in points from the canvas's top left corner.
 */
export function mapTouchToBitmap(touch, view) {
    const { bitmapSize, canvasSize, orientation, zoom } = view;
    const scale = getFitScale(view) * zoom.scale;
    const fromCenter = {
        x: (touch.x - canvasSize.width / 2 - zoom.translateX) / scale,
        y: (touch.y - canvasSize.height / 2 - zoom.translateY) / scale,
    };
    const { x, y } = unorientVector(fromCenter, orientation);
    return { x: x + bitmapSize.width / 2, y: y + bitmapSize.height / 2 };
}
