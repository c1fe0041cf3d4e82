import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import ButtonRow from '../components/ButtonRow.js';
import { useDialogs } from '../components/DialogProvider.js';
import IconButton from '../components/IconButton.js';
import Page from '../components/Page.js';
import ClipPlayer from '../components/Review/ClipPlayer.js';
import { useServices } from '../components/ServicesProvider.js';
import useSharing from '../hooks/useSharing.js';
import { deleteRecord } from '../store/recordThunks.js';
import { selectRecord } from '../store/selectors.js';
import sharedStyles from '../styles/sharedStyles.js';
import { spacing } from '../styles/theme.js';

const STOP_MESSAGES = {
    interruption: 'The recording was interrupted. This part was kept.',
    captureFailure: 'The recording stopped early. This part was kept.',
    lowStorage: 'Your phone is almost full, so the recording stopped. This part was kept.',
};
const SILENCE_MESSAGES = {
    denied: 'This clip is silent because the microphone is not allowed.',
    failed: 'The sound could not be recorded, so this clip is silent.',
};

/** Params: `videoId`, and for a clip that was just recorded, `stopReason` and `silenceReason`. */
export default function Review({ navigation, route }) {
    const { videoId, stopReason, silenceReason } = route.params;
    const { files, sharing } = useServices();
    const dispatch = useDispatch();
    const { confirmAction } = useDialogs();
    const { busyLabel, shareVideo, shareVideoToInstagram, saveVideoToGallery } = useSharing();
    const video = useSelector((state) => selectRecord(state, 'video', videoId));
    const [isInstagramInstalled, setIsInstagramInstalled] = useState(false);
    const warnings = [STOP_MESSAGES[stopReason], SILENCE_MESSAGES[silenceReason]].filter(Boolean);

    useEffect(() => {
        sharing.isInstagramInstalled().then(setIsInstagramInstalled);
    }, [sharing]);

    async function discardClip() {
        if (
            await confirmAction({
                title: 'Discard this clip?',
                message: 'It will be removed from your Library.',
                confirmLabel: 'Discard clip',
            })
        ) {
            navigation.goBack();
            await dispatch(deleteRecord({ kind: 'video', id: videoId }));
        }
    }

    if (!video) {
        return <Page isDark title="Review" onBack={navigation.goBack} />;
    }
    return (
        <Page
            isDark
            title={video.name}
            onBack={navigation.goBack}
            busyLabel={busyLabel}
            actions={<IconButton variant="bare" icon="trash-can-outline" label="Discard" onPress={discardClip} />}
        >
            <ClipPlayer uri={files.getUri(video.path)} />
            <View style={[sharedStyles.column, styles.actions]}>
                {warnings.map((message) => (
                    <Banner key={message} tone="warning" message={message} />
                ))}
                <ButtonRow>
                    <Button
                        variant="accent"
                        icon={video.savedToGallery ? 'check' : 'download'}
                        label={video.savedToGallery ? 'Saved to gallery' : 'Save to gallery'}
                        onPress={() => saveVideoToGallery(video)}
                    />
                    <Button icon="share-variant" label="Share" onPress={() => shareVideo(video)} />
                </ButtonRow>
                {isInstagramInstalled && (
                    <Button
                        variant="dark"
                        icon="instagram"
                        label="Share to Instagram story"
                        onPress={() => shareVideoToInstagram(video)}
                    />
                )}
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.small, padding: spacing.medium },
});
