import { launchImageLibraryAsync } from 'expo-image-picker';

const photoPicker = {
    /** Resolves to { uri, width, height }, or to null when the user cancels. The system picker needs no permission. */
    async pickPhoto() {
        const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
        return canceled ? null : assets[0];
    },
};

export default photoPicker;
