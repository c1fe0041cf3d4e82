import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { PixelRatio } from 'react-native';
import { createFakeClipRecorder } from '../../dev/fakes/createCameraClip.js';
import PhotoCamera from '../../src/api/PhotoCamera.js';
import SceneCamera from '../../src/api/SceneCamera.js';
import { waitMs } from '../../src/utilities/timers.js';
import { TONE_BYTES } from '../support/clips.js';
import { createTestServices } from '../support/createTestServices.js';

// Follows ExpoCameraView.kt, which binds only the use case of its `mode` and resolves a recording when it stops.
jest.mock('expo-camera', () => ({
    CameraView: class extends require('react').Component {
        takePictureAsync = async () =>
            this.props.mode === 'picture' ? { uri: 'file:///cache/Camera/photo.jpg' } : undefined;
        recordAsync = () =>
            new Promise((resolve) => {
                this.stopRecording = () =>
                    resolve(this.props.mode === 'video' ? { uri: 'file:///cache/Camera/clip.mp4' } : undefined);
            });
        render() {
            return null;
        }
    },
}));

function renderCamera(Camera, props) {
    const ref = createRef();
    render(<Camera ref={ref} {...props} />);
    return ref.current;
}

const getCameraView = () => screen.UNSAFE_getByType(CameraView);

test('takePhoto resolves to the URI of the picture', async () => {
    expect(await renderCamera(PhotoCamera).takePhoto()).toBe('file:///cache/Camera/photo.jpg');
});

test('isTorchOn lights the torch', () => {
    renderCamera(PhotoCamera, { isTorchOn: true });
    expect(getCameraView().props.enableTorch).toBe(true);
});

test('the scene camera asks for an unstabilized 1920x1080 stream', () => {
    renderCamera(SceneCamera);
    const { style, videoStabilizationMode } = getCameraView().props;
    expect([style.width * PixelRatio.get(), style.height * PixelRatio.get(), videoStabilizationMode]).toEqual([
        1920,
        1080,
        'off',
    ]);
});

test('the camera texture is made from the CameraView, and destroyed on release', async () => {
    const glView = { createCameraTextureAsync: jest.fn(async () => ({ id: 7 })), destroyObjectAsync: jest.fn() };
    (await renderCamera(SceneCamera).createTexture({ glView })).release();
    expect(glView.createCameraTextureAsync.mock.lastCall[0]).toBe(getCameraView().instance);
    expect(glView.destroyObjectAsync).toHaveBeenCalledWith({ id: 7 });
});

test.each([
    ['adapter', () => renderCamera(SceneCamera)],
    ['fake', () => createFakeClipRecorder(createTestServices().files, TONE_BYTES)],
])("the %s's recordClip resolves to a URI only after stopClip", async (_, createCamera) => {
    const camera = createCamera();
    const recording = camera.recordClip();
    expect(await Promise.race([recording, waitMs(30)])).toBeUndefined();
    camera.stopClip();
    expect(await recording).toMatch(/^file:/);
});
