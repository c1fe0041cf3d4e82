import { StyleSheet, View } from 'react-native';
import useObservable from '../../hooks/useObservable.js';
import useUprightStyle from '../../hooks/useUprightStyle.js';
import { spacing } from '../../styles/theme.js';
import IconButton from '../IconButton.js';
import Tray from './Tray.js';

/** The buttons and the tray over the viewport. `children` appear below the buttons. */
export default function SceneControls({ controller, tray, itemActions, onBack, onSave, onCopy, children }) {
    const { items, selectedId, isModified, canUndoDelete } = useObservable(controller.model);
    const { renderer } = useObservable(controller.graphics);
    const buttonProps = { variant: 'overlay', iconStyle: useUprightStyle(controller.surface) };
    const canSave = Boolean(renderer) && (items.length > 0 || isModified);

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={styles.top}>
                <View style={styles.buttons}>
                    <IconButton
                        {...buttonProps}
                        icon="arrow-left"
                        label="Back"
                        style={styles.backButton}
                        onPress={onBack}
                    />
                    {canUndoDelete && (
                        <IconButton {...buttonProps} icon="undo" label="Undo" onPress={itemActions.undoDelete} />
                    )}
                    {selectedId && (
                        <IconButton
                            {...buttonProps}
                            icon="dots-horizontal"
                            label="Doodle options"
                            onPress={() => itemActions.showItemMenu(selectedId)}
                        />
                    )}
                    <IconButton
                        {...buttonProps}
                        variant={isModified ? 'primary' : 'overlay'}
                        icon="content-save-outline"
                        label="Save scene"
                        isDisabled={!canSave}
                        onPress={onSave}
                    />
                </View>
                {children}
            </View>
            <Tray {...tray} onCopy={onCopy} />
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
    top: { alignItems: 'center', gap: spacing.small, padding: spacing.small, pointerEvents: 'box-none' },
    buttons: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.small, pointerEvents: 'box-none' },
    backButton: { marginRight: 'auto' },
});
