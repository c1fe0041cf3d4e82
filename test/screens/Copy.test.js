import { act, fireEvent, screen } from '@testing-library/react-native';
import isPlainObject from 'lodash/isPlainObject.js';
import { countPixels, getPixel } from '../support/bitmaps.js';
import { expectText, pressControl, renderApp, setAppState } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';

silenceWarnings();

async function openCopy(options) {
    const services = await renderApp(options);
    await pressControl('Copy a doodle');
    return services;
}

test('acceptance 2: a denied camera shows the permission panel, and the tabs still work', async () => {
    const { permissions } = await openCopy({ camera: 'denied' });
    permissions.openSettings = jest.fn();
    await pressControl('Open settings');
    expect(permissions.openSettings).toHaveBeenCalled();
    await pressControl('Back');
    await pressControl('Settings', 'tab');
    await expectText('Default filter');
});

test('the camera starts when the user returns from settings with it allowed', async () => {
    const { options } = await openCopy({ camera: 'denied' });
    await setAppState('background');
    options.camera = 'granted';
    await setAppState('active');
    expect(await screen.findByTestId('photo-camera')).toBeOnTheScreen();
});

test('acceptance 3: black ink copied with Line is saved as one doodle with a transparent background', async () => {
    const { files, imageCodec, readStoredData } = await openCopy({ drawing: 'robot-1' });
    await pressControl('Take photo');
    await pressControl('Keep');
    await pressControl('Save');
    expect(await screen.findByRole('radio', { name: 'Doodles, 1' })).toBeChecked();
    const bitmap = await imageCodec.decodeImage(files.getUri(readStoredData('doodles')[0].imagePath));
    const getShare = (isCounted) => countPixels(bitmap, isCounted) / (bitmap.width * bitmap.height);
    expect(getPixel(bitmap, 0, 0)[3]).toBe(0);
    expect(getShare((red, green, blue, alpha) => alpha === 0)).toBeGreaterThan(0.7);
    expect(getShare((red, green, blue, alpha) => alpha === 255 && red < 80)).toBeGreaterThan(0.05);
});

test('acceptance 5: a blank sheet shows "Nothing found" and cannot be kept', async () => {
    const { readStoredData } = await openCopy({ drawing: 'blank' });
    await pressControl('Take photo');
    await expectText('Nothing found — try more light or a darker pen');
    expect(screen.getByRole('button', { name: 'Keep' })).toBeDisabled();
    expect(readStoredData('doodles')).toEqual([]);
});

test('a double tap on the shutter takes one photo', async () => {
    const { takePhoto } = await openCopy();
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
    fireEvent.press(shutter);
    fireEvent.press(shutter);
    await expectText('Retake');
    expect(takePhoto).toHaveBeenCalledTimes(1);
});

test('the photo is deleted from the cache once it is read', async () => {
    const { files } = await openCopy();
    await pressControl('Take photo');
    await expectText('Retake');
    expect(files.listPaths('cache')).toEqual([]);
});

test('the reduced result shown during a slider drag cannot be kept', async () => {
    await openCopy();
    await pressControl('Take photo');
    await screen.findByRole('button', { name: 'Keep', disabled: false });
    fireEvent(screen.getByLabelText('Threshold'), 'slidingStart', 50);
    await act(async () => fireEvent(screen.getByLabelText('Threshold'), 'valueChange', 60));
    expect(await screen.findByRole('button', { name: 'Keep' })).toBeDisabled();
    fireEvent(screen.getByLabelText('Threshold'), 'slidingComplete', 60);
    expect(await screen.findByRole('button', { name: 'Keep', disabled: false })).toBeOnTheScreen();
});

test('no prop holds pixels, which development builds of React would enumerate', async () => {
    const hasPixels = (value, depth) =>
        value instanceof Uint8Array ||
        (depth > 0 && isPlainObject(value) && Object.values(value).some((member) => hasPixels(member, depth - 1)));
    await openCopy();
    await pressControl('Take photo');
    await screen.findByTestId('bitmap');
    expect(screen.UNSAFE_root.findAll((node) => hasPixels(node.props, 3)).length).toBe(0);
});

test('the torch toggle reaches the camera', async () => {
    await openCopy();
    await pressControl('Torch', 'switch');
    expect(screen.getByTestId('photo-camera')).toHaveProp('isTorchOn', true);
});

test.each([
    ['unreadable', { width: 0, height: 0 }, 'Could not read this photo. The file is damaged or is not a picture.'],
    [
        'over the size limit',
        { width: 12000, height: 9000 },
        'Could not read this photo. It has 108 megapixels, and the limit is 65.',
    ],
])('a chosen photo that is %s gets a message naming the cause', async (_, size, expected) => {
    const { files, photoPicker } = await openCopy();
    photoPicker.pickPhoto.mockResolvedValue({ uri: files.disk.createTemporaryFile(Uint8Array.of(1)), ...size });
    await pressControl('Choose a photo');
    await expectText(expected);
});
