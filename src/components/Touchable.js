import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../styles/theme.js';

/** The base of every control: a role, a thumb-sized target, and visible pressed and disabled states. */
export default function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
    return (
        <Pressable
            role={role}
            disabled={isDisabled}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, isDisabled && styles.disabled]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.4 },
});
