import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    primary: { color: palette.white, backgroundColor: palette.brand, borderColor: palette.brand },
    accent: { color: palette.ink, backgroundColor: palette.accent, borderColor: palette.accent },
    outline: { color: palette.ink, backgroundColor: palette.white, borderColor: palette.border },
    dark: { color: palette.white, backgroundColor: palette.darkSurface, borderColor: palette.darkSurface },
};

export default function Button({ label, icon, variant = 'primary', ...touchableProps }) {
    const { color, ...boxColors } = VARIANTS[variant];
    return (
        <Touchable aria-label={label} style={[styles.button, boxColors]} {...touchableProps}>
            {icon && <Icon name={icon} size={20} color={color} />}
            <AppText variant="strong" color={color} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 10,
        paddingVertical: spacing.small,
        borderWidth: 1.5,
        borderRadius: radii.button,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
