import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import useObservable from '../../hooks/useObservable.js';
import useSaveForm from '../../hooks/useSaveForm.js';
import { createEditSession } from '../../imaging/editing/createEditSession.js';
import { renameRecord } from '../../store/recordThunks.js';
import { saveDoodle } from '../../store/saveDoodle.js';
import { selectRecords } from '../../store/selectors.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { spacing } from '../../styles/theme.js';
import { openAboveTabs, showLibrary } from '../../utilities/navigation.js';
import UserFacingError from '../../utilities/UserFacingError.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import IconButton from '../IconButton.js';
import MeasuredView from '../MeasuredView.js';
import NameField from '../NameField.js';
import Page from '../Page.js';
import EditCanvas from './EditCanvas.js';
import Toolbar from './Toolbar.js';
import ToolOptions from './ToolOptions.js';

const DEFAULT_BRUSH_SIZE = 24;

export default function Editor({ drawing, identity, savedDoodle, isForScene }) {
    const { id } = identity;
    const navigation = useNavigation();
    const store = useStore();
    const [originalAnimations] = useState(() => selectRecords(store.getState(), 'animation'));
    const [session] = useState(() => createEditSession(drawing.bitmap));
    const { effects, canUndo, canRedo, isModified } = useObservable(session);
    const [tool, setTool] = useState('erase');
    const [brushSize, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
    // After a failed save, the record in memory holds an edit that the user may since have undone.
    const hasUnsavedPixels = isModified || !savedDoodle || savedDoodle.imagePath !== identity.record.imagePath;
    const { control, busyLabel, createSaveHandler } = useSaveForm({
        name: identity.name,
        noun: 'doodle',
        isModified: hasUnsavedPixels,
        createSaveAction,
    });

    function createSaveAction(name) {
        if (!hasUnsavedPixels) {
            return renameRecord({ kind: 'doodle', id, name });
        }
        const result = session.renderResult();
        if (!result) {
            throw new UserFacingError(
                'The edited bitmap has no visible pixel',
                'The whole doodle is erased. Undo or restore part of it first.',
            );
        }
        return saveDoodle({ id, name, filter: drawing.filter, originalAnimations, ...result });
    }

    return (
        <Page
            title="Edit"
            onBack={navigation.goBack}
            busyLabel={busyLabel}
            actions={
                <>
                    <IconButton
                        variant="bare"
                        icon="undo"
                        label="Undo"
                        isDisabled={!canUndo}
                        onPress={session.undoStep}
                    />
                    <IconButton
                        variant="bare"
                        icon="redo"
                        label="Redo"
                        isDisabled={!canRedo}
                        onPress={session.redoStep}
                    />
                </>
            }
        >
            <View style={[sharedStyles.column, styles.section]}>
                <NameField control={control} placeholder={identity.defaultName} />
            </View>
            <MeasuredView style={sharedStyles.fill}>
                {(size) => (
                    <EditCanvas
                        session={session}
                        orientation={effects}
                        tool={tool}
                        brushSize={brushSize}
                        canvasSize={size}
                    />
                )}
            </MeasuredView>
            <View style={[sharedStyles.column, styles.section]}>
                <ToolOptions
                    tool={tool}
                    effects={effects}
                    brushSize={brushSize}
                    onEffectsChange={session.changeEffects}
                    onBrushSizeChange={setBrushSize}
                    onFlip={session.flipHorizontally}
                    onRotate={session.rotateClockwise}
                />
                <Toolbar selectedTool={tool} onSelect={setTool} />
                {isForScene ? (
                    <Button
                        label="Save and place"
                        onPress={createSaveHandler(() => navigation.popTo('ArScene', { trayId: id }, { merge: true }))}
                    />
                ) : (
                    <ButtonRow>
                        <Button
                            variant="outline"
                            label="Animate"
                            onPress={createSaveHandler(() => openAboveTabs(navigation, 'Animator', { doodleId: id }))}
                        />
                        <Button
                            variant="accent"
                            label="Place"
                            onPress={createSaveHandler(() => openAboveTabs(navigation, 'ArScene', { trayId: id }))}
                        />
                        <Button label="Save" onPress={createSaveHandler(() => showLibrary(navigation, 'doodle'))} />
                    </ButtonRow>
                )}
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.small, paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
});
