import { filterComponents } from './filterComponents.js';
import { invertMask } from './runMask.js';

/** Sets the background regions of up to `maxArea` pixels that do not reach the frame. */
export function fillHoles(mask, maxArea = Infinity) {
    const isBackground = ({ area, isOnBorder }) => isOnBorder || area > maxArea;
    return invertMask(filterComponents(invertMask(mask), isBackground, { connectivity: 4 }));
}
