import { useEffect, useState } from 'react';
import { getFrameIndex } from '../utilities/playback.js';
import { startFrameLoop } from '../utilities/timers.js';

/** Returns the index of the frame on show while `isPlaying`. */
export default function usePlaybackIndex({ frameCount, fps, playMode, isPlaying }) {
    const [frameIndex, setFrameIndex] = useState(0);

    useEffect(() => {
        if (!isPlaying) {
            return undefined;
        }
        const startMs = performance.now();
        return startFrameLoop((timeMs) =>
            setFrameIndex(getFrameIndex({ frameCount, fps, playMode }, timeMs - startMs)),
        );
    }, [fps, frameCount, isPlaying, playMode]);

    return Math.min(frameIndex, frameCount - 1);
}
