// Coordinates (u, v) and ridge depths are those of createRidgeView.
import { createRidgeView } from './createRidgeView.js';

// Fractions of the searched axis.
const SCAN_POSITIONS = [0.5, 0.25, 0.75];
// On a ruled sheet, further scans meet the lines that only cross a corner.
const CORNER_SCAN_POSITIONS = [0.09, 0.91, 0.05, 0.95, 0.02, 0.98];
const MIN_RULED_LINE_COUNT = 4;
const MIN_FAMILY_SLOPE_DIFFERENCE = 0.5;
const MIN_SEED_DEPTH = 9;
const MIN_RIDGE_DEPTH = 4;
const MAX_SEED_DEPTH = 140;
// A ridge this much deeper than at the seed is a stroke on the line, which would lead the trace astray.
const INK_PER_SEED_DEPTH = 1.5;
const INK_DEPTH_MARGIN = 20;
const SLOPE_BASELINE_STEPS = 16;
const SLOPE_PROBE_STEPS = 2;
const MAX_EXCESS_MISSES = 2;
const MIN_HIT_COUNT = 6;
const MIN_HIT_SHARE = 0.66;

// The slope along which the shallowest probe around the seed is deepest, or null if the ridge is not straight.
// Coarse to fine: only the directions that pass a near probe are probed further out.
function findSlope({ step, measureDepth }, { u, v, depth: seedDepth }) {
    const nearDistance = step >> 1;
    const probeDistances = [SLOPE_PROBE_STEPS * step, -SLOPE_PROBE_STEPS * step, step, -step, -nearDistance];
    let bestDepth = Math.max(MIN_RIDGE_DEPTH, seedDepth / 3);
    let bestSlope = null;
    for (let nearV = Math.round(v) - nearDistance, last = nearV + 2 * nearDistance; nearV <= last; nearV++) {
        const nearDepth = measureDepth(u + nearDistance, nearV);
        for (let offset = -0.5; offset < 0.5 && nearDepth > bestDepth; offset += 0.25) {
            const slope = (nearV + offset - v) / nearDistance;
            let depth = nearDepth;
            for (let probeIndex = 0; probeIndex < probeDistances.length && depth > bestDepth; probeIndex++) {
                const distance = probeDistances[probeIndex];
                depth = Math.min(depth, measureDepth(u + distance, Math.round(v + slope * distance)));
            }
            if (depth > bestDepth) {
                bestDepth = depth;
                bestSlope = slope;
            }
        }
    }
    return bestSlope;
}

// Returns the center of the ridge within one pixel of v, or null.
function findRidge({ measureDepth }, u, v) {
    const before = Math.max(0, measureDepth(u, v - 1));
    const center = Math.max(0, measureDepth(u, v));
    const after = Math.max(0, measureDepth(u, v + 1));
    return Math.max(before, center, after) >= MIN_RIDGE_DEPTH ? v + (after - before) / (before + center + after) : null;
}

// Ink on the line deepens the ridge, and ink beside it makes the depth negative.
function isNearInk({ measureDepth }, u, v, maxDepth) {
    const depth = Math.max(measureDepth(u, v - 1), measureDepth(u, v + 1));
    return depth > maxDepth || depth < -INK_DEPTH_MARGIN;
}

