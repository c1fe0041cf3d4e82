import { StyleSheet } from 'react-native';
import { palette } from '../../styles/theme.js';
import ShutterButton from '../ShutterButton.js';

export default function RecordButton({ isRecording = false, ...buttonProps }) {
    return (
        <ShutterButton
            label={isRecording ? 'Stop recording' : 'Record'}
            discStyle={[styles.disc, isRecording && styles.stopSquare]}
            {...buttonProps}
        />
    );
}

const styles = StyleSheet.create({
    disc: { backgroundColor: palette.brand },
    stopSquare: { width: 28, height: 28, borderRadius: 6 },
});
