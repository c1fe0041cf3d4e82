import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../components/ServicesProvider.js';
import { createRecorder } from '../recording/createRecorder.js';
import { getPendingClipPaths } from '../store/filePaths.js';
import { dismissNotice, reportError, setNoticesPaused } from '../store/notices.js';
import { selectSettings } from '../store/selectors.js';
import { saveClip } from '../store/videoThunks.js';
import { waitForPaint } from '../utilities/timers.js';
import useObservable from './useObservable.js';
import useSettingsPrompt from './useSettingsPrompt.js';

// Android reports an incoming call's screen and the notification shade only as a loss of window focus.
const INTERRUPTION_EVENTS = Platform.OS === 'android' ? ['change', 'blur'] : ['change'];

/** Records the scene, and opens Review on the finished clip. */
export default function useRecorder({ controller, cameraRef, sceneId, isMicrophoneAllowed }) {
    const services = useServices();
    const { device, files, imageCodec } = services;
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const promptForSettings = useSettingsPrompt();
    const { videoQuality } = useSelector(selectSettings);
    const [recorder] = useState(() => createRecorder(services));
    const { status } = useObservable(recorder);
    const surfaceState = useObservable(controller.surface);
    const [isMicrophoneOn, setIsMicrophoneOn] = useState(true);
    const [clipRotationDegrees, setClipRotationDegrees] = useState(0);
    const hasSound = isMicrophoneOn && isMicrophoneAllowed;
    const isIdle = status === 'idle';

    useEffect(() => {
        if (isIdle) {
            return undefined;
        }
        // Android records whatever is drawn over the viewport, so notices wait until the clip ends.
        dispatch(dismissNotice());
        dispatch(setNoticesPaused(true));
        const subscriptions = INTERRUPTION_EVENTS.map((event) =>
            AppState.addEventListener(event, recorder.interruptClip),
        );
        return () => {
            recorder.interruptClip();
            subscriptions.forEach((subscription) => subscription.remove());
            dispatch(setNoticesPaused(false));
        };
    }, [dispatch, isIdle, recorder]);

    async function prepareClip() {
        const { rotationDegrees } = controller.surface.getState();
        setClipRotationDegrees(rotationDegrees);
        await controller.graphics.getState().renderer.waitForSprites();
        const id = device.createId();
        const paths = getPendingClipPaths(id);
        // GL is unavailable in the background, so the thumbnail cannot wait for the end of the clip.
        await files.importFile(await imageCodec.encodePng(controller.takeSnapshot(rotationDegrees)), paths.thumbPath);
        await waitForPaint();
        return { id, sceneId, rotationDegrees, ...paths };
    }

    function getSilenceReason(video) {
        if (!isMicrophoneAllowed) {
            return 'denied';
        }
        return hasSound && !video.hasAudio ? 'failed' : undefined;
    }

    async function startRecording() {
        try {
            const result = await recorder.recordClip({
                quality: videoQuality,
                audioCamera: hasSound ? cameraRef.current : null,
                prepareClip,
                saveClip: (clip) => dispatch(saveClip(clip)),
            });
            if (result?.video) {
                navigation.navigate('Review', {
                    videoId: result.video.id,
                    stopReason: result.stopReason,
                    silenceReason: getSilenceReason(result.video),
                });
            }
        } catch (error) {
            dispatch(reportError('Could not record', error));
        }
    }

    function toggleMicrophone() {
        if (isMicrophoneAllowed) {
            setIsMicrophoneOn(!isMicrophoneOn);
        } else {
            promptForSettings({
                title: 'The microphone is off',
                message:
                    'Clips are silent until you allow the microphone in your phone’s settings. Save your scene first: the change can restart Paperling.',
            });
        }
    }

    return {
        status,
        hasSound,
        rotationDegrees: isIdle ? surfaceState.rotationDegrees : clipRotationDegrees,
        toggleMicrophone,
        startRecording,
        stopRecording: recorder.stopClip,
    };
}
