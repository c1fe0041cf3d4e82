import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import DoodlePicker from '../components/Animator/DoodlePicker.js';
import FrameCapture from '../components/Animator/FrameCapture.js';
import FrameEditor from '../components/Animator/FrameEditor.js';
import Button from '../components/Button.js';
import ButtonRow from '../components/ButtonRow.js';
import FrameRateSlider from '../components/FrameRateSlider.js';
import NameField from '../components/NameField.js';
import Page from '../components/Page.js';
import SegmentedControl from '../components/SegmentedControl.js';
import useFrameList from '../hooks/useFrameList.js';
import useMenu from '../hooks/useMenu.js';
import usePhoto from '../hooks/usePhoto.js';
import useRecordIdentity from '../hooks/useRecordIdentity.js';
import useSaveForm from '../hooks/useSaveForm.js';
import { saveAnimation } from '../store/recordThunks.js';
import { selectSettings } from '../store/selectors.js';
import sharedStyles from '../styles/sharedStyles.js';
import { spacing } from '../styles/theme.js';
import { MAX_FRAME_COUNT, MIN_FRAME_COUNT } from '../utilities/limits.js';
import { openAboveTabs, showLibrary } from '../utilities/navigation.js';

const PLAY_MODE_OPTIONS = [
    { value: 'loop', label: 'Loop' },
    { value: 'pingpong', label: 'Ping-pong' },
];

function getInitialFields({ record, doodleId, defaultFps }) {
    const frameIds = doodleId ? [doodleId] : [];
    const defaults = {
        frameIds,
        frameOffsets: frameIds.map(() => ({ x: 0, y: 0 })),
        fps: defaultFps,
        playMode: 'loop',
    };
    return record ? pick(record, Object.keys(defaults)) : defaults;
}

/** Params: `animationId` opens a saved animation, and `doodleId` gives a new one its first frame. */
export default function Animator({ navigation, route }) {
    const { animationId, doodleId } = route.params ?? {};
    const showMenu = useMenu();
    const { defaultFps } = useSelector(selectSettings);
    const { id, record, name, defaultName } = useRecordIdentity('animation', animationId);
    const [initialFields] = useState(() => getInitialFields({ record, doodleId, defaultFps }));
    const frameList = useFrameList(initialFields);
    const [fps, setFps] = useState(initialFields.fps);
    const [playMode, setPlayMode] = useState(initialFields.playMode);
    const [frameSource, setFrameSource] = useState(null);
    const photoState = usePhoto();

    const { frames, appendDoodles } = frameList;
    const fields = {
        frameIds: frames.map((frame) => frame.doodleId),
        frameOffsets: frames.map((frame) => frame.offset),
        fps,
        playMode,
    };
    const isCapturing = frameSource === 'camera' || photoState.photo !== null;
    const isTooShort = frames.length < MIN_FRAME_COUNT;
    const { control, busyLabel, runTask, createSaveHandler } = useSaveForm({
        name,
        isModified: !isEqual(fields, initialFields),
        noun: 'animation',
        interceptBack: isCapturing ? closeFrameSource : null,
        createSaveAction: (enteredName) => saveAnimation({ id, name: enteredName, ...fields }),
    });

    function closeFrameSource() {
        setFrameSource(null);
        photoState.clearPhoto();
    }

    function showFrameSources() {
        showMenu('Add a frame', [
            { label: 'Copy with the camera', onSelect: () => setFrameSource('camera') },
            { label: 'Pick from the Library', onSelect: () => setFrameSource('library') },
            { label: 'Choose a photo', onSelect: photoState.pickPhoto },
        ]);
    }

    function addPickedDoodles(doodleIds) {
        closeFrameSource();
        runTask({ label: 'Lining up frames…', errorSummary: 'Could not add the frames' }, () =>
            appendDoodles(doodleIds),
        );
    }

    if (isCapturing) {
        return (
            <FrameCapture
                frameList={frameList}
                photoState={photoState}
                isRepeating={frameSource === 'camera'}
                onClose={closeFrameSource}
            />
        );
    }
    return (
        <Page title="Animator" onBack={navigation.goBack} busyLabel={busyLabel ?? photoState.busyLabel}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[sharedStyles.column, styles.content]}
            >
                <NameField control={control} placeholder={defaultName} />
                <FrameEditor frameList={frameList} fps={fps} playMode={playMode} onAddFrame={showFrameSources} />
                <FrameRateSlider value={fps} onPreview={setFps} onChange={setFps} />
                <SegmentedControl
                    label="Play mode"
                    options={PLAY_MODE_OPTIONS}
                    value={playMode}
                    onChange={setPlayMode}
                />
            </ScrollView>
            <View style={[sharedStyles.column, styles.footer]}>
                <ButtonRow>
                    <Button
                        variant="accent"
                        label="Place"
                        isDisabled={isTooShort}
                        onPress={createSaveHandler(() => openAboveTabs(navigation, 'ArScene', { trayId: id }))}
                    />
                    <Button
                        label="Save"
                        isDisabled={isTooShort}
                        onPress={createSaveHandler(() => showLibrary(navigation, 'animation'))}
                    />
                </ButtonRow>
            </View>
            {frameSource === 'library' && (
                <DoodlePicker
                    maxCount={MAX_FRAME_COUNT - frames.length}
                    onPick={addPickedDoodles}
                    onCancel={closeFrameSource}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.small, paddingHorizontal: spacing.medium, paddingTop: spacing.small },
    footer: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
});
