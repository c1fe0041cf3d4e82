import { ActivityIndicator, StyleSheet, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette, radii, spacing } from '../../styles/theme.js';
import { getContainScale, scaleSize } from '../../utilities/geometry.js';
import AppText from '../AppText.js';
import Banner from '../Banner.js';
import BitmapView from '../BitmapView.js';
import Checkerboard from '../Checkerboard.js';

/** `children` appear in the bottom right corner. */
export default function CutoutPreview({ photo, bitmapHandle, isBlank, isComputing, size, children }) {
    return (
        <View style={[StyleSheet.absoluteFill, sharedStyles.centered]}>
            <Checkerboard />
            {bitmapHandle && (
                <BitmapView bitmapHandle={bitmapHandle} size={scaleSize(photo, getContainScale(photo, size))} />
            )}
            <View style={styles.corner}>{children}</View>
            {isComputing && (
                <View style={[sharedStyles.row, styles.progress]}>
                    <ActivityIndicator color={palette.white} />
                    <AppText variant="strong" color={palette.white}>
                        Cutting out…
                    </AppText>
                </View>
            )}
            {isBlank && (
                <Banner
                    tone="warning"
                    message="Nothing found — try more light or a darker pen"
                    style={styles.message}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    progress: {
        position: 'absolute',
        padding: spacing.medium,
        borderRadius: radii.button,
        backgroundColor: palette.scrim,
    },
    corner: { position: 'absolute', right: spacing.large, bottom: spacing.small },
    message: { position: 'absolute', maxWidth: '92%' },
});
