import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/theme.js';
import IconButton from '../IconButton.js';

const TAP_STEP_PX = 4;
const LONG_PRESS_STEP_PX = 40;
const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] };

export default function NudgeButtons({ onNudge }) {
    return Object.entries(DIRECTIONS).map(([direction, [x, y]]) => (
        <IconButton
            key={direction}
            variant="overlay"
            icon={`chevron-${direction}`}
            label={`Nudge ${direction}`}
            style={[styles.button, styles[direction]]}
            onPress={() => onNudge({ x: x * TAP_STEP_PX, y: y * TAP_STEP_PX })}
            onLongPress={() => onNudge({ x: x * LONG_PRESS_STEP_PX, y: y * LONG_PRESS_STEP_PX })}
        />
    ));
}

const styles = StyleSheet.create({
    button: { position: 'absolute' },
    left: { left: spacing.tiny, bottom: spacing.tiny },
    right: { left: MIN_TOUCH_SIZE + spacing.small, bottom: spacing.tiny },
    up: { right: spacing.tiny, bottom: MIN_TOUCH_SIZE + spacing.small },
    down: { right: spacing.tiny, bottom: spacing.tiny },
});
