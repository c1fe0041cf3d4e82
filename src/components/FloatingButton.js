import { StyleSheet } from 'react-native';
import { spacing } from '../styles/theme.js';
import IconButton from './IconButton.js';

const SIZE = 64;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.large;

export default function FloatingButton(props) {
    return <IconButton variant="primary" icon="plus" iconSize={32} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: spacing.large,
        bottom: spacing.large,
        width: SIZE,
        height: SIZE,
        boxShadow: '2px 4px 8px rgba(0, 0, 0, 0.25)',
    },
});
