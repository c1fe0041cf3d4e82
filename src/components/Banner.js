import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const TONES = {
    info: { icon: 'check-circle', color: palette.ink, backgroundColor: palette.accent },
    warning: { icon: 'alert-circle', color: palette.ink, backgroundColor: palette.highlight },
    hint: { icon: 'information-outline', color: palette.white, backgroundColor: palette.scrim },
};

export default function Banner({ message, tone, style }) {
    const { icon, color, backgroundColor } = TONES[tone];
    return (
        <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor }, style]}>
            <Icon name={icon} size={20} color={color} />
            <AppText variant="label" color={color} style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.small,
        paddingHorizontal: spacing.medium,
        paddingVertical: 10,
        borderRadius: radii.button,
        pointerEvents: 'none',
    },
    message: { flexShrink: 1, fontSize: 14 },
});
