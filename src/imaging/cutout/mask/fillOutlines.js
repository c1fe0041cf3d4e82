import { scaleLength } from '../pixels.js';
import { fillHoles } from './fillHoles.js';
import { isCutShape } from './isCutShape.js';
import { labelComponents } from './labelComponents.js';
import { dilateMask } from './morphology.js';
import { invertMask, uniteMasks } from './runMask.js';

// `radiusFraction` is half the width of the bridged gap, as a fraction of the long side. A region is an interior only
// if it is much wider than its gap: `minCoreArea` is in squared radii. This leaves the space between two legs open.
const GAPS = [
    { radiusFraction: 0.003, minCoreArea: 2 },
    { radiusFraction: 0.009, minCoreArea: 2 },
];
// Faint ink also vanishes for a stretch, along a rule or in a shadow.
const FAINT_INK_GAPS = [...GAPS, { radiusFraction: 0.025, minCoreArea: 8 }];

function fillTrappedRegions(mask, { radiusFraction, minCoreArea }) {
    const radius = scaleLength(mask, radiusFraction);
    const minArea = minCoreArea * radius ** 2;
    const { components, selectComponents } = labelComponents(invertMask(dilateMask(mask, radius)), { connectivity: 4 });
    const cores = components.filter((core) => core.area >= minArea && (!core.isOnBorder || isCutShape(core, mask)));
    return cores.length > 0 ? fillHoles(uniteMasks(mask, dilateMask(selectComponents(cores), radius + 1))) : mask;
}

/**
 * Returns `strokes` with every region that they enclose, or nearly enclose. Trapped-ball filling: a region is filled if
 * a square inside it cannot slide out to the frame, or does so only where the frame cuts the shape. The outer contour
 * of the strokes is not altered.
 */
export function fillOutlines(strokes, { isFaintInk }) {
    return (isFaintInk ? FAINT_INK_GAPS : GAPS).reduce(fillTrappedRegions, fillHoles(strokes));
}
