// Each motion writes an item's deformation at `timeSec` into `pose`:
// `stretch` scales its height and shrinks its width, `lean` shears it sideways, and `lift` raises it, both in heights.
const FULL_TURN = 2 * Math.PI;
const WOBBLE_HZ = 1.6;
const HOP_HZ = 1.3;
const SWAY_HZ = 0.5;
const HOP_AIRBORNE_FRACTION = 0.7;
const POP_UP_DURATION_MS = 350;
const POP_UP_OVERSHOOT = 1.7;

export const MOTIONS = {
    none() {},

    wobble(timeSec, pose) {
        const phase = FULL_TURN * WOBBLE_HZ * timeSec;
        pose.stretch = 1 + 0.07 * Math.sin(phase);
        pose.lean = 0.05 * Math.sin(phase / 2);
    },

    hop(timeSec, pose) {
        const progress = (timeSec * HOP_HZ) % 1;
        if (progress < HOP_AIRBORNE_FRACTION) {
            const arc = Math.sin((Math.PI * progress) / HOP_AIRBORNE_FRACTION);
            pose.lift = 0.3 * arc;
            pose.stretch = 1 + 0.05 * arc;
        } else {
            pose.stretch = 1 - 0.15 * Math.sin((Math.PI * (1 - progress)) / (1 - HOP_AIRBORNE_FRACTION));
        }
    },

    sway(timeSec, pose) {
        pose.lean = 0.18 * Math.sin(FULL_TURN * SWAY_HZ * timeSec);
    },
};

/** Returns a new item's height factor, which eases from 0 past 1 and back (the "ease out back" curve). */
export function getPopUpScale(ageMs) {
    const remaining = 1 - Math.min(1, Math.max(0, ageMs / POP_UP_DURATION_MS));
    return 1 - (POP_UP_OVERSHOOT + 1) * remaining ** 3 + POP_UP_OVERSHOOT * remaining ** 2;
}
