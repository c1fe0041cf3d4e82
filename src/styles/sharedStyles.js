import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from './theme.js';

export default StyleSheet.create({
    fill: { flex: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    scrollContent: { flexGrow: 1, padding: spacing.large, gap: spacing.large },
    centeredText: { textAlign: 'center' },
    touchTransparent: { pointerEvents: 'none' },
});
