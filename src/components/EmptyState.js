import { ScrollView, StyleSheet, View } from 'react-native';
import sharedStyles from '../styles/sharedStyles.js';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Says why there is nothing to show. Its children are the buttons that lead on. */
export default function EmptyState({ icon, title, message, isDark = false, children }) {
    const color = isDark ? palette.white : palette.ink;
    return (
        <ScrollView contentContainerStyle={[sharedStyles.column, styles.content]}>
            <View style={styles.badge}>
                <Icon name={icon} size={40} />
            </View>
            <AppText variant="heading" role="heading" color={color} style={sharedStyles.centeredText}>
                {title}
            </AppText>
            <AppText color={color} style={sharedStyles.centeredText}>
                {message}
            </AppText>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.medium,
        padding: spacing.huge,
    },
    badge: { padding: 20, borderRadius: radii.round, backgroundColor: palette.highlight },
    actions: { minWidth: 200, gap: spacing.small, marginTop: spacing.tiny },
});
