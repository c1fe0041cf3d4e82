import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const ICONS_BY_ROUTE = { Create: 'pencil', Library: 'view-grid', Tutorials: 'school', Settings: 'cog' };

export default function TabBar({ state, navigation, insets }) {
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map(({ name, params }, index) => {
                const isSelected = index === state.index;
                const color = isSelected ? palette.brand : palette.mutedInk;
                return (
                    <Touchable
                        key={name}
                        role="tab"
                        aria-label={name}
                        aria-selected={isSelected}
                        style={styles.tab}
                        onPress={() => navigation.navigate(name, params)}
                    >
                        <Icon
                            name={isSelected ? ICONS_BY_ROUTE[name] : `${ICONS_BY_ROUTE[name]}-outline`}
                            color={color}
                        />
                        <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
                            {name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.white },
    tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.small },
});
