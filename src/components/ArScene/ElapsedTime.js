import { useEffect, useState } from 'react';
import { palette } from '../../styles/theme.js';
import { formatDuration } from '../../utilities/format.js';
import { MAX_CLIP_DURATION_MS } from '../../utilities/limits.js';
import AppText from '../AppText.js';

const UPDATE_INTERVAL_MS = 250;

/** Counts the seconds since it mounted. */
export default function ElapsedTime() {
    const [elapsedSec, setElapsedSec] = useState(0);

    useEffect(() => {
        const startMs = performance.now();
        const timer = setInterval(
            () => setElapsedSec(Math.floor((performance.now() - startMs) / 1000)),
            UPDATE_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, []);

    return (
        <AppText
            variant="strong"
            role="timer"
            color={palette.white}
            maxFontSizeMultiplier={1.2}
        >{`${formatDuration(elapsedSec)} / ${formatDuration(MAX_CLIP_DURATION_MS / 1000)}`}</AppText>
    );
}
