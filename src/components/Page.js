import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import sharedStyles from '../styles/sharedStyles.js';
import { palette } from '../styles/theme.js';
import BusyOverlay from './BusyOverlay.js';
import TitleBar from './TitleBar.js';

/** The frame of a screen on the stack. A `busyLabel` covers it with an indicator. */
export default function Page({ isDark = false, busyLabel, children, ...titleBarProps }) {
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.page, isDark && styles.darkPage, { paddingBottom: insets.bottom }]}>
            <TitleBar isDark={isDark} {...titleBarProps} />
            <View style={sharedStyles.fill}>{children}</View>
            <BusyOverlay label={busyLabel} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.white },
    darkPage: { backgroundColor: palette.dark },
});
