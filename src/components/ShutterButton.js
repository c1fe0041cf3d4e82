import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../styles/theme.js';
import Touchable from './Touchable.js';

/** A ring around a disc. `discStyle` turns it into the record and stop buttons. */
export default function ShutterButton({ label = 'Take photo', discStyle, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.ring} {...touchableProps}>
            <View style={[styles.disc, discStyle]} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: 68,
        height: 68,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 4,
        borderColor: palette.white,
        borderRadius: radii.round,
    },
    disc: { width: 52, height: 52, borderRadius: radii.round, backgroundColor: palette.white },
});
