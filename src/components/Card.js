import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import Touchable from './Touchable.js';

/** A white rounded panel, which is a button when it has `onPress`. */
export default function Card({ style, ...props }) {
    const Container = props.onPress ? Touchable : View;
    return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.small,
        padding: spacing.large,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: radii.card,
        backgroundColor: palette.white,
    },
});
