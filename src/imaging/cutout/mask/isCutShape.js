import { scaleLength } from '../pixels.js';

// A region's width is compared at the frame and this far inside it, as a fraction of the long side.
const INSET_FRACTION = 0.03;
// Pixels of width gained per pixel of inset. Parallel strokes, such as two legs, gain none.
const MIN_WIDENING = 0.3;
// The diameter is the square root of the area.
const MAX_CUT_PER_DIAMETER = 1.5;
// A region with this share of the frame and a shorter cut is the drawing's body, whatever the angle of its outline.
const MIN_BODY_AREA_SHARE = 0.2;
const MAX_BODY_CUT_PER_DIAMETER = 0.8;

// The region's pixel count on the row or column `inset` pixels from the top, bottom, left and right side.
function measureWidths({ runs }, { width, height }, inset) {
    const widths = [0, 0, 0, 0];
    for (let position = 0; position < runs.length; position += 2) {
        const start = runs[position] % width;
        const end = start + runs[position + 1] - runs[position];
        const y = (runs[position] - start) / width;
        widths[0] += y === inset ? end - start : 0;
        widths[1] += y === height - 1 - inset ? end - start : 0;
        widths[2] += start <= inset && end > inset ? 1 : 0;
        widths[3] += start < width - inset && end >= width - inset ? 1 : 0;
    }
    return widths;
}

/**
 * Tells whether a background `region` is a shape that the frame cuts open: its outline converges, to close beyond it.
 */
export function isCutShape(region, frame) {
    const cutWidths = measureWidths(region, frame, 0);
    const diameter = Math.sqrt(region.area);
    const cutPerDiameter = cutWidths.reduce((sum, width) => sum + width) / diameter;
    if (cutPerDiameter > MAX_CUT_PER_DIAMETER) {
        return false;
    }
    const areaShare = region.area / (frame.width * frame.height);
    if (areaShare >= MIN_BODY_AREA_SHARE && cutPerDiameter <= MAX_BODY_CUT_PER_DIAMETER) {
        return true;
    }
    const inset = Math.min(scaleLength(frame, INSET_FRACTION), Math.ceil(diameter / 3));
    const innerWidths = measureWidths(region, frame, inset);
    return cutWidths.every((cutWidth, side) => cutWidth === 0 || innerWidths[side] - cutWidth >= MIN_WIDENING * inset);
}
