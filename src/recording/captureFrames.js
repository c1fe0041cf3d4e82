import { MAX_CLIP_DURATION_MS } from '../utilities/limits.js';
import { waitMs } from '../utilities/timers.js';

export const CAPTURE_FPS = 30;
const FRAME_INTERVAL_MS = 1000 / CAPTURE_FPS;
// Muxing writes a second copy of the picture, which takes up to 60 MB.
const RESERVED_BYTES = 100e6;

/**
 * Captures frames until `stopRequest` resolves to a reason, or until the clip has to end by itself.
 * The encoder stamps frame i with i / CAPTURE_FPS whenever it arrives, so the true times are logged for the muxer.
 */
export async function captureFrames({ files, viewRecorder }, stopRequest) {
    const startMs = performance.now();
    const getElapsedMs = () => Math.round(performance.now() - startMs);
    const frameTimesMs = [];
    let nextCaptureMs = 0;

    /** Resolves to the reason to stop, or to undefined when the next frame is due. */
    async function captureNextFrame() {
        const timeMs = getElapsedMs();
        if (timeMs >= MAX_CLIP_DURATION_MS) {
            return 'timeLimit';
        }
        if (frameTimesMs.length % CAPTURE_FPS === 0 && files.getFreeBytes() < RESERVED_BYTES) {
            return 'lowStorage';
        }
        await viewRecorder.captureFrame();
        frameTimesMs.push(timeMs);
        nextCaptureMs = Math.max(nextCaptureMs + FRAME_INTERVAL_MS, getElapsedMs());
        // Android suspends timers in the background, so a stop must not wait for one.
        return Promise.race([stopRequest, waitMs(nextCaptureMs - getElapsedMs())]);
    }

    let stopReason;
    try {
        while (!stopReason) {
            stopReason = await captureNextFrame();
        }
    } catch (error) {
        console.warn(`Capturing frame ${frameTimesMs.length} failed`, error);
        stopReason = 'captureFailure';
    }
    return { startMs, frameTimesMs, durationMs: Math.min(getElapsedMs(), MAX_CLIP_DURATION_MS), stopReason };
}
