import { FlatList, StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../styles/theme.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';
import RecordThumbnail from '../RecordThumbnail.js';
import Tile from '../Tile.js';

const TILE_SIZE = 60;

export default function Tray({ entries, selectedEntry, selectEntry, onCopy }) {
    if (entries.length === 0) {
        return (
            <View style={styles.tray}>
                <Button icon="camera" label="Copy a doodle" onPress={onCopy} />
            </View>
        );
    }

    const renderEntry = ({ item: entry }) => (
        <Tile
            label={entry.name}
            size={TILE_SIZE}
            isSelected={entry === selectedEntry}
            badge={entry.kind === 'animation' && { icon: 'play' }}
            onPress={() => selectEntry(entry)}
        >
            <RecordThumbnail record={entry} />
        </Tile>
    );

    return (
        <View style={styles.tray}>
            <IconButton variant="overlay" icon="camera-plus-outline" label="Copy a new doodle" onPress={onCopy} />
            <FlatList
                horizontal
                showsHorizontalScrollIndicator={false}
                data={entries}
                renderItem={renderEntry}
                contentContainerStyle={styles.entries}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tray: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        padding: spacing.small,
        backgroundColor: palette.lightScrim,
    },
    entries: { gap: spacing.small },
});
