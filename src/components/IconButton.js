import { StyleSheet } from 'react-native';
import { palette, radii } from '../styles/theme.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    surface: { color: palette.ink, backgroundColor: palette.surface },
    bare: { color: palette.white, backgroundColor: 'transparent' },
    overlay: { color: palette.white, backgroundColor: palette.scrim },
    dark: { color: palette.white, backgroundColor: palette.darkSurface },
    highlight: { color: palette.ink, backgroundColor: palette.highlight },
    primary: { color: palette.white, backgroundColor: palette.brand },
};

export default function IconButton({
    icon,
    label,
    variant = 'surface',
    iconSize,
    iconStyle,
    style,
    ...touchableProps
}) {
    const { color, backgroundColor } = VARIANTS[variant];
    return (
        <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
            <Icon name={icon} color={color} size={iconSize} style={iconStyle} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
