import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { MAX_CLIP_DURATION_MS } from '../utilities/limits.js';

// Only the clip's sound is kept.
const CLIP_VIDEO_BITRATE = 300e3;
// Ends a clip whose stop request was lost.
const MAX_CLIP_DURATION_SEC = MAX_CLIP_DURATION_MS / 1000 + 5;

/** The AR scene's camera. It lies clipped beneath the GL view, and supplies a texture and the sound of clips. */
export default function SceneCamera({ ref, isMuted, onReady, onError }) {
    const cameraRef = useRef(null);
    useImperativeHandle(ref, () => ({
        async createTexture({ glView }) {
            const texture = await glView.createCameraTextureAsync(cameraRef.current);
            return { texture, release: () => glView.destroyObjectAsync(texture) };
        },
        // iOS applies videoBitrate only together with a codec.
        recordClip: async () =>
            (await cameraRef.current.recordAsync({ codec: 'avc1', maxDuration: MAX_CLIP_DURATION_SEC })).uri,
        stopClip: () => cameraRef.current?.stopRecording(),
    }));
    return (
        <CameraView
            ref={cameraRef}
            style={styles.stream}
            facing="back"
            mode="video"
            mute={isMuted}
            videoQuality="1080p"
            videoBitrate={CLIP_VIDEO_BITRATE}
            videoStabilizationMode="off"
            onCameraReady={onReady}
            onMountError={onError}
        />
    );
}

const styles = StyleSheet.create({
    // Android asks the sensor for a stream of this view's pixel size, so the view has the sensor's landscape shape.
    stream: { position: 'absolute', left: 0, top: 0, width: 1920 / PixelRatio.get(), height: 1080 / PixelRatio.get() },
});
