import { rejectAfterTimeout } from '../utilities/timers.js';

const STOP_TIMEOUT_MS = 4000;

/**
 * Starts the camera clip that supplies the sound, and returns the function that stops it.
 * That function resolves to { uri, endMs } on the performance.now() clock, or to null when the sound failed.
 */
export function startAudioCapture(camera) {
    function ignoreFailure(error) {
        console.warn('The camera clip failed, so the video has no audio track', error);
        return null;
    }
    const cameraClip = camera.recordClip().then((uri) => ({ uri, resolvedMs: performance.now() }), ignoreFailure);

    return async function stopAudioCapture() {
        const stopMs = performance.now();
        camera.stopClip();
        const clip = await rejectAfterTimeout(cameraClip, STOP_TIMEOUT_MS, 'Stopping the camera clip').catch(
            ignoreFailure,
        );
        // A phone call ends the camera clip before the stop is requested.
        return clip && { uri: clip.uri, endMs: Math.min(stopMs, clip.resolvedMs) };
    };
}
