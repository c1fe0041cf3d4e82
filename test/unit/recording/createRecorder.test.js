import { createFakeClipRecorder } from '../../../dev/fakes/createCameraClip.js';
import { createRecorder } from '../../../src/recording/createRecorder.js';
import { getPendingClipPaths } from '../../../src/store/filePaths.js';
import { waitMs } from '../../../src/utilities/timers.js';
import { TONE_BYTES } from '../../support/clips.js';
import { createTestServices } from '../../support/createTestServices.js';
import { silenceWarnings } from '../../support/silenceWarnings.js';

let services;
let recorder;

silenceWarnings();
beforeEach(() => {
    jest.useFakeTimers();
    services = createTestServices();
    recorder = createRecorder(services);
});
afterEach(() => jest.useRealTimers());

/** Resolves to the clip that reaches saveClip, with its stopReason. */
async function recordClip(overrides) {
    const options = {
        quality: 720,
        audioCamera: createFakeClipRecorder(services.files, TONE_BYTES),
        prepareClip: async () => getPendingClipPaths('clip'),
        saveClip: async (clip) => clip,
    };
    const result = await recorder.recordClip({ ...options, ...overrides });
    return result && { ...result.video, stopReason: result.stopReason };
}

async function recordUntil(durationMs, endRecording, overrides) {
    const recording = recordClip(overrides);
    await jest.advanceTimersByTimeAsync(durationMs);
    endRecording();
    await jest.advanceTimersByTimeAsync(5000);
    return recording;
}

test('the status runs through starting, recording and saving to idle', async () => {
    const statuses = [];
    recorder.subscribe(() => statuses.push(recorder.getState().status));
    await recordUntil(2000, recorder.stopClip);
    expect(statuses).toEqual(['starting', 'recording', 'saving', 'idle']);
});

test('frames are captured 30 times a second', async () => {
    expect((await recordUntil(1990, recorder.stopClip)).frameTimesMs).toHaveLength(60);
});

test('a slow phone logs the true time of each frame', async () => {
    const { captureFrame } = services.viewRecorder;
    services.viewRecorder.captureFrame = () => waitMs(249).then(captureFrame);
    const { frameTimesMs } = await recordUntil(1100, recorder.stopClip);
    expect(frameTimesMs.map((timeMs) => Math.round(timeMs / 50) * 50)).toEqual([0, 250, 500, 750, 1000]);
});

test.each([
    [720, 720, 1280],
    [1080, 1080, 1920],
])('quality %i encodes %ix%i', async (quality, width, height) => {
    const startSession = jest.spyOn(services.viewRecorder, 'startSession');
    await recordUntil(1000, recorder.stopClip, { quality });
    expect(startSession).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
});

test('the clip ends by itself at 60 s', async () => {
    expect(await recordUntil(60000, () => {})).toMatchObject({ stopReason: 'timeLimit', durationMs: 60000 });
});

test('under 200 MB of free storage, nothing is recorded', async () => {
    services.options.freeSpace = 'low';
    await expect(recordClip()).rejects.toMatchObject({
        userMessage: 'Your phone needs at least 200 MB of free storage.',
    });
});

test('a disk that fills up ends the clip and keeps it', async () => {
    const clip = await recordUntil(2500, () => jest.spyOn(services.files, 'getFreeBytes').mockReturnValue(50e6));
    expect(clip).toMatchObject({ stopReason: 'lowStorage', durationMs: expect.closeTo(3000, -2) });
});

test('a failed capture ends the clip and keeps it', async () => {
    const clip = await recordUntil(2010, () =>
        jest.spyOn(services.viewRecorder, 'captureFrame').mockRejectedValue(new Error('PixelCopy failed')),
    );
    expect([clip.stopReason, clip.frameTimesMs.length, services.files.hasFile(clip.scenePath)]).toEqual([
        'captureFailure',
        61,
        true,
    ]);
});

test('an interruption finishes the clip although no timer fires, as in the background on Android', async () => {
    const recording = recordClip();
    await jest.advanceTimersByTimeAsync(2010);
    recorder.interruptClip();
    expect(await recording).toMatchObject({ stopReason: 'interruption', durationMs: 2010, audioEndMs: 2010 });
});

test.each([
    ['fails', () => Promise.reject(new Error('Recording failed'))],
    ['never ends', () => new Promise(() => {})],
])('a camera clip that %s gives a silent clip', async (_, recordCameraClip) => {
    const clip = await recordUntil(2000, recorder.stopClip, {
        audioCamera: { recordClip: recordCameraClip, stopClip() {} },
    });
    expect(clip).toMatchObject({ cameraPath: null, durationMs: 2000 });
});

test('sound that a call cut short ends at that moment', async () => {
    const audioCamera = {
        recordClip: () => waitMs(1200).then(() => services.files.disk.createTemporaryFile(TONE_BYTES)),
        stopClip() {},
    };
    expect((await recordUntil(2000, recorder.stopClip, { audioCamera })).audioEndMs).toBe(1200);
});

test('a second start during a clip is ignored', async () => {
    recordClip();
    expect(await recordClip()).toBeNull();
});

test('an instant stop gives a clip of one second', async () => {
    expect((await recordUntil(1, recorder.stopClip)).durationMs).toBe(1000);
});

test('a failed first capture leaves no file and returns to idle', async () => {
    jest.spyOn(services.viewRecorder, 'captureFrame').mockRejectedValue(new Error('View not found'));
    await expect(recordClip()).rejects.toThrow('No frame was captured');
    expect([services.files.listPaths('recordings'), recorder.getState().status]).toEqual([[], 'idle']);
});

test('the screen stays awake for the length of the clip', async () => {
    const setKeepAwake = jest.spyOn(services.device, 'setKeepAwake');
    await recordUntil(1000, recorder.stopClip);
    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
