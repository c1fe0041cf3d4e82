import { labelComponents } from './labelComponents.js';
import { invertMask } from './runMask.js';

const isEnclosed = ({ isOnBorder }) => !isOnBorder;

/** Sets the background components for which `isHole` holds: by default, those that do not reach the frame. */
export function fillHoles(mask, isHole = isEnclosed) {
    const { components, selectComponents } = labelComponents(invertMask(mask), { connectivity: 4 });
    const background = components.filter((component) => !isHole(component));
    return background.length === components.length ? mask : invertMask(selectComponents(background));
}
