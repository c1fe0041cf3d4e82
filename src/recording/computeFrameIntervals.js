const MIN_FRAME_DURATION_MS = 1;

/**
 * Returns { timestamp, duration } in seconds for each of `frameCount` encoded frames. Timestamps strictly increase.
 * A capture that reports failure can still encode its frame, which then has no entry in `frameTimesMs`.
 */
export function computeFrameIntervals(frameTimesMs, frameCount, durationMs) {
    if (frameCount === 0) {
        throw new RangeError('frameCount is 0');
    }
    const boundariesMs = [0];
    for (let index = 1; index <= frameCount; index++) {
        const timeMs = index < Math.min(frameCount, frameTimesMs.length) ? frameTimesMs[index] : durationMs;
        boundariesMs.push(Math.max(timeMs, boundariesMs[index - 1] + MIN_FRAME_DURATION_MS));
    }
    return boundariesMs
        .slice(0, -1)
        .map((startMs, index) => ({ timestamp: startMs / 1000, duration: (boundariesMs[index + 1] - startMs) / 1000 }));
}
