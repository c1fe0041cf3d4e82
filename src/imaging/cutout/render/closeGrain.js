import { getCellIndexOfPixel, isSurrounded } from '../grid/cellGeometry.js';
import { fillHoles } from '../mask/fillHoles.js';
import { dilateMask, erodeMask } from '../mask/morphology.js';
import { scaleLength } from '../pixels.js';

// Lengths are fractions of the long side.
const GRAIN_RADIUS_FRACTION = 0.001;
// Between strokes a larger hole may be the loop of a letter.
const STROKE_HOLE_FRACTION = 0.005;
const SOLID_HOLE_FRACTION = 0.022;

/** Closes the cracks and pinholes that crayon leaves in `mask`, and shrinks the result by `inset` pixels. */
export function closeGrain(mask, { grid, isSolid }, inset) {
    const { width, height } = mask;
    const radius = Math.round(GRAIN_RADIUS_FRACTION * Math.max(width, height));
    const isGrain = ({ area, runs: [firstIndex], isOnBorder }) => {
        const isInSolidArea = isSurrounded(isSolid, getCellIndexOfPixel(grid, firstIndex, mask), grid);
        return (
            !isOnBorder && area <= scaleLength(mask, isInSolidArea ? SOLID_HOLE_FRACTION : STROKE_HOLE_FRACTION) ** 2
        );
    };
    return erodeMask(fillHoles(dilateMask(mask, radius), isGrain), radius + inset);
}
