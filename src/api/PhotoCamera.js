import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

const JPEG_QUALITY = 0.95;

/** A live preview that covers its box. Its ref's `takePhoto()` resolves to the URI of a temporary file. */
export default function PhotoCamera({ ref, isTorchOn = false, onReady, onError, style }) {
    const cameraRef = useRef(null);
    useImperativeHandle(ref, () => ({
        takePhoto: async () => (await cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY })).uri,
    }));
    return (
        <CameraView
            ref={cameraRef}
            style={style}
            facing="back"
            mode="picture"
            enableTorch={isTorchOn}
            onCameraReady={onReady}
            onMountError={onError}
        />
    );
}
