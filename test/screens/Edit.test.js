import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSolidBitmap } from '../support/bitmaps.js';
import { openLibrary } from '../support/library.js';
import { expectStoredData, expectText, pressControl, renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';

let services;
let original;

silenceWarnings();
beforeEach(async () => {
    const library = await openLibrary();
    await library.addDoodle({ name: 'Rex', bitmap: createSolidBitmap(60, 4) });
    [original] = library.getRecords('doodle');
    services = await renderApp({ storage: library.services.storage });
    await pressControl('Rex');
    await screen.findByLabelText('Doodle canvas');
});

async function rotateDoodle() {
    await pressControl('Turn', 'radio');
    await pressControl('Rotate 90°');
}

test('saving an edit updates the same record', async () => {
    await rotateDoodle();
    await pressControl('Save');
    await expectStoredData(services, 'doodles', [{ id: original.id, width: 4, height: 60 }]);
});

test('changing only the name keeps the image file', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), '  Max ');
    await pressControl('Save');
    await expectStoredData(services, 'doodles', [{ name: 'Max', imagePath: original.imagePath }]);
});

test('a name over 40 characters shows its error', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(41));
    await expectText('Use 40 characters or fewer');
});

test('leaving with unsaved work asks first, and "Keep editing" stays', async () => {
    await rotateDoodle();
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('discarding leaves the saved doodle as it was', async () => {
    await rotateDoodle();
    await pressControl('Back');
    await pressControl('Discard');
    await expectText('Recent doodles');
    await expectStoredData(services, 'doodles', [original]);
});

test('a fully erased doodle cannot be saved', async () => {
    const { handlers } = getByGestureTestId('stroke');
    act(() => {
        handlers.onTouchesDown({ numberOfTouches: 1, changedTouches: [{ x: 0, y: 320 }] });
        handlers.onTouchesMove({ changedTouches: [{ x: 360, y: 320 }] });
        handlers.onTouchesUp();
    });
    await pressControl('Save');
    await expectText(/Could not save. The whole doodle is erased/);
});

test('a failed save keeps the edit open, and saving again succeeds', async () => {
    jest.spyOn(services.recordStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await rotateDoodle();
    await pressControl('Save');
    await expectText('Could not save');
    await pressControl('Save');
    await expectStoredData(services, 'doodles', [{ width: 4 }]);
});
