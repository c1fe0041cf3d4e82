import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { changeSettings } from '../../src/store/settingsThunks.js';
import { createItem, openLibrary } from '../support/library.js';
import {
    chooseMenuEntry,
    expectStoredData,
    expectText,
    pressControl,
    renderApp,
    setAppState,
} from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';

let library;
let doodleId;

silenceWarnings();
beforeEach(async () => {
    library = await openLibrary();
    doodleId = await library.addDoodle({ name: 'Rex' });
});

async function openScene(items, options) {
    await library.addScene(items);
    const services = await renderApp({ storage: library.services.storage, ...options });
    await pressControl('Open scene');
    await pressControl('Scene 1');
    return services;
}

const waitForSurface = () => screen.findByRole('button', { name: 'Record', disabled: false });

async function tapSurface() {
    await waitForSurface();
    await act(async () => fireGestureHandler(getByGestureTestId('tap'), [{ x: 60, y: 560 }]));
}

async function saveScene() {
    await pressControl('Save scene');
    await pressControl('Save');
    await expectText('Scene saved');
}

describe('staging', () => {
    test('a placed item follows the shadow setting', async () => {
        await library.dispatch(changeSettings({ shadowsDefault: false }));
        const services = await openScene([]);
        await tapSurface();
        await saveScene();
        await expectStoredData(services, 'scenes', [{ items: [{ refId: doodleId, shadow: false }] }]);
    });

    test('placing and deleting each give a haptic tap', async () => {
        const { device } = await openScene([]);
        device.playHapticTap = jest.fn();
        await tapSurface();
        await pressControl('Doodle options');
        await chooseMenuEntry('Delete');
        expect(device.playHapticTap).toHaveBeenCalledTimes(2);
    });

    test.each([
        ['Hide shadow', { shadow: false }],
        ['Lie flat', { upright: false }],
        ['Sway', { motion: 'sway' }],
    ])('"%s" changes the selected item', async (label, expected) => {
        const services = await openScene([]);
        await tapSurface();
        await pressControl('Doodle options');
        await chooseMenuEntry(label);
        await saveScene();
        await expectStoredData(services, 'scenes', [{ items: [expected] }]);
    });

    test('the 51st item shows "Scene is full"', async () => {
        await openScene(Array.from({ length: 50 }, () => createItem(doodleId)));
        await tapSurface();
        await expectText('Scene is full');
    });

    test('an item whose file is missing is skipped with a notice and stays in the saved scene', async () => {
        const items = [createItem(doodleId)];
        library.services.files.deleteFile(library.getRecords('doodle')[0].imagePath);
        const services = await openScene(items);
        await expectText('1 item not shown because a picture is missing');
        await saveScene();
        await expectStoredData(services, 'scenes', [{ items }]);
    });

    test('copying a doodle from the tray returns to the same scene with it selected', async () => {
        const services = await openScene([]);
        await tapSurface();
        for (const label of ['Copy a new doodle', 'Take photo', 'Keep', 'Save and place']) {
            await pressControl(label);
        }
        expect(await screen.findByRole('radio', { name: 'Doodle 2' })).toBeChecked();
        await saveScene();
        await expectStoredData(services, 'scenes', [{ items: [{ refId: doodleId }] }]);
    });

    test('leaving with unsaved changes asks first', async () => {
        await openScene([]);
        await tapSurface();
        await pressControl('Back');
        await expectText('This scene has changes that are not saved.');
    });
});

describe('the camera', () => {
    test('when denied, shows the permission panel', async () => {
        await openScene([], { camera: 'denied' });
        await expectText('Paperling needs the camera');
    });

    test('says what to do when tracking is limited', async () => {
        const { trackerState } = await openScene([]);
        await waitForSurface();
        trackerState.status = 'limited';
        await expectText('Lost the surface. Point back at it and move slowly');
    });

    test('stops with the sensors in the background, and both resume', async () => {
        const { attitudeListeners } = await openScene([]);
        const getActivity = () => [screen.queryAllByTestId('scene-camera').length, attitudeListeners.size];
        await waitForSurface();
        await setAppState('background');
        expect(getActivity()).toEqual([0, 0]);
        await setAppState('active');
        await waitFor(() => expect(getActivity()).toEqual([1, 1]));
    });
});

describe('recording', () => {
    async function startRecording() {
        const services = await openScene([createItem(doodleId)]);
        await pressControl('Record');
        await expectText(/^0:0\d \/ 1:00$/);
        return services;
    }

    test('is blocked below 200 MB', async () => {
        await openScene([], { freeSpace: 'low' });
        await pressControl('Record');
        await expectText('Could not record. Your phone needs at least 200 MB of free storage.');
    });

    test('is disabled with its reason on a device without AR', async () => {
        await openScene([], { ar: 'noSensors' });
        await expectText(/a clip would not contain your doodles/);
        expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
    });

    test('leaves no control over the viewport', async () => {
        await startRecording();
        expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
            'Stop recording',
        ]);
        await pressControl('Stop recording');
        await expectText('Video 1');
    });

    test('keeps the recorded part after a call', async () => {
        const services = await startRecording();
        await setAppState('inactive');
        await expectText('The recording was interrupted. This part was kept.');
        await expectStoredData(services, 'videos', [{ name: 'Video 1', sceneId: library.getRecords('scene')[0].id }]);
    });
});
