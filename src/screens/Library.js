import { format } from 'date-fns/format';
import mapValues from 'lodash/mapValues.js';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import BusyOverlay from '../components/BusyOverlay.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../components/FloatingButton.js';
import { SEGMENTS_BY_KIND } from '../components/Library/segments.js';
import MeasuredView from '../components/MeasuredView.js';
import RecordCard from '../components/RecordCard.js';
import SegmentedControl from '../components/SegmentedControl.js';
import TabPage from '../components/TabPage.js';
import useNewestRecords from '../hooks/useNewestRecords.js';
import useRecordActions from '../hooks/useRecordActions.js';
import { selectRecords } from '../store/selectors.js';
import sharedStyles from '../styles/sharedStyles.js';
import { spacing } from '../styles/theme.js';

const selectCountsByKind = (state) => mapValues(SEGMENTS_BY_KIND, (_, kind) => selectRecords(state, kind).length);

/** Params: `kind` is the selected segment. */
export default function Library({ navigation, route }) {
    const { kind } = route.params;
    const { emptyState, createLabel, createScreen, isPhoto, getBadge } = SEGMENTS_BY_KIND[kind];
    const records = useNewestRecords(kind);
    const countsByKind = useSelector(selectCountsByKind, shallowEqual);
    const { busyLabel, isFileMissing, openRecord, showRecordMenu } = useRecordActions();
    const options = Object.entries(SEGMENTS_BY_KIND).map(([value, { label }]) => ({
        value,
        label,
        detail: String(countsByKind[value]),
    }));
    const createButtonProps = { label: createLabel, onPress: () => navigation.navigate(createScreen) };

    const renderGrid = ({ width }) => (
        <FlatList
            key={kind}
            data={records}
            numColumns={2}
            initialNumToRender={4}
            windowSize={7}
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.grid}
            renderItem={({ item: record }) => (
                <RecordCard
                    record={record}
                    width={(width - spacing.medium) / 2 - spacing.large}
                    caption={format(record.createdAt, 'PP')}
                    badge={getBadge?.(record)}
                    isPhoto={isPhoto}
                    isFileMissing={isFileMissing(record)}
                    onOpen={() => openRecord(kind, record)}
                    onShowMenu={() => showRecordMenu(kind, record)}
                />
            )}
        />
    );

    return (
        <TabPage title="Library">
            <View style={[sharedStyles.column, styles.segments]}>
                <SegmentedControl
                    label="Kind"
                    options={options}
                    value={kind}
                    onChange={(value) => navigation.setParams({ kind: value })}
                />
            </View>
            {records.length === 0 ? (
                <EmptyState {...emptyState}>
                    <Button {...createButtonProps} />
                </EmptyState>
            ) : (
                <>
                    <MeasuredView style={[sharedStyles.column, sharedStyles.fill]}>{renderGrid}</MeasuredView>
                    <FloatingButton {...createButtonProps} />
                </>
            )}
            <BusyOverlay label={busyLabel} />
        </TabPage>
    );
}

const styles = StyleSheet.create({
    segments: { paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
    grid: { gap: spacing.medium, paddingHorizontal: spacing.large, paddingBottom: FLOATING_BUTTON_CLEARANCE },
    row: { gap: spacing.medium },
});
