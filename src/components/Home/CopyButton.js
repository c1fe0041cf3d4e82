import { StyleSheet, useWindowDimensions, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Mascot from '../Mascot.js';
import Touchable from '../Touchable.js';

const MASCOT_HEIGHT_FRACTION = 0.28;

export default function CopyButton({ onPress }) {
    const { height } = useWindowDimensions();
    return (
        <Touchable aria-label="Copy a doodle" style={styles.button} onPress={onPress}>
            <View style={styles.artwork}>
                <Mascot size={height * MASCOT_HEIGHT_FRACTION} hasShadow />
            </View>
            <View style={[sharedStyles.row, styles.caption]}>
                <Icon name="camera" size={28} color={palette.white} />
                <AppText variant="title" color={palette.white} style={styles.label}>
                    Copy a doodle
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, maxHeight: 480, overflow: 'hidden', borderRadius: radii.card },
    artwork: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.tiny,
        backgroundColor: palette.highlight,
    },
    caption: { justifyContent: 'center', padding: spacing.large, backgroundColor: palette.brand },
    label: { flexShrink: 1 },
});
