import { launchImageLibraryAsync } from 'expo-image-picker';
import photoPicker from '../../src/api/photoPicker.js';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('a picked photo resolves to its URI and size', async () => {
    const asset = { uri: 'file:///cache/ImagePicker/photo.heic', width: 8064, height: 6048 };
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    expect(await photoPicker.pickPhoto()).toEqual(asset);
});

test('a cancelled picker resolves to null', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pickPhoto()).toBeNull();
});
