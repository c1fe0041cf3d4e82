// Coordinates (u, v) and ridge depths are those of createRidgeView.
import { createRidgeView } from './createRidgeView.js';

// Fractions of the searched axis.
const SCAN_POSITIONS = [0.5, 0.25, 0.75, 0.05, 0.95];
const MIN_SEED_DEPTH = 9;
const MIN_RIDGE_DEPTH = 4;
const MAX_SEED_DEPTH = 140;
// A ridge this much deeper than at the seed is a stroke on the line, which would lead the trace astray.
const INK_PER_SEED_DEPTH = 1.5;
const INK_DEPTH_MARGIN = 20;
const SLOPE_BASELINE_STEPS = 16;
const MAX_EXCESS_MISSES = 2;
const MIN_HIT_COUNT = 6;
const MIN_HIT_SHARE = 0.66;

// The slope along which the shallowest probe around the seed is deepest, or null if the ridge is not straight.
function findSlope({ step, measureDepth }, seed) {
    const reach = 2 * step;
    const probeDistances = [reach, -reach, step, -step, step >> 1, -(step >> 1)];
    let bestDepth = Math.max(MIN_RIDGE_DEPTH, seed.depth / 3);
    let bestSlope = null;
    for (let rise = -reach; rise <= reach; rise++) {
        let depth = MAX_SEED_DEPTH;
        for (let probeIndex = 0; probeIndex < probeDistances.length && depth > bestDepth; probeIndex++) {
            const distance = probeDistances[probeIndex];
            depth = Math.min(depth, measureDepth(seed.u + distance, Math.round(seed.v + (rise * distance) / reach)));
        }
        if (depth > bestDepth) {
            bestDepth = depth;
            bestSlope = rise / reach;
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
function followRidge(view, seed, seedSlope, step) {
    const hits = [seed];
    const firstAnchor = { u: seed.u - 2 * step, v: seed.v - 2 * step * seedSlope };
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

function traceLine(view, seed) {
    const slope = findSlope(view, seed);
    const backward = slope === null ? null : followRidge(view, seed, slope, -view.step);
    const forward = backward && followRidge(view, seed, slope, view.step);
    if (!forward) {
        return null;
    }
    const hits = [...backward.hits.slice(1).reverse(), ...forward.hits];
    const hitShare = hits.length / (hits.length + backward.missCount + forward.missCount);
    return hits.length >= MIN_HIT_COUNT && hitShare >= MIN_HIT_SHARE
        ? { hits, hitShare, points: [backward.end, ...hits, forward.end] }
        : null;
}

/** Returns the v of the polyline `points` at `u`, which must lie before its last point. */
export function interpolateLine(points, u) {
    const nextIndex = points.findIndex((point) => point.u > u);
    const from = points[nextIndex - 1];
    const to = points[nextIndex];
    return from.v + ((to.v - from.v) * (u - from.u)) / (to.u - from.u);
}

/**
 * Finds the thin, nearly straight dark lines that cross the whole sheet within 45 degrees of one axis, by ridge
 * following from a few scan lines. `isHidden(x, y)` tells where a line cannot be seen. Each line has the `hits`
 * where it was seen, their `hitShare` of its visible length, and `points`, the hits extended from frame to frame.
 */
export function traceLines(image, isVertical, isHidden) {
    const view = createRidgeView(image, isVertical, isHidden);
    const { uCount, vCount, step, measureDepth, isVisible } = view;
    const lines = [];
    const scanColumns = SCAN_POSITIONS.map((position) => Math.round(position * uCount));
    for (const u of scanColumns.filter((column) => column >= 2 * step && column < uCount - 2 * step)) {
        const isTraced = new Uint8Array(vCount);
        const markTraced = (v) => isTraced.fill(1, Math.max(0, v - 2), Math.max(0, v + 3));
        lines.forEach(({ points }) => markTraced(Math.round(interpolateLine(points, u))));
        for (let v = 0; v < vCount; v++) {
            const depth = measureDepth(u, v);
            const isSeed =
                depth >= MIN_SEED_DEPTH &&
                depth <= MAX_SEED_DEPTH &&
                !isTraced[v] &&
                depth >= measureDepth(u, v + 1) &&
                isVisible(u, v);
            const line = isSeed && traceLine(view, { u, v: findRidge(view, u, v), depth });
            if (line) {
                lines.push({ ...line, isVertical });
                markTraced(v);
            }
        }
    }
    return lines;
}
