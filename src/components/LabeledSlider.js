import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import sharedStyles from '../styles/sharedStyles.js';
import { MIN_TOUCH_SIZE, palette } from '../styles/theme.js';
import AppText from './AppText.js';

/** `onPreview` gets the values that a drag passes through, and `onChange` gets the one that it ends on. */
export default function LabeledSlider({ label, unit = '', value, min, max, onChange, onPreview, isDark = false }) {
    const [dragValue, setDragValue] = useState(null);
    const color = isDark ? palette.white : palette.ink;

    function changeValue(nextValue) {
        if (dragValue === null) {
            // A screen reader changes the value without a drag.
            onChange(nextValue);
        } else {
            setDragValue(nextValue);
            onPreview?.(nextValue);
        }
    }

    function endDrag(finalValue) {
        setDragValue(null);
        onChange(finalValue);
    }

    return (
        <View style={sharedStyles.row}>
            <AppText variant="label" color={color}>
                {label}
            </AppText>
            <Slider
                accessibilityLabel={label}
                style={styles.slider}
                value={value}
                minimumValue={min}
                maximumValue={max}
                step={1}
                tapToSeek
                minimumTrackTintColor={isDark ? palette.accent : palette.brand}
                maximumTrackTintColor={isDark ? palette.darkTrack : palette.border}
                thumbTintColor={isDark ? palette.white : palette.brand}
                onSlidingStart={setDragValue}
                onValueChange={changeValue}
                onSlidingComplete={endDrag}
            />
            <AppText variant="label" color={color} style={styles.value}>{`${dragValue ?? value}${unit}`}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { flex: 1, height: MIN_TOUCH_SIZE },
    value: { minWidth: 40, textAlign: 'right' },
});
