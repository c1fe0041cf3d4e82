import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { useSelector } from 'react-redux';
import { selectNotices } from '../store/selectors.js';
import sharedStyles from '../styles/sharedStyles.js';
import { palette, spacing } from '../styles/theme.js';
import Banner from './Banner.js';
import TitleBar from './TitleBar.js';

/** The frame of a tab's screen, with the accent wedge behind its content. */
export default function TabPage({ title, children }) {
    const libraryWarning = useSelector((state) => selectNotices(state).libraryWarning);
    return (
        <View style={styles.page}>
            <TitleBar title={title} />
            <View style={sharedStyles.fill}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none" style={styles.wedge}>
                    <Polygon points="0,78 100,42 100,100 0,100" fill={palette.accent} />
                </Svg>
                {libraryWarning && <Banner tone="warning" message={libraryWarning} style={styles.warning} />}
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.white },
    wedge: { position: 'absolute' },
    warning: { marginHorizontal: spacing.large, marginTop: spacing.large },
});
