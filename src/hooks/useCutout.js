import { useEffect, useMemo, useState } from 'react';
import { extractCutout } from '../imaging/extractCutout.js';
import { reduceBitmap } from '../imaging/reduceBitmap.js';
import { createBitmapHandle } from '../utilities/createBitmapHandle.js';
import { MIN_FOREGROUND_RATIO } from '../utilities/limits.js';
import { waitForPaint } from '../utilities/timers.js';

const REDUCED_SIDE_PX = 256;

/**
 * Keeps the cut-out of `photo` up to date with `options`. `isReduced` trades resolution for speed while a slider
 * moves. The last cut-out of the same photo stays available while the next one is computed.
 */
export default function useCutout(photo, options) {
    const [result, setResult] = useState(null);
    const reducedPhoto = useMemo(
        () => photo && options.isReduced && reduceBitmap(photo.getBitmap(), REDUCED_SIDE_PX),
        [photo, options.isReduced],
    );

    useEffect(() => {
        if (!photo) {
            return undefined;
        }
        let isCurrent = true;
        // Waiting for a frame on every slider move would let the next move cancel each reduced result.
        const start = reducedPhoto ? Promise.resolve() : waitForPaint();
        start.then(() => {
            if (isCurrent) {
                const { bitmap, foregroundRatio } = extractCutout(reducedPhoto || photo.getBitmap(), options);
                setResult({ photo, options, foregroundRatio, bitmapHandle: createBitmapHandle(bitmap) });
            }
        });
        return () => {
            isCurrent = false;
        };
    }, [options, photo, reducedPhoto]);

    const cutout = photo && result?.photo === photo ? result : null;
    const isFinal = cutout?.options === options && !options.isReduced;
    return {
        bitmapHandle: cutout?.bitmapHandle,
        isFinal,
        isBlank: isFinal && cutout.foregroundRatio < MIN_FOREGROUND_RATIO,
    };
}
