// Print and focus vary along a rule by up to this factor.
const PROFILE_TOLERANCE = 1.4;
const CENTER_ERROR_PX = 0.7;
// Room for a whole profile beyond each side of the frame.
const MARGIN_PX = 8;

// The traced center is inexact, so each offset takes the highest level within CENTER_ERROR_PX of it.
function computeLimitProfile(profile) {
    return Uint8ClampedArray.from(profile, (level, index) => {
        const peak = Math.max(profile[index - 1] ?? 0, level, profile[index + 1] ?? 0);
        return PROFILE_TOLERANCE * (level + CENTER_ERROR_PX * (peak - level));
    });
}

// The map has one row per u, with a margin on both ends, so that a rule's cross section is copied in one call.
function drawRule(limits, stride, { points, profile }) {
    const levels = computeLimitProfile(profile);
    const maxStart = stride - levels.length;
    points.slice(1).forEach(({ u: endU, v: endV }, index) => {
        const from = points[index];
        const slope = (endV - from.v) / (endU - from.u);
        let start = from.v + MARGIN_PX - (levels.length >> 1) + 0.5;
        for (let u = from.u; u < endU; u++, start += slope) {
            if (start >= 0 && start <= maxStart) {
                limits.set(levels, u * stride + (start | 0));
            }
        }
    });
}

/** Returns `sampleLimit(index)`, the contrast below which `rules` explain a pixel. Crossing rules add up. */
export function createLimitSampler(rules, { width, height }) {
    const rowStride = width + 2 * MARGIN_PX;
    const columnStride = height + 2 * MARGIN_PX;
    const verticalLimits = new Uint8ClampedArray(height * rowStride);
    const horizontalLimits = new Uint8ClampedArray(width * columnStride);
    for (const rule of rules) {
        drawRule(rule.isVertical ? verticalLimits : horizontalLimits, rule.isVertical ? rowStride : columnStride, rule);
    }
    return (index) => {
        const x = index % width;
        const y = (index - x) / width;
        return verticalLimits[y * rowStride + MARGIN_PX + x] + horizontalLimits[x * columnStride + MARGIN_PX + y];
    };
}
