import { screen } from '@testing-library/react-native';
import { openLibrary } from '../support/library.js';
import { expectStoredData, expectText, pressControl, renderApp } from '../support/renderApp.js';

let services;
beforeEach(async () => {
    const library = await openLibrary();
    await library.addDoodle();
    services = await renderApp({ storage: library.services.storage });
    await pressControl('Settings', 'tab');
});

test('the default filter is preselected in Copy', async () => {
    await pressControl('Fill', 'radio');
    await pressControl('Create', 'tab');
    await pressControl('Copy a doodle');
    expect(await screen.findByRole('radio', { name: 'Fill' })).toBeChecked();
});

test('the video quality sets the size of the next clip', async () => {
    const startSession = jest.spyOn(services.viewRecorder, 'startSession');
    await pressControl(/^1080p/, 'radio');
    await pressControl('Create', 'tab');
    await pressControl('New scene');
    await pressControl('Record');
    await expectText(/ \/ 1:00$/);
    await pressControl('Stop recording');
    await expectText('Video 1');
    expect(startSession).toHaveBeenCalledWith(expect.objectContaining({ width: 1080 }));
});

test('the shadow switch is stored', async () => {
    await pressControl('Shadows', 'switch');
    await expectStoredData(services, 'settings', { shadowsDefault: false });
});

test('clearing all data brings the storage used to zero', async () => {
    await expectText('Storage used: 1 KB');
    await pressControl('Clear all data');
    await pressControl('Delete everything');
    await expectText('Storage used: 0 KB');
});
