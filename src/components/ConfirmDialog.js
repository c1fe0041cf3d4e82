import { ScrollView } from 'react-native';
import AppText from './AppText.js';
import Dialog from './Dialog.js';

export default function ConfirmDialog({ message, onClose, ...dialogProps }) {
    return (
        <Dialog {...dialogProps} onConfirm={() => onClose(true)} onCancel={() => onClose(false)}>
            <ScrollView>
                <AppText>{message}</AppText>
            </ScrollView>
        </Dialog>
    );
}
