import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** A small label over a thumbnail. `style` gives its position. */
export default function Badge({ icon, text, style }) {
    return (
        <View style={[styles.badge, style]}>
            {icon && <Icon name={icon} size={14} color={palette.white} />}
            {text && (
                <AppText variant="label" color={palette.white} maxFontSizeMultiplier={1.2}>
                    {text}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        minWidth: 20,
        minHeight: 20,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 5,
        borderRadius: radii.round,
        backgroundColor: palette.ink,
    },
});
