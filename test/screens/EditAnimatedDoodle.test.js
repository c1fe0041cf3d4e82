import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createSolidBitmap } from '../support/bitmaps.js';
import { openLibrary } from '../support/library.js';
import { expectText, pressControl, renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';

const ORIGINAL_WIDTH = 60;

silenceWarnings();

test('retrying a failed save shifts the frame offset of a trimmed doodle once', async () => {
    const library = await openLibrary();
    const doodleId = await library.addDoodle({ name: 'Rex', bitmap: createSolidBitmap(ORIGINAL_WIDTH, 4) });
    await library.addAnimation([doodleId, await library.addDoodle()]);
    const { recordStorage, readStoredData } = await renderApp({ storage: library.services.storage });
    await pressControl('Rex');
    await screen.findByLabelText('Doodle canvas');
    const { handlers } = getByGestureTestId('stroke');
    act(() => {
        handlers.onTouchesDown({ numberOfTouches: 1, changedTouches: [{ x: 0, y: 320 }] });
        handlers.onTouchesMove({ changedTouches: [{ x: 180, y: 320 }] });
        handlers.onTouchesUp();
    });

    jest.spyOn(recordStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressControl('Save');
    await expectText('Could not save');
    await pressControl('Save');
    await screen.findByRole('radio', { name: 'Doodles, 2' });

    const erasedWidth = ORIGINAL_WIDTH - readStoredData('doodles')[0].width;
    expect(erasedWidth).toBeGreaterThan(0);
    expect(readStoredData('animations')[0].frameOffsets[0]).toEqual({ x: erasedWidth / 2, y: 0 });
});
