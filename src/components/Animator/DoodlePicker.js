import xor from 'lodash/xor.js';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useNewestRecords from '../../hooks/useNewestRecords.js';
import { spacing } from '../../styles/theme.js';
import { formatCount } from '../../utilities/format.js';
import AppText from '../AppText.js';
import Dialog from '../Dialog.js';
import MeasuredView from '../MeasuredView.js';
import RecordThumbnail from '../RecordThumbnail.js';
import Tile from '../Tile.js';

const COLUMN_COUNT = 3;

/** Picks up to `maxCount` doodles. `onPick` gets their ids in the order they were tapped. */
export default function DoodlePicker({ maxCount, onPick, onCancel }) {
    const doodles = useNewestRecords('doodle');
    const [pickedIds, setPickedIds] = useState([]);

    function renderDoodle(doodle, listWidth) {
        const pickIndex = pickedIds.indexOf(doodle.id);
        const isPicked = pickIndex >= 0;
        return (
            <Tile
                role="checkbox"
                label={doodle.name}
                size={(listWidth + spacing.small) / COLUMN_COUNT - spacing.small}
                isSelected={isPicked}
                isDisabled={!isPicked && pickedIds.length >= maxCount}
                badge={isPicked && { text: String(pickIndex + 1) }}
                onPress={() => setPickedIds(xor(pickedIds, [doodle.id]))}
            >
                <RecordThumbnail record={doodle} />
            </Tile>
        );
    }

    return (
        <Dialog
            title="Pick frames in order"
            confirmLabel={pickedIds.length === 0 ? 'Add frames' : `Add ${formatCount(pickedIds.length, 'frame')}`}
            isConfirmDisabled={pickedIds.length === 0}
            onConfirm={() => onPick(pickedIds)}
            onCancel={onCancel}
        >
            {doodles.length === 0 ? (
                <AppText>No doodles yet. Copy a frame with the camera instead.</AppText>
            ) : (
                <MeasuredView style={styles.list}>
                    {({ width }) => (
                        <FlatList
                            data={doodles}
                            numColumns={COLUMN_COUNT}
                            columnWrapperStyle={styles.gaps}
                            contentContainerStyle={styles.gaps}
                            renderItem={({ item }) => renderDoodle(item, width)}
                        />
                    )}
                </MeasuredView>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    list: { height: 320, flexShrink: 1 },
    gaps: { gap: spacing.small },
});
