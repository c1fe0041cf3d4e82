// Coordinates (u, v) and ridge depths are those of createRidgeView.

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
function findSlope({ step, minDepth, measureDepth }, { u, v, depth: seedDepth }) {
    const nearDistance = step >> 1;
    const probeDistances = [SLOPE_PROBE_STEPS * step, -SLOPE_PROBE_STEPS * step, step, -step, -nearDistance];
    let bestDepth = Math.max(minDepth, seedDepth / 3);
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

// Measures the ridge within one pixel of v. Its `center` is null if there is none. Ink on the line deepens its
// `flankDepth`, and ink beside the line makes that negative.
function measureRidge({ minDepth, measureDepth }, u, v) {
    const beforeDepth = measureDepth(u, v - 1);
    const afterDepth = measureDepth(u, v + 1);
    const before = Math.max(0, beforeDepth);
    const middle = Math.max(0, measureDepth(u, v));
    const after = Math.max(0, afterDepth);
    const isRidge = Math.max(before, middle, after) >= minDepth;
    return {
        center: isRidge ? v + (after - before) / (before + middle + after) : null,
        flankDepth: Math.max(beforeDepth, afterDepth),
    };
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
        const { center, flankDepth } = measureRidge(view, u, Math.round(predicted));
        if (flankDepth > maxDepth || flankDepth < -INK_DEPTH_MARGIN || !view.isVisible(u, Math.round(predicted))) {
            continue;
        }
        if (center !== null) {
            const v = (center + predicted) / 2;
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
function followBothWays(view, seed, direction) {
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

/**
 * Follows the ridge of `depth` at (u, v) from frame to frame, or returns null if it ends before. Rules are parallel, so
 * the `neighborSlopes` are tried first: they are more exact than the slope around the seed.
 */
export function traceLine(view, { u, v, depth }, neighborSlopes) {
    const seed = { u, v: measureRidge(view, u, v).center, depth };
    for (const slope of neighborSlopes) {
        const line = followBothWays(view, seed, { slope, baselineSteps: SLOPE_BASELINE_STEPS });
        if (line) {
            return line;
        }
    }
    const reach = SLOPE_PROBE_STEPS * view.step;
    const hasRoom = u >= reach && u < view.uCount - reach;
    const slope = hasRoom ? findSlope(view, seed) : null;
    return slope === null ? null : followBothWays(view, seed, { slope, baselineSteps: SLOPE_PROBE_STEPS });
}
