import { scaleLength } from '../pixels.js';
import { fillHoles } from './fillHoles.js';
import { labelComponents } from './labelComponents.js';
import { dilateMask } from './morphology.js';
import { forEachRun, invertMask, uniteMasks } from './runMask.js';

// Half the widths of the bridged gaps, as fractions of the long side. The small one serves small shapes.
const GAP_RADIUS_FRACTIONS = [0.003, 0.009];
// A region is an interior only if it is much wider than its gap. This leaves the space between two legs open.
const MIN_CORE_AREA_PER_SQUARED_RADIUS = 2;
// A shape that the frame cuts is this many times wider and taller than the cut, because its outline converges.
const MIN_SIZE_PER_CUT_LENGTH = 1.15;
// Below this share of the drawing's area, a region at the frame is as likely the space between two limbs.
const MIN_CUT_AREA_SHARE = 0.5;

function isCutShape({ runs }, { width, height }) {
    let cutLength = 0;
    let left = width;
    let right = 0;
    for (let position = 0; position < runs.length; position += 2) {
        const y = Math.floor(runs[position] / width);
        const start = runs[position] - y * width;
        const end = runs[position + 1] - y * width;
        cutLength += y === 0 || y === height - 1 ? end - start : Number(start === 0) + Number(end === width);
        left = Math.min(left, start);
        right = Math.max(right, end);
    }
    const rowCount = (runs[runs.length - 1] - runs[0]) / width;
    return Math.min(right - left, rowCount) >= MIN_SIZE_PER_CUT_LENGTH * cutLength;
}

function fillCutShapes(mask) {
    const { width, height, rows } = mask;
    const isOnFrame = (row, y) =>
        row[0] === 0 || row[row.length - 1] === width || (row.length > 0 && (y === 0 || y === height - 1));
    if (!rows.some(isOnFrame)) {
        return mask;
    }
    let maskArea = 0;
    forEachRun(mask, (startIndex, endIndex) => (maskArea += endIndex - startIndex));
    return fillHoles(mask, (region) => region.area >= MIN_CUT_AREA_SHARE * maskArea && isCutShape(region, mask));
}

function fillTrappedRegions(mask, radius) {
    const minArea = MIN_CORE_AREA_PER_SQUARED_RADIUS * radius ** 2;
    const { components, selectComponents } = labelComponents(invertMask(dilateMask(mask, radius)), { connectivity: 4 });
    const cores = components.filter(({ area, isOnBorder }) => !isOnBorder && area >= minArea);
    return cores.length > 0 ? fillHoles(uniteMasks(mask, dilateMask(selectComponents(cores), radius + 1))) : mask;
}

/**
 * Returns `strokes` with every region that they enclose, or nearly enclose. Trapped-ball filling: a region is filled
 * if a square inside it cannot slide out to the frame. The outer contour of the strokes is not altered.
 */
export function fillOutlines(strokes) {
    const radii = GAP_RADIUS_FRACTIONS.map((fraction) => scaleLength(strokes, fraction));
    return fillCutShapes(radii.reduce(fillTrappedRegions, fillHoles(strokes)));
}
