import { StyleSheet } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import Badge from './Badge.js';
import Touchable from './Touchable.js';

/** A small selectable square around a thumbnail. `badge` holds a Badge's props. */
export default function Tile({ label, size, isSelected, badge, role = 'radio', children, ...touchableProps }) {
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={isSelected}
            style={[styles.tile, { width: size, height: size }, isSelected && styles.selectedTile]}
            {...touchableProps}
        >
            {children}
            {badge && <Badge {...badge} style={styles.badge} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        padding: spacing.tiny,
        borderWidth: 3,
        borderColor: palette.thumbnailBackground,
        borderRadius: radii.button,
        backgroundColor: palette.thumbnailBackground,
    },
    selectedTile: { borderColor: palette.brand },
    badge: { left: 1, bottom: 1 },
});
