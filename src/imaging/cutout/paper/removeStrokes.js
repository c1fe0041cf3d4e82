import { closeColors } from '../grid/closeColors.js';
import { findRegions } from '../grid/findRegions.js';
import { splitPlanes } from '../grid/planes.js';
import { computeShare } from '../statistics.js';
import { hasPenumbra } from './hasPenumbra.js';
import { sampleBoundarySteps } from './sampleBoundarySteps.js';

// With fewer cells on the long side, two cells are as wide as a thick stroke.
const MIN_FINE_GRID_CELLS = 100;
const MIN_RIDGE_DEPTH_PERCENT = 6;
const MAX_GRADUAL_STEP_SHARE = 0.15;

// The areas that only the wide closing removes, except those with a penumbra, such as the shadow of a finger.
function findThickStrokes(background, wideColors) {
    const { grid } = background;
    const levels = background.planes[1];
    const maxPercent = 100 - MIN_RIDGE_DEPTH_PERCENT;
    const isRidge = new Uint8Array(levels.length);
    for (let index = levels.length - 1; index >= 0; index--) {
        if (100 * levels[index] < maxPercent * ((wideColors[index] >> 8) & 255)) {
            isRidge[index] = 1;
        }
    }
    const isRim = (neighborIndex, index) =>
        !isRidge[neighborIndex] && 100 * levels[index] < maxPercent * levels[neighborIndex];
    const isGradual = ({ innerIndex, outerIndex }) => hasPenumbra(background, innerIndex, outerIndex);
    return findRegions(isRidge, grid).filter((ridge) => {
        const steps = sampleBoundarySteps(ridge, isRim, levels, grid);
        return steps.length > 0 && computeShare(steps, isGradual) <= MAX_GRADUAL_STEP_SHARE;
    });
}

/** Returns the red, green and blue planes of the cells without strokes, but with shadows and solid areas. */
export function removeStrokes(image, { grid, means }) {
    const planes = splitPlanes(closeColors(means, grid, 1));
    if (Math.max(grid.width, grid.height) >= MIN_FINE_GRID_CELLS) {
        const wideColors = closeColors(means, grid, 2);
        const strokeCells = findThickStrokes({ image, grid, planes }, wideColors).flat();
        planes.forEach((plane, channel) =>
            strokeCells.forEach((index) => (plane[index] = wideColors[index] >> (8 * channel))),
        );
    }
    return planes;
}
