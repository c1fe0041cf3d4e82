import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';
import { radii, spacing } from '../../styles/theme.js';
import { MAX_FRAME_COUNT, MIN_FRAME_COUNT } from '../../utilities/limits.js';
import AppText from '../AppText.js';
import Checkerboard from '../Checkerboard.js';
import IconButton from '../IconButton.js';
import MeasuredView from '../MeasuredView.js';
import AnimationPreview from './AnimationPreview.js';
import Filmstrip from './Filmstrip.js';
import NudgeButtons from './NudgeButtons.js';

/** The preview, the filmstrip and the buttons that act on the selected frame. */
export default function FrameEditor({ frameList, fps, playMode, onAddFrame }) {
    const { frames, selectedIndex, selectFrame, reorderFrames, duplicateFrame, deleteFrame, nudgeFrame } = frameList;
    const [isPaused, setIsPaused] = useState(false);
    const canPlay = frames.length >= MIN_FRAME_COUNT;
    const isPlaying = canPlay && !isPaused;
    const isEmpty = frames.length === 0;
    const isFull = frames.length >= MAX_FRAME_COUNT;

    function pauseAtFrame(key) {
        selectFrame(key);
        setIsPaused(true);
    }

    return (
        <>
            <View style={styles.preview}>
                <Checkerboard />
                {isEmpty ? (
                    <AppText style={sharedStyles.centeredText}>
                        Draw the same character twice, a little different each time. Then tap + to add each drawing.
                    </AppText>
                ) : (
                    <MeasuredView style={sharedStyles.fill}>
                        {(size) => (
                            <AnimationPreview
                                frames={frames}
                                selectedIndex={selectedIndex}
                                fps={fps}
                                playMode={playMode}
                                isPlaying={isPlaying}
                                size={size}
                            />
                        )}
                    </MeasuredView>
                )}
                {canPlay && isPaused && <NudgeButtons onNudge={nudgeFrame} />}
            </View>
            <View style={sharedStyles.row}>
                <IconButton
                    icon={isPlaying ? 'pause' : 'play'}
                    label={isPlaying ? 'Pause' : 'Play'}
                    isDisabled={!canPlay}
                    onPress={() => setIsPaused(!isPaused)}
                />
                <AppText variant="caption" style={sharedStyles.fill}>
                    {canPlay
                        ? `${frames.length} of ${MAX_FRAME_COUNT} frames\nHold one to move it`
                        : `Add at least ${MIN_FRAME_COUNT} frames`}
                </AppText>
                <IconButton
                    icon="content-copy"
                    label="Duplicate frame"
                    isDisabled={isEmpty || isFull}
                    onPress={duplicateFrame}
                />
                <IconButton icon="trash-can-outline" label="Delete frame" isDisabled={isEmpty} onPress={deleteFrame} />
            </View>
            <View style={sharedStyles.row}>
                <Filmstrip
                    frames={frames}
                    selectedIndex={selectedIndex}
                    onSelect={pauseAtFrame}
                    onReorder={reorderFrames}
                />
                <IconButton
                    variant="primary"
                    icon="plus"
                    label="Add frame"
                    isDisabled={isFull}
                    style={styles.addButton}
                    onPress={onAddFrame}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    preview: {
        flexGrow: 1,
        minHeight: 140,
        justifyContent: 'center',
        padding: spacing.medium,
        overflow: 'hidden',
        borderRadius: radii.card,
    },
    addButton: { width: 56, height: 56 },
});
