import { Image } from 'expo-image';
import { useMemo } from 'react';
import { View } from 'react-native';
import sharedStyles from '../styles/sharedStyles.js';
import { palette } from '../styles/theme.js';
import Icon from './Icon.js';
import { useServices } from './ServicesProvider.js';

/** Shows the stored image at `path`, or a placeholder when there is none. */
export default function Thumbnail({ path, contentFit = 'contain', style = sharedStyles.fill }) {
    const { files } = useServices();
    const uri = useMemo(() => (path && files.hasFile(path) ? files.getUri(path) : null), [files, path]);
    if (!uri) {
        return (
            <View role="img" aria-label="Missing picture" style={[sharedStyles.centered, style]}>
                <Icon name="image-broken-variant" size={32} color={palette.mutedInk} />
            </View>
        );
    }
    // A disk cache would keep a copy of a drawing after its deletion.
    return (
        <Image
            source={{ uri }}
            contentFit={contentFit}
            cachePolicy="memory"
            accessible={false}
            style={[style, sharedStyles.touchTransparent]}
        />
    );
}
