import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { createItem, openLibrary } from '../support/library.js';
import { chooseMenuEntry, expectStoredData, expectText, pressControl, renderApp } from '../support/renderApp.js';

test('acceptance 1: on a fresh install, every segment shows its empty state and no items', async () => {
    await renderApp();
    await pressControl('Library', 'tab');
    for (const label of ['Doodles', 'Animations', 'Scenes', 'Videos']) {
        await pressControl(`${label}, 0`, 'radio');
        await expectText(`No ${label.toLowerCase()} yet`);
    }
});

describe('with a doodle in a two-frame animation and a scene', () => {
    let library;
    beforeEach(async () => {
        library = await openLibrary();
        const doodleIds = [await library.addDoodle({ name: 'Rex' }), await library.addDoodle({ name: 'Tom' })];
        await library.addAnimation(doodleIds, { name: 'Walk' });
        await library.addScene([createItem(doodleIds[0])], { name: 'Park' });
    });

    async function showLibrary() {
        const services = await renderApp({ storage: library.services.storage });
        await pressControl('Library', 'tab');
        return services;
    }

    test('acceptance 11: deleting the doodle lists its usages, then deletes it and the animation', async () => {
        const services = await showLibrary();
        await pressControl('Options for Rex');
        await chooseMenuEntry('Delete');
        await expectText(/Walk \(will be deleted too\)\s+• Park/);
        await pressControl('Delete');
        await expectStoredData(services, 'doodles', [{ name: 'Tom' }]);
        await expectStoredData(services, 'animations', []);
    });

    test('cancelling a deletion keeps everything', async () => {
        const services = await showLibrary();
        await pressControl('Options for Rex');
        await chooseMenuEntry('Delete');
        await pressControl('Cancel');
        expect(services.readStoredData('doodles')).toHaveLength(2);
    });

    test('a rename shows in the grid', async () => {
        await showLibrary();
        await pressControl('Options for Rex');
        await chooseMenuEntry('Rename');
        fireEvent.changeText(screen.getByLabelText('Name'), '../Rex 🦖');
        await pressControl('Save');
        await expectText('../Rex 🦖');
    });

    test('a missing file shows a placeholder and offers to delete the record', async () => {
        library.services.files.deleteFile(library.getRecords('doodle')[0].imagePath);
        await showLibrary();
        expect(screen.getByLabelText('Missing picture')).toBeOnTheScreen();
        await pressControl('Rex');
        await expectText('Delete “Rex”?');
    });

    test.each([
        ['Doodles', 'Rex', 'PNG', { format: 'png', hasAlpha: true }],
        ['Animations', 'Walk', 'GIF', { format: 'gif', hasAlpha: true, pages: 2 }],
    ])('%s: %s is shared as a %s', async (segment, name, format, expected) => {
        const { files, sharing } = await showLibrary();
        await pressControl(new RegExp(`^${segment}`), 'radio');
        await pressControl(`Options for ${name}`);
        await chooseMenuEntry(`Share as ${format}`);
        await waitFor(() => expect(sharing.sentFiles).toHaveLength(1));
        expect(await sharp(Buffer.from(files.disk.readUri(sharing.sentFiles[0].uri))).metadata()).toMatchObject(
            expected,
        );
    });
});
