import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** An option is { value, label, detail }. `detail` is an optional second line. */
export default function SegmentedControl({ label, options, value, onChange, isDark = false }) {
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, isDark && styles.darkTrack]}>
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = isSelected || isDark ? palette.white : palette.ink;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={option.detail ? `${option.label}, ${option.detail}` : option.label}
                        style={[styles.segment, isSelected && styles.selectedSegment]}
                        onPress={() => onChange(option.value)}
                    >
                        <AppText variant="label" color={color}>
                            {option.label}
                        </AppText>
                        {option.detail && (
                            <AppText variant="caption" color={color}>
                                {option.detail}
                            </AppText>
                        )}
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.button, backgroundColor: palette.surface },
    darkTrack: { backgroundColor: palette.darkSurface },
    segment: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 6,
        paddingVertical: spacing.tiny,
        borderRadius: radii.button,
    },
    selectedSegment: { backgroundColor: palette.brand },
});
