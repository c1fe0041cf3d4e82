import { TurboModuleRegistry } from 'react-native';
import { RecordingView } from 'react-native-view-recorder';

const SESSION_ID = 'scene';

// The package's own record() deletes the whole clip when one capture fails. Its native module can finish the file.
const getNativeRecorder = () => TurboModuleRegistry.getEnforcing('ViewRecorder');

function RecordedView(props) {
    return <RecordingView sessionId={SESSION_ID} {...props} />;
}

/** Encodes what the one mounted RecordedView shows as a silent H.264 file. */
const viewRecorder = {
    RecordedView,

    startSession({ outputUri, width, height, fps, bitrate }) {
        const output = decodeURIComponent(outputUri.replace('file://', ''));
        return getNativeRecorder().startSession({
            sessionId: SESSION_ID,
            output,
            width,
            height,
            fps,
            bitrate,
            codec: 'h264',
            keyFrameInterval: 1,
            optimizeForNetwork: false,
        });
    },

    captureFrame: () => getNativeRecorder().captureFrame(SESSION_ID),
    finishSession: () => getNativeRecorder().finishSession(SESSION_ID),
    cancelSession: () => getNativeRecorder().cancelSession(SESSION_ID),
};

export default viewRecorder;
