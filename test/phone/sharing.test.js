import Constants from 'expo-constants';
import { createFakeSharing } from '../../dev/fakes/createFakeSharing.js';
import phoneSharing from '../../src/api/sharing.js';

const URI = 'file:///cache/clip.mp4';
const mockSystem = { options: {}, sentFiles: [] };

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-linking', () => ({
    canOpenURL: async (url) => url.startsWith('instagram-stories://') && mockSystem.options.instagram === 'installed',
}));
jest.mock('expo-media-library', () => ({
    Asset: { create: async (uri) => mockSystem.sentFiles.push({ target: 'gallery', uri }) },
}));
jest.mock('expo-sharing', () => ({
    async shareAsync(uri, { mimeType }) {
        if (mockSystem.options.share === 'failure') {
            throw new Error('Another share request is being processed now');
        }
        mockSystem.sentFiles.push({ target: 'shareSheet', uri, mimeType });
    },
}));
// Follows react-native-share's index.tsx, which rejects a story without an appId and a package query on iOS.
jest.mock('react-native-share', () => ({
    Social: { INSTAGRAM_STORIES: 'instagramstories' },
    async isPackageInstalled(packageName) {
        if (require('react-native').Platform.OS !== 'android') {
            throw new Error('Not implemented');
        }
        return { isInstalled: packageName === 'com.instagram.android' && mockSystem.options.instagram === 'installed' };
    },
    async shareSingle({ social, appId, backgroundVideo }) {
        if (social !== 'instagramstories' || !appId) {
            throw new Error('To share to Instagram Stories you need to provide appId');
        }
        mockSystem.sentFiles.push({ target: 'instagram', uri: backgroundVideo });
    },
}));

function createPhoneSharing(options, metaAppId = '1234') {
    Constants.expoConfig.extra.metaAppId = metaAppId;
    Object.assign(mockSystem, { options, sentFiles: [] });
    return { ...phoneSharing, sentFiles: mockSystem.sentFiles };
}

describe.each([
    ['adapter', createPhoneSharing],
    ['fake', createFakeSharing],
])('the sharing %s', (_, createSharing) => {
    test.each([
        ['shareFile', { target: 'shareSheet', uri: URI, mimeType: 'video/mp4' }],
        ['saveToGallery', { target: 'gallery', uri: URI }],
        ['shareToInstagramStory', { target: 'instagram', uri: URI }],
    ])('hands the file over in %s', async (method, expected) => {
        const sharing = createSharing({ share: 'success', instagram: 'installed' });
        await sharing[method](URI, 'video/mp4');
        expect(sharing.sentFiles).toEqual([expected]);
    });

    test('rejects when the share sheet fails', async () => {
        await expect(createSharing({ share: 'failure' }).shareFile(URI, 'video/mp4')).rejects.toThrow();
    });

    test.each([
        ['installed', true],
        ['absent', false],
    ])('reports Instagram as %s', async (instagram, expected) => {
        expect(await createSharing({ instagram }).isInstagramInstalled()).toBe(expected);
    });
});

test('a story is rejected without a Meta App ID', async () => {
    await expect(createPhoneSharing({ instagram: 'installed' }, '').shareToInstagramStory(URI)).rejects.toThrow(
        'appId',
    );
});
