/** Returns the number of frames shown in one cycle. Ping-pong shows its two end frames once. */
export function getCycleLength({ frameCount, playMode }) {
    return playMode === 'pingpong' ? Math.max(1, 2 * frameCount - 2) : frameCount;
}

/** Returns the frame on show at `timeMs`. The preview, the AR scene and the GIF export all use it. */
export function getFrameIndex(playback, timeMs) {
    const cycleLength = getCycleLength(playback);
    const cycleIndex = Math.floor((timeMs * playback.fps) / 1000) % cycleLength;
    return cycleIndex < playback.frameCount ? cycleIndex : cycleLength - cycleIndex;
}
