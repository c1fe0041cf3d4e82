import { StyleSheet, Text } from 'react-native';
import { fontFamilies, MAX_FONT_SCALE, palette } from '../styles/theme.js';

export default function AppText({ variant = 'body', color, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles[variant], color && { color }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    title: { fontFamily: fontFamilies.bold, fontSize: 24, color: palette.ink },
    heading: { fontFamily: fontFamilies.bold, fontSize: 20, color: palette.ink },
    body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22, color: palette.ink },
    strong: { fontFamily: fontFamilies.bold, fontSize: 16, color: palette.ink },
    label: { fontFamily: fontFamilies.bold, fontSize: 13, color: palette.ink },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, color: palette.mutedInk },
});