// Follows a ridge from `seed` to the frame, straight through whatever hides it.
function followRidge(view, seed, { slope: seedSlope, baselineSteps }, step) {
    const hits = [seed];
    const firstAnchor = { u: seed.u - baselineSteps * step, v: seed.v - baselineSteps * step * seedSlope };
    let slope = seedSlope;
    let missCount = 0;
    const maxDepth = INK_PER_SEED_DEPTH * seed.depth + INK_DEPTH_MARGIN;
    for (let u = seed.u + step; u >= 0 && u < view.uCount; u += step) {
        const last = hits[hits.length - 1];
        const predicted = last.v + slope * (u - last.u);
        if (!view.isVisible(u, Math.round(predicted)) || isNearInk(view, u, Math.round(predicted), maxDepth)) {
            continue;
        }
        const measured = findRidge(view, u, Math.round(predicted));
        if (measured !== null) {
            const v = (measured + predicted) / 2;
            const anchor = hits[hits.length - SLOPE_BASELINE_STEPS] ?? firstAnchor;
            slope = (v - anchor.v) / (u - anchor.u);
            hits.push({ u, v });
        } else if (++missCount > hits.length + MAX_EXCESS_MISSES) {
            return null;
        }
    }
    const last = hits[hits.length - 1];
    const endU = step > 0 ? view.uCount : 0;
    return { hits, missCount, end: { u: endU, v: last.v + slope * (endU - last.u) } };
}

// `direction` has the `slope` at the seed and the `baselineSteps` over which that was measured.
function traceLine(view, seed, direction) {
    const backward = followRidge(view, seed, direction, -view.step);
    const forward = backward && followRidge(view, seed, direction, view.step);
    if (!forward) {
        return null;
    }
    const hits = [...backward.hits.slice(1).reverse(), ...forward.hits];
    const hitShare = hits.length / (hits.length + backward.missCount + forward.missCount);
    return hits.length >= MIN_HIT_COUNT && hitShare >= MIN_HIT_SHARE
        ? {
              hits,
              hitShare,
              slope: (forward.end.v - backward.end.v) / view.uCount,
              points: [backward.end, ...hits, forward.end],
          }
        : null;
}

/** Returns the v of the polyline `points` at `u`, which must lie before its last point. */
export function interpolateLine(points, u) {
    const nextIndex = points.findIndex((point) => point.u > u);
    const from = points[nextIndex - 1];
    const to = points[nextIndex];
    return from.v + ((to.v - from.v) * (u - from.u)) / (to.u - from.u);
}

// The slopes of the nearest crossing and of the nearest one of another family, as a diagonal grid has two per axis.
function listNeighborSlopes(crossings, v) {
    const findNearest = (items) => items.reduce((a, b) => (Math.abs(a.v - v) < Math.abs(b.v - v) ? a : b));
    const { slope } = findNearest(crossings);
    const others = crossings.filter((other) => Math.abs(other.slope - slope) > MIN_FAMILY_SLOPE_DIFFERENCE);
    return others.length > 0 ? [slope, findNearest(others).slope] : [slope];
}

// Rules are parallel, so a traced neighbor gives a more exact slope than the seed's own surroundings do.
function traceSeed(view, seed, crossings) {
    for (const slope of crossings.length > 0 ? listNeighborSlopes(crossings, seed.v) : []) {
        const line = traceLine(view, seed, { slope, baselineSteps: SLOPE_BASELINE_STEPS });
        if (line) {
            return line;
        }
    }
    const reach = SLOPE_PROBE_STEPS * view.step;
    const hasRoom = seed.u >= reach && seed.u < view.uCount - reach;
    const slope = hasRoom ? findSlope(view, seed) : null;
    return slope === null ? null : traceLine(view, seed, { slope, baselineSteps: SLOPE_PROBE_STEPS });
}

// Adds to `lines` those that cross the scan line at `u`.
function scanColumn(view, u, lines) {
    const { vCount, measureDepth, isVisible } = view;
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
            depth >= MIN_SEED_DEPTH && depth <= MAX_SEED_DEPTH && depth >= measureDepth(u, v + 1) && isVisible(u, v);
        const line = isSeed && traceSeed(view, { u, v: findRidge(view, u, v), depth }, crossings);
        if (line) {
            lines.push(line);
            addCrossing(line);
        }
    }
}

/**
 * Finds the thin, nearly straight dark lines that cross the whole sheet within 45 degrees of one axis, by ridge
 * following from a few scan lines. `isHidden(x, y)` tells where a line cannot be seen. Each line has the `hits`
 * where it was seen, their `hitShare` of its visible length, its `slope`, and `points`, the hits extended from frame to frame.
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
