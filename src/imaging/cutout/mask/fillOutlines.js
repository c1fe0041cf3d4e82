import { scaleLength } from '../pixels.js';
import { fillHoles } from './fillHoles.js';
import { filterComponents } from './filterComponents.js';
import { dilateMask } from './morphology.js';
import { invertMask, uniteMasks } from './runMask.js';

// Half the widths of the bridged gaps, as fractions of the long side. The small one serves small shapes.
const GAP_RADIUS_FRACTIONS = [0.003, 0.009];
// A region is an interior only if it is much wider than its gap. This leaves the space between two legs open.
const MIN_CORE_AREA_PER_SQUARED_RADIUS = 4;

function fillTrappedRegions(mask, radius) {
    const minArea = MIN_CORE_AREA_PER_SQUARED_RADIUS * radius ** 2;
    const isTrapped = ({ area, isOnBorder }) => !isOnBorder && area >= minArea;
    const cores = filterComponents(invertMask(dilateMask(mask, radius)), isTrapped, { connectivity: 4 });
    const hasCores = cores.rows.some((row) => row.length > 0);
    return hasCores ? fillHoles(uniteMasks(mask, dilateMask(cores, radius + 1))) : mask;
}

/**
 * Returns `strokes` with every region that they enclose, or nearly enclose. Trapped-ball filling: a region is filled
 * if a square inside it cannot slide out to the frame. The outer contour of the strokes is not altered.
 */
export function fillOutlines(strokes) {
    const radii = GAP_RADIUS_FRACTIONS.map((fraction) => scaleLength(strokes, fraction));
    return radii.reduce(fillTrappedRegions, fillHoles(strokes));
}
