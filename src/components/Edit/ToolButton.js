import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

export const TOOLS = {
    erase: { icon: 'eraser', label: 'Erase' },
    restore: { icon: 'brush', label: 'Restore' },
    remove: { icon: 'gesture-tap', label: 'Remove' },
    outline: { icon: 'sticker-outline', label: 'Outline' },
    tint: { icon: 'palette-outline', label: 'Tint' },
    paper: { icon: 'opacity', label: 'Paper' },
    turn: { icon: 'rotate-right', label: 'Turn' },
};

export default function ToolButton({ tool, isSelected, onPress }) {
    const { icon, label } = TOOLS[tool];
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[styles.button, isSelected && styles.selectedButton]}
            onPress={onPress}
        >
            <Icon name={icon} />
            <AppText variant="label" style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        alignItems: 'center',
        paddingHorizontal: 3,
        paddingVertical: spacing.tiny,
        borderRadius: radii.button,
    },
    selectedButton: { backgroundColor: palette.accent },
    label: { fontSize: 12 },
});
