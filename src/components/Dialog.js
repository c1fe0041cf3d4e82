import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';

export default function Dialog({
    title,
    confirmLabel,
    cancelLabel = 'Cancel',
    isConfirmDisabled,
    onConfirm,
    onCancel,
    children,
}) {
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onCancel}>
            <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
                <View style={styles.outerBands}>
                    <View style={styles.card}>
                        <AppText variant="heading" role="heading">
                            {title}
                        </AppText>
                        {children}
                        <ButtonRow>
                            <Button variant="outline" label={cancelLabel} onPress={onCancel} />
                            <Button label={confirmLabel} isDisabled={isConfirmDisabled} onPress={onConfirm} />
                        </ButtonRow>
                    </View>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
    outerBands: {
        width: '88%',
        maxWidth: 440,
        maxHeight: '84%',
        paddingVertical: 14,
        borderRadius: radii.button,
        backgroundColor: palette.brand,
    },
    card: {
        flexShrink: 1,
        gap: spacing.large,
        padding: spacing.large,
        borderTopWidth: 6,
        borderBottomWidth: 6,
        borderColor: palette.accent,
        backgroundColor: palette.white,
    },
});
