// Coordinates (u, v) and ridge depths are those of createRidgeView.
import { createRidgeView } from './createRidgeView.js';
import { traceLine } from './traceLine.js';

// Fractions of the searched axis.
const SCAN_POSITIONS = [0.5, 0.25, 0.75];
// On a ruled sheet, further scans meet the lines that only cross a corner.
const CORNER_SCAN_POSITIONS = [0.09, 0.91, 0.05, 0.95, 0.02, 0.98];
const MIN_RULED_LINE_COUNT = 4;
const MIN_FAMILY_SLOPE_DIFFERENCE = 0.5;
const SEED_PER_MIN_DEPTH = 2.25;
const MAX_SEED_DEPTH = 140;

/** Returns the v of the polyline `points` at `u`, which must lie before its last point. */
export function interpolateLine(points, u) {
    const nextIndex = points.findIndex((point) => point.u > u);
    const from = points[nextIndex - 1];
    const to = points[nextIndex];
    return from.v + ((to.v - from.v) * (u - from.u)) / (to.u - from.u);
}

// The slopes of the nearest crossing and of the nearest one of another family, as a diagonal grid has two per axis.
function listNeighborSlopes(crossings, v) {
    if (crossings.length === 0) {
        return [];
    }
    const findNearest = (items) => items.reduce((a, b) => (Math.abs(a.v - v) < Math.abs(b.v - v) ? a : b));
    const { slope } = findNearest(crossings);
    const others = crossings.filter((other) => Math.abs(other.slope - slope) > MIN_FAMILY_SLOPE_DIFFERENCE);
    return others.length > 0 ? [slope, findNearest(others).slope] : [slope];
}

// Adds to `lines` those that cross the scan line at `u`.
function scanColumn(view, u, lines) {
    const { vCount, measureDepth, isVisible } = view;
    const minSeedDepth = Math.round(SEED_PER_MIN_DEPTH * view.minDepth);
    const isTraced = new Uint8Array(vCount);
    const crossings = [];
    const addCrossing = (line) => {
        const v = Math.round(interpolateLine(line.points, u));
        isTraced.fill(1, Math.max(0, v - 2), Math.max(0, v + 3));
        crossings.push({ v, slope: line.slope });
    };
    lines.forEach(addCrossing);
    for (let v = 0; v < vCount; v++) {
        const depth = isTraced[v] ? 0 : measureDepth(u, v);
        const isSeed =
            depth >= minSeedDepth && depth <= MAX_SEED_DEPTH && depth >= measureDepth(u, v + 1) && isVisible(u, v);
        const line = isSeed && traceLine(view, { u, v, depth }, listNeighborSlopes(crossings, v));
        if (line) {
            lines.push(line);
            addCrossing(line);
        }
    }
}

/**
 * Finds the thin, nearly straight dark lines that cross the whole sheet within 45 degrees of one axis, by ridge
 * following from a few scan lines. `isHidden(x, y)` tells where a line cannot be seen. Each line has the `hits` where
 * it was seen, their `hitShare` of its visible length, its `slope`, and `points`, the hits extended from frame to
 * frame.
 */
export function traceLines(image, isVertical, isHidden) {
    const view = createRidgeView(image, isVertical, isHidden);
    const lines = [];
    const scanAt = (position) => scanColumn(view, Math.floor(position * view.uCount), lines);
    SCAN_POSITIONS.forEach(scanAt);
    if (lines.length >= MIN_RULED_LINE_COUNT) {
        CORNER_SCAN_POSITIONS.forEach(scanAt);
    }
    return lines.map((line) => ({ ...line, isVertical }));
}
