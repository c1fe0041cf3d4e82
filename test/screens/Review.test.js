import { screen, waitFor } from '@testing-library/react-native';
import { openLibrary } from '../support/library.js';
import { expectStoredData, expectText, pressControl, renderApp } from '../support/renderApp.js';
import { silenceWarnings } from '../support/silenceWarnings.js';

silenceWarnings();

async function openReview(options, clipFields) {
    const library = await openLibrary();
    await library.addVideo(clipFields);
    const services = await renderApp({ storage: library.services.storage, ...options });
    await pressControl('Library', 'tab');
    await pressControl('Videos, 1', 'radio');
    await pressControl('Video 1');
    return services;
}

test('saving to the gallery sets savedToGallery', async () => {
    const services = await openReview();
    await pressControl('Save to gallery');
    await expectStoredData(services, 'videos', [{ savedToGallery: true }]);
});

test('a denied gallery is explained, and nothing is saved', async () => {
    const { sharing } = await openReview({ gallery: 'denied' });
    await pressControl('Save to gallery');
    await expectText('Paperling cannot add to your gallery');
    expect(sharing.sentFiles).toEqual([]);
});

test('a failed share sheet is reported', async () => {
    await openReview({ share: 'failure' });
    await pressControl('Share');
    await expectText('Could not share');
});

test('the story button is hidden without Instagram', async () => {
    await openReview({ instagram: 'absent' });
    await expectText('Save to gallery');
    expect(screen.queryByText('Share to Instagram story')).toBeNull();
});

test.each([
    ['a short clip', 'instagram', {}, {}],
    ['a failed hand-off', 'shareSheet', { instagram: 'failing' }, {}],
    [
        "a clip over Instagram's limit",
        'shareSheet',
        {},
        { frameTimesMs: Array.from({ length: 36 }, (_, index) => index * 600), durationMs: 21600 },
    ],
])('for %s, the story button sends the file to %s', async (_, target, options, clipFields) => {
    const { sharing } = await openReview(options, clipFields);
    await pressControl('Share to Instagram story');
    await waitFor(() => expect(sharing.sentFiles).toMatchObject([{ target }]));
});

test('Discard removes the record and its files after a confirmation', async () => {
    const { files } = await openReview();
    await pressControl('Discard');
    await pressControl('Discard clip');
    await expectText('No videos yet');
    expect(files.listPaths('videos')).toEqual([]);
});
