import { openLibrary } from '../support/library.js';
import { expectText, pressControl, renderApp } from '../support/renderApp.js';

test('after a screen crashes, "Back to Home" returns to the saved doodles', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const library = await openLibrary();
    await library.addDoodle({ name: 'Rex' });
    const { files } = await renderApp({ storage: library.services.storage });
    const hasFile = jest.spyOn(files, 'hasFile').mockImplementation(() => {
        throw new Error('I/O error');
    });
    await pressControl('Library', 'tab');
    hasFile.mockRestore();
    await pressControl('Back to Home');
    await expectText('Rex');
});
