import { readFileSync } from 'node:fs';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { ActionSheetIOS, AppState, View } from 'react-native';
import App from '../../App.js';
import { createFakeClipRecorder } from '../../dev/fakes/createCameraClip.js';
import { createFixedPlaneTracker } from '../../dev/fakes/createFixedPlaneTracker.js';
import { TONE_BYTES } from './clips.js';
import { createTestServices } from './createTestServices.js';

configure({ asyncUtilTimeout: 20000 });

const appStateListeners = new Set();

function createCameraView(testID, handle) {
    return function CameraView({ ref, onReady, ...props }) {
        useImperativeHandle(ref, () => handle);
        useEffect(() => {
            onReady?.();
        }, [onReady]);
        return <View testID={testID} {...props} />;
    };
}

function mockSystemApis() {
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
}

/** Renders the whole app on fakes, and resolves to its services. `options` go to createTestServices. */
export async function renderApp(options) {
    // The app runs on real timers and a frame loop, so its updates cannot all happen inside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    mockSystemApis();
    const baseServices = createTestServices(options);
    const { files } = baseServices;
    const trackerState = { status: 'tracking', mapId: 0 };
    const attitudeListeners = new Set();
    const takePhoto = jest.fn(async () =>
        files.disk.createTemporaryFile(readFileSync(`dev/samples/${baseServices.options.drawing}.jpg`)),
    );
    const services = {
        ...baseServices,
        attitudeListeners,
        takePhoto,
        trackerState,
        createSurfaceTracker: () => createFixedPlaneTracker(trackerState),
        motion: {
            isAvailable: async () => baseServices.options.ar !== 'noSensors',
            subscribeToAttitude(listener) {
                attitudeListeners.add(listener);
                return () => attitudeListeners.delete(listener);
            },
        },
        photoPicker: { pickPhoto: jest.fn() },
        PhotoCamera: createCameraView('photo-camera', { takePhoto }),
        SceneCamera: createCameraView('scene-camera', {
            createTexture: async () => ({ texture: {}, release() {} }),
            ...createFakeClipRecorder(files, TONE_BYTES),
        }),
        viewRecorder: { ...baseServices.viewRecorder, RecordedView: View },
        readStoredData: (sliceName) => JSON.parse(baseServices.storage.values.get(`paperling:${sliceName}`)).data,
    };
    render(<App services={services} />);
    await screen.findByText('Recent doodles');
    return services;
}

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(name, role = 'button') {
    const control = await screen.findByRole(role, { name, disabled: false });
    await act(async () => {
        fireEvent.press(control);
    });
}

export async function chooseMenuEntry(label) {
    const [{ options }, selectIndex] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
    expect(options).toContain(label);
    await act(async () => {
        selectIndex(options.indexOf(label));
    });
}

export async function setAppState(state) {
    AppState.currentState = state;
    await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectStoredData = (services, sliceName, expected) =>
    waitFor(() => expect(services.readStoredData(sliceName)).toMatchObject(expected));
