import { StyleSheet, Switch, View } from 'react-native';
import sharedStyles from '../styles/sharedStyles.js';
import { palette } from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** The whole row is the touch target. The platform's switch only shows the state. */
export default function SwitchRow({ label, description, isOn, onChange }) {
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            style={sharedStyles.row}
            onPress={() => onChange(!isOn)}
        >
            <View style={sharedStyles.fill}>
                <AppText variant="strong">{label}</AppText>
                <AppText variant="caption">{description}</AppText>
            </View>
            <View aria-hidden style={styles.indicator}>
                <Switch
                    value={isOn}
                    thumbColor={palette.white}
                    trackColor={{ true: palette.brand, false: palette.darkTrack }}
                />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    indicator: { pointerEvents: 'box-only' },
});
