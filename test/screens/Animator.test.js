import { screen } from '@testing-library/react-native';
import { changeSettings } from '../../src/store/settingsThunks.js';
import { openLibrary } from '../support/library.js';
import { chooseMenuEntry, expectStoredData, expectText, pressControl, renderApp } from '../support/renderApp.js';

let library;
let doodleIds;

beforeEach(async () => {
    library = await openLibrary();
    doodleIds = [await library.addDoodle({ name: 'Left' }), await library.addDoodle({ name: 'Right' })];
});

async function openAnimator(buttonLabel, options) {
    const services = await renderApp({ storage: library.services.storage, ...options });
    await pressControl('Library', 'tab');
    await pressControl(/^Animations/, 'radio');
    await pressControl(buttonLabel);
    return services;
}

async function addLibraryFrame(name) {
    await pressControl('Add frame');
    await chooseMenuEntry('Pick from the Library');
    await pressControl(name, 'checkbox');
    await pressControl('Add 1 frame');
}

test('acceptance 7: Save is disabled with one frame; with two, the preview plays and the animation saves at 8 fps', async () => {
    const services = await openAnimator('New animation');
    await addLibraryFrame('Left');
    await screen.findByLabelText('Preview of frame 1');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await addLibraryFrame('Right');
    await screen.findByLabelText('Preview of frame 2');
    await screen.findByLabelText('Preview of frame 1');
    await pressControl('Save');
    await expectStoredData(services, 'animations', [{ frameIds: doodleIds, fps: 8, playMode: 'loop' }]);
});

test('a new animation starts at the default frame rate', async () => {
    await library.dispatch(changeSettings({ defaultFps: 15 }));
    await openAnimator('New animation');
    await expectText('15 fps');
});

test('a 60-frame animation takes no more frames', async () => {
    await library.addAnimation(Array(60).fill(doodleIds[0]));
    await openAnimator('Animation 1');
    expect(screen.getByLabelText('Add frame')).toBeDisabled();
    expect(screen.getByLabelText('Duplicate frame')).toBeDisabled();
});

test('"Keep and next" returns to the camera with the kept frame as an onion skin', async () => {
    await openAnimator('New animation', { drawing: 'robot-1' });
    await pressControl('Add frame');
    await chooseMenuEntry('Copy with the camera');
    await pressControl('Take photo');
    await pressControl('Keep and next');
    expect(await screen.findByLabelText('Previous frame')).toBeOnTheScreen();
});

describe('a saved animation', () => {
    let services;
    beforeEach(async () => {
        await library.addAnimation(doodleIds);
        services = await openAnimator('Animation 1');
    });

    test('stores a duplicate after its original', async () => {
        await pressControl('Duplicate frame');
        await pressControl('Save');
        await expectStoredData(services, 'animations', [{ frameIds: [doodleIds[0], ...doodleIds] }]);
    });

    test('stores a nudge in frameOffsets', async () => {
        await pressControl('Pause');
        await pressControl('Nudge down');
        await pressControl('Save');
        await expectStoredData(services, 'animations', [
            {
                frameOffsets: [
                    { x: 0, y: 4 },
                    { x: 1, y: 0 },
                ],
            },
        ]);
    });

    test('asks before a deleted frame is discarded', async () => {
        await pressControl('Delete frame');
        await pressControl('Back');
        await expectText('Discard changes?');
    });
});
