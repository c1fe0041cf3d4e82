import { StyleSheet, View } from 'react-native';
import useObservable from '../../hooks/useObservable.js';
import useUprightStyle from '../../hooks/useUprightStyle.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import ElapsedTime from './ElapsedTime.js';
import RecordButton from './RecordButton.js';

export default function RecordBar({ controller, recorder, isPreview, isMicrophoneAllowed }) {
    const { status, hasSound, rotationDegrees, toggleMicrophone, startRecording, stopRecording } = recorder;
    const { cameraTexture } = useObservable(controller.graphics);
    const { isAnchored } = useObservable(controller.surface);
    const uprightStyle = useUprightStyle(controller.surface);
    const isIdle = status === 'idle';

    if (isPreview) {
        return (
            <View style={[sharedStyles.column, styles.bar]}>
                <RecordButton isDisabled />
                <AppText variant="caption" color={palette.white} maxFontSizeMultiplier={1.2} style={sharedStyles.fill}>
                    Recording needs AR. On this device a clip would not contain your doodles.
                </AppText>
            </View>
        );
    }
    return (
        <View style={[sharedStyles.column, styles.bar]}>
            <View style={styles.side}>
                {isIdle || isMicrophoneAllowed ? (
                    <IconButton
                        role="switch"
                        aria-checked={hasSound}
                        variant="dark"
                        icon={hasSound ? 'microphone' : 'microphone-off'}
                        label="Microphone"
                        iconStyle={uprightStyle}
                        isDisabled={!isIdle}
                        onPress={toggleMicrophone}
                    />
                ) : (
                    <AppText variant="label" role="alert" maxFontSizeMultiplier={1.2} style={styles.silenceBanner}>
                        No sound
                    </AppText>
                )}
            </View>
            <RecordButton
                isRecording={!isIdle}
                isDisabled={isIdle && !(cameraTexture && isAnchored)}
                onPress={isIdle ? startRecording : stopRecording}
            />
            <View style={styles.side}>
                {status === 'recording' ? <ElapsedTime /> : <Icon name="crop-portrait" color={palette.white} />}
                <View style={styles.orientation}>
                    {!isIdle && <Icon name="lock" size={13} color={palette.white} />}
                    <AppText variant="caption" color={palette.white} maxFontSizeMultiplier={1.2}>
                        {rotationDegrees === 0 ? 'Portrait' : 'Landscape'}
                    </AppText>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // A fixed height, because the viewport above must not resize during a clip.
    bar: {
        height: 84,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.medium,
        paddingHorizontal: spacing.small,
    },
    side: { flex: 1, alignItems: 'center' },
    silenceBanner: {
        padding: spacing.small,
        overflow: 'hidden',
        borderRadius: radii.button,
        backgroundColor: palette.highlight,
    },
    orientation: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
