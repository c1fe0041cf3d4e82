import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, palette, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function TitleBar({ title, onBack, actions, isDark = false }) {
    const insets = useSafeAreaInsets();
    return (
        <View style={[isDark ? styles.darkBar : styles.brandBar, { paddingTop: insets.top }]}>
            <View style={styles.row}>
                <View style={styles.side}>
                    {onBack && <IconButton variant="bare" icon="arrow-left" label="Back" onPress={() => onBack()} />}
                </View>
                <AppText variant="title" role="heading" color={palette.white} numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
                <View style={[styles.side, styles.actions]}>{actions}</View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    brandBar: { backgroundColor: palette.brand, borderBottomWidth: 6, borderColor: palette.accent },
    darkBar: { backgroundColor: palette.dark },
    row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.tiny },
    side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
    actions: { justifyContent: 'flex-end' },
    title: { flexShrink: 1 },
});
