import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';

/** Rings a control and points a label at it. */
export default function Callout({ label, children }) {
    return (
        <View style={styles.callout}>
            <View style={styles.bubble}>
                <View style={styles.pointer} />
                <AppText variant="strong">{label}</AppText>
            </View>
            <View style={styles.ring}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    callout: { alignItems: 'center', gap: spacing.medium, marginTop: -18, paddingBottom: spacing.medium },
    bubble: {
        alignItems: 'center',
        paddingHorizontal: spacing.large,
        paddingVertical: spacing.small,
        borderRadius: radii.round,
        backgroundColor: palette.highlight,
    },
    pointer: {
        position: 'absolute',
        bottom: -6,
        width: 14,
        height: 14,
        transform: [{ rotate: '45deg' }],
        backgroundColor: palette.highlight,
    },
    ring: { padding: 6, borderWidth: 3, borderColor: palette.highlight, borderRadius: radii.card },
});
