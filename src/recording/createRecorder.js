import { createObservable } from '../utilities/createObservable.js';
import { MIN_FREE_BYTES_TO_RECORD } from '../utilities/limits.js';
import { waitMs } from '../utilities/timers.js';
import UserFacingError from '../utilities/UserFacingError.js';
import { CAPTURE_FPS, captureFrames } from './captureFrames.js';
import { startAudioCapture } from './startAudioCapture.js';

const ENCODINGS_BY_QUALITY = {
    720: { width: 720, height: 1280, bitrate: 4e6 },
    1080: { width: 1080, height: 1920, bitrate: 8e6 },
};
// The camera ignores a stop that arrives before its clip has started.
const MIN_CLIP_DURATION_MS = 1000;

/** The recording state machine. Its status runs idle -> starting -> recording -> saving -> idle, on a failure too. */
export function createRecorder({ device, files, viewRecorder }) {
    const { getState, setState, subscribe } = createObservable({ status: 'idle' });
    let requestStop = null;
    let minDurationPromise = null;

    function checkFreeSpace() {
        const freeBytes = files.getFreeBytes();
        if (freeBytes < MIN_FREE_BYTES_TO_RECORD) {
            throw new UserFacingError(
                `freeBytes ${freeBytes} is below ${MIN_FREE_BYTES_TO_RECORD}`,
                `Your phone needs at least ${MIN_FREE_BYTES_TO_RECORD / 1e6} MB of free storage.`,
            );
        }
    }

    async function captureClip(clip, { quality, audioCamera }, stopRequest) {
        const outputUri = files.prepareOutputUri(clip.scenePath);
        await viewRecorder.startSession({ ...ENCODINGS_BY_QUALITY[quality], fps: CAPTURE_FPS, outputUri });
        const stopAudioCapture = audioCamera && startAudioCapture(audioCamera);
        minDurationPromise = waitMs(MIN_CLIP_DURATION_MS);
        setState({ status: 'recording' });
        const { startMs, stopReason, ...timing } = await captureFrames({ files, viewRecorder }, stopRequest);

        setState({ status: 'saving' });
        const audioResult = stopAudioCapture?.();
        if (timing.frameTimesMs.length === 0) {
            await viewRecorder.cancelSession();
            throw new Error(`No frame was captured before stopReason ${stopReason}`);
        }
        await viewRecorder.finishSession();
        const audioFields = await importAudio(await audioResult, clip.cameraPath, startMs);
        return { stopReason, clip: { ...clip, ...timing, ...audioFields } };
    }

    async function importAudio(audio, cameraPath, startMs) {
        if (audio) {
            try {
                await files.importFile(audio.uri, cameraPath);
                return { cameraPath, audioEndMs: Math.round(audio.endMs - startMs) };
            } catch (error) {
                console.warn(`Moving the camera clip to ${cameraPath} failed`, error);
            }
        }
        return { cameraPath: null, audioEndMs: 0 };
    }

    /**
     * Records one clip and resolves to { video, stopReason }, or to null when a clip is already in progress.
     * `prepareClip()` resolves to the clip's fields, with `scenePath` and `cameraPath`. `saveClip(clip)` gets those
     * fields with the timing added, and resolves to `video`. `audioCamera` is null for a silent clip.
     */
    async function recordClip({ prepareClip, saveClip, ...options }) {
        if (getState().status !== 'idle') {
            return null;
        }
        checkFreeSpace();
        const stopRequest = new Promise((resolve) => {
            requestStop = resolve;
        });
        setState({ status: 'starting' });
        device.setKeepAwake(true);
        try {
            const { clip, stopReason } = await captureClip(await prepareClip(), options, stopRequest);
            return { stopReason, video: await saveClip(clip) };
        } finally {
            device.setKeepAwake(false);
            setState({ status: 'idle' });
        }
    }

    return {
        getState,
        subscribe,
        recordClip,
        /** The user's stop. It is ignored while starting, so that a double tap does not end the clip it began. */
        stopClip() {
            if (getState().status === 'recording') {
                minDurationPromise.then(() => 'user').then(requestStop);
            }
        },
        /** Stops at once, for a call or a switch to another app. */
        interruptClip: () => requestStop?.('interruption'),
    };
}
