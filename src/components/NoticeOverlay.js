import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { dismissNotice } from '../store/notices.js';
import { selectNotices } from '../store/selectors.js';
import { spacing } from '../styles/theme.js';
import Banner from './Banner.js';

const DURATIONS_MS = { info: 2500, warning: 6000 };

/** Shows the store's current notice above every screen. It takes no touches. */
export default function NoticeOverlay() {
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const { notice, isPaused } = useSelector(selectNotices);
    const visibleNotice = isPaused ? null : notice;

    useEffect(() => {
        if (visibleNotice) {
            AccessibilityInfo.announceForAccessibility(visibleNotice.message);
            const timer = setTimeout(() => dispatch(dismissNotice()), DURATIONS_MS[visibleNotice.tone]);
            return () => clearTimeout(timer);
        }
    }, [dispatch, visibleNotice]);

    return (
        visibleNotice && (
            <View style={[styles.overlay, { top: insets.top + spacing.tiny }]}>
                <Banner {...visibleNotice} style={styles.banner} />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    overlay: {
        position: 'absolute',
        left: spacing.small,
        right: spacing.small,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    banner: { minWidth: 200, minHeight: 44, justifyContent: 'center', boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
});
