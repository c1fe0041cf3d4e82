import { writeFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import phoneFiles from '../../src/api/files.js';
import phoneRecorder from '../../src/api/viewRecorder.js';
import { readClipInfo } from '../../src/recording/clipFiles.js';
import { createSceneClip } from '../support/clips.js';
import { createTestServices } from '../support/createTestServices.js';
import { installAppContainer } from '../support/nativeModules/expoFileSystem.js';

jest.mock('expo-file-system', () => require('../support/nativeModules/expoFileSystem.js'));

const PATH = 'recordings/clip.mp4';

/** Follows ViewRecorder.swift and ViewRecorderModule.kt: `output` is a path, and the default codec is HEVC. */
function createNativeRecorder() {
    const sessions = new Map();
    return {
        startSession: async ({ sessionId, output, codec = 'hevc' }) =>
            sessions.set(sessionId, { output, codec, frameCount: 0 }),
        async captureFrame(sessionId) {
            expect(screen.root).toHaveProp('sessionId', sessionId);
            sessions.get(sessionId).frameCount++;
        },
        async finishSession(sessionId) {
            const { output, codec, frameCount } = sessions.get(sessionId);
            expect(codec).toBe('h264');
            writeFileSync(output, await createSceneClip(frameCount));
        },
        cancelSession: async (sessionId) => sessions.delete(sessionId),
    };
}

function createPhoneServices() {
    render(<phoneRecorder.RecordedView />);
    const modules = { ViewRecorder: createNativeRecorder() };
    jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation((name) => modules[name]);
    return { files: phoneFiles, viewRecorder: phoneRecorder };
}

installAppContainer();

describe.each([
    ['adapter', createPhoneServices],
    ['fake', createTestServices],
])('the view recorder %s', (_, createServices) => {
    let files;
    let viewRecorder;
    beforeEach(async () => {
        ({ files, viewRecorder } = createServices());
        await viewRecorder.startSession({
            outputUri: files.prepareOutputUri(PATH),
            width: 720,
            height: 1280,
            fps: 30,
            bitrate: 4e6,
        });
        for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
            await viewRecorder.captureFrame();
        }
    });

    test('writes the captured frames to the output file', async () => {
        await viewRecorder.finishSession();
        expect(await readClipInfo(files, PATH)).toMatchObject({ durationSec: expect.closeTo(3 / 30), hasAudio: false });
    });

    test('leaves no file after a cancel', async () => {
        await viewRecorder.cancelSession();
        expect(files.hasFile(PATH)).toBe(false);
    });
});
