import { ScrollView, StyleSheet, View } from 'react-native';
import { palette, radii } from '../../styles/theme.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

const COLORS = {
    White: palette.white,
    Black: palette.ink,
    Pink: '#FF2E83',
    Orange: '#FF8A1E',
    Yellow: palette.highlight,
    Green: '#22C55E',
    Blue: '#2E8BFF',
    Purple: '#9B5CFF',
};

export default function ColorSwatches({ label, value, onChange, isOptional = false }) {
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={label}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.content}
        >
            {Object.entries(isOptional ? { None: null, ...COLORS } : COLORS).map(([name, color]) => (
                <Touchable
                    key={name}
                    role="radio"
                    aria-label={name}
                    aria-checked={color === value}
                    style={[styles.ring, color === value && styles.selectedRing]}
                    onPress={() => onChange(color)}
                >
                    <View style={[styles.swatch, { backgroundColor: color ?? palette.white }]}>
                        {!color && <Icon name="cancel" size={22} />}
                    </View>
                </Touchable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-between' },
    ring: {
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderColor: 'transparent',
        borderRadius: radii.round,
    },
    selectedRing: { borderColor: palette.brand },
    swatch: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: radii.round,
    },
});
