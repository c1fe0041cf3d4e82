import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';

/** Blocks its parent while `label` is set. It is not a Modal, because iOS cannot open the share sheet as one closes. */
export default function BusyOverlay({ label }) {
    if (!label) {
        return null;
    }
    return (
        <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
            <View role="alert" style={styles.card}>
                <ActivityIndicator size="large" color={palette.brand} />
                <AppText variant="strong">{label}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.lightScrim },
    card: {
        minWidth: 200,
        alignItems: 'center',
        gap: spacing.medium,
        padding: spacing.huge,
        borderRadius: radii.card,
        backgroundColor: palette.white,
    },
});
