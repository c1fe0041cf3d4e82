import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** An on-off control for dark screens. */
export default function ToggleChip({ label, icon, isOn, onChange }) {
    const color = isOn ? palette.ink : palette.white;
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            style={[styles.chip, isOn && styles.checkedChip]}
            onPress={() => onChange(!isOn)}
        >
            <Icon name={isOn ? 'check' : icon} size={18} color={color} />
            <AppText variant="label" color={color}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.medium,
        borderRadius: radii.button,
        backgroundColor: palette.darkSurface,
    },
    checkedChip: { backgroundColor: palette.accent },
});
