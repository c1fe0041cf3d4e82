import Constants from 'expo-constants';
import { canOpenURL } from 'expo-linking';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

const sharing = {
    /** Opens the system sheet. It resolves the same way whether the user shares or cancels. */
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

    async saveToGallery(uri) {
        await Asset.create(uri);
    },

    async isInstagramInstalled() {
        if (Platform.OS === 'android') {
            return (await Share.isPackageInstalled('com.instagram.android')).isInstalled;
        }
        return canOpenURL('instagram-stories://share');
    },

    /** `uri` must be in the cache, or Android hands over no video. Rejects when app.json has no metaAppId. */
    async shareToInstagramStory(uri) {
        const appId = Constants.expoConfig.extra.metaAppId;
        await Share.shareSingle({ social: Share.Social.INSTAGRAM_STORIES, appId, backgroundVideo: uri });
    },
};

export default sharing;
