// Print and focus vary along a rule by up to this factor.
const PROFILE_TOLERANCE = 1.45;
const MIN_PROFILE_SHARE = 0.25;

// The traced center can be off by a pixel, so each offset takes the maximum of its neighbors.
function widenProfile({ profile, contrast }) {
    const widened = profile.map((level, index) => Math.max(profile[index - 1] ?? 0, level, profile[index + 1] ?? 0));
    const isSignificant = widened.map((level) => level >= MIN_PROFILE_SHARE * contrast);
    const first = isSignificant.indexOf(true);
    const levels = widened.slice(first, isSignificant.lastIndexOf(true) + 1);
    return {
        firstOffset: first - (profile.length >> 1),
        levels: levels.map((level) => Math.round(PROFILE_TOLERANCE * level)),
    };
}

function drawRule(limits, { width, height }, rule) {
    const [uStride, vStride, vCount] = rule.isVertical ? [width, 1, width] : [1, width, height];
    const { firstOffset, levels } = widenProfile(rule);
    for (let pointIndex = 1; pointIndex < rule.points.length; pointIndex++) {
        const from = rule.points[pointIndex - 1];
        const to = rule.points[pointIndex];
        const slope = (to.v - from.v) / (to.u - from.u);
        for (let u = from.u, center = from.v; u < to.u; u++, center += slope) {
            const first = Math.round(center) + firstOffset;
            const end = first + levels.length < vCount ? first + levels.length : vCount;
            for (let v = first > 0 ? first : 0; v < end; v++) {
                limits[u * uStride + v * vStride] += levels[v - first];
            }
        }
    }
}

/** Returns, per pixel, the contrast below which `rules` explain it. Crossing rules add up. */
export function drawRuleLimits(rules, image) {
    const limits = new Uint8ClampedArray(image.pixels.length);
    rules.forEach((rule) => drawRule(limits, image, rule));
    return limits;
}
