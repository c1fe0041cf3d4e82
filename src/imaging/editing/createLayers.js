import { getLongSide } from '../../utilities/geometry.js';
import { createBitmap, pasteBitmap } from '../bitmap.js';
import { computeBackingMask } from './computeBackingMask.js';
import { computeOutlineMask } from './computeOutlineMask.js';
import { createPixelCompositor } from './createPixelCompositor.js';

// By outlineSize, as fractions of the drawing's long side, so that a size looks the same on every doodle.
const OUTLINE_RADIUS_FRACTIONS = [0, 0.012, 0.022, 0.036];
const COLOR_EFFECT_NAMES = ['outlineColor', 'tintColor', 'tintStrength', 'opacity'];

function extractAlphaPlane({ width, height, data }) {
    const alpha = new Uint8Array(width * height);
    for (let index = 0, pixelCount = alpha.length; index < pixelCount; index++) {
        alpha[index] = data[index * 4 + 3];
    }
    return { width, height, data: alpha };
}

/**
 * The pixels of an edit. The source is never written. Brushes change only `alphaPlane`, and `bitmap` is composed from
 * the two and the effects. All have a margin that holds the widest outline. `initialEffects` must change nothing.
 */
export function createLayers(drawing, initialEffects) {
    const outlineRadii = OUTLINE_RADIUS_FRACTIONS.map((fraction) => Math.ceil(fraction * getLongSide(drawing)));
    const margin = Math.ceil(Math.max(...outlineRadii) * 1.2) + 2;
    const source = createBitmap({ width: drawing.width + 2 * margin, height: drawing.height + 2 * margin });
    pasteBitmap(drawing, source, { x: margin, y: margin });
    const sourceAlphaPlane = extractAlphaPlane(source);
    const alphaPlane = { ...sourceAlphaPlane, data: sourceAlphaPlane.data.slice() };
    const bitmap = { ...source, data: source.data.slice() };
    const buffers = {
        source: source.data,
        alpha: alphaPlane.data,
        backingMask: null,
        outlineMask: null,
        // A clamped view rounds on assignment.
        output: new Uint8ClampedArray(bitmap.data.buffer),
    };
    let effects = initialEffects;
    let composePixel = createPixelCompositor(buffers, effects);
    let hasAlphaChanged = false;

    function composeBitmap() {
        const { alpha, output } = buffers;
        const backing = buffers.backingMask ?? alpha;
        // An outline covers the drawing's visible pixels too.
        const covered = buffers.outlineMask ?? alpha;
        composePixel = createPixelCompositor(buffers, effects);
        output.fill(0);
        for (let index = 0, pixelCount = alpha.length; index < pixelCount; index++) {
            if (covered[index] || backing[index]) {
                composePixel(index);
            }
        }
    }

    return {
        sourceAlphaPlane,
        alphaPlane,
        bitmap,

        /** Changes one pixel at once. The outline and the backing follow at the next applyEffects. */
        setAlpha(index, value) {
            buffers.alpha[index] = value;
            hasAlphaChanged = true;
            composePixel(index);
        },

        /** Recomputes whatever `nextEffects` or earlier setAlpha calls made stale. */
        applyEffects(nextEffects) {
            const hasChanged = (name) => nextEffects[name] !== effects[name];
            const isMaskStale = (name) => hasChanged(name) || (hasAlphaChanged && Boolean(nextEffects[name]));
            const isBitmapStale =
                isMaskStale('hasBacking') || isMaskStale('outlineSize') || COLOR_EFFECT_NAMES.some(hasChanged);
            if (isMaskStale('hasBacking')) {
                buffers.backingMask = nextEffects.hasBacking ? computeBackingMask(alphaPlane) : null;
            }
            if (isMaskStale('outlineSize')) {
                const radius = outlineRadii[nextEffects.outlineSize];
                buffers.outlineMask = radius > 0 ? computeOutlineMask(alphaPlane, radius) : null;
            }
            effects = nextEffects;
            hasAlphaChanged = false;
            if (isBitmapStale) {
                composeBitmap();
            }
        },
    };
}
