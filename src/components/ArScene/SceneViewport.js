import { GLView } from 'expo-gl';
import Renderer from 'expo-three/build/Renderer';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createSceneRenderer } from '../../rendering/createSceneRenderer.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette } from '../../styles/theme.js';
import { createFrameDecoder } from '../../utilities/createFrameDecoder.js';
import { startFrameLoop } from '../../utilities/timers.js';
import { useServices } from '../ServicesProvider.js';

// The camera delivers 30 frames a second. This lets every second frame of a 60 Hz display through, despite jitter.
const MIN_FRAME_INTERVAL_MS = 28;

/** Owns the GL context, the camera, the sensors and the frame loop, and releases all four when it unmounts. */
export default function SceneViewport({
    controller,
    cameraRef,
    isPreview,
    isRunning,
    isMuted,
    areGuidesVisible,
    onCameraError,
}) {
    const services = useServices();
    const {
        motion,
        PhotoCamera,
        SceneCamera,
        viewRecorder: { RecordedView },
    } = services;
    const glViewRef = useRef(null);
    const [gl, setGl] = useState(null);
    const [isCameraReady, setIsCameraReady] = useState(false);

    useEffect(() => {
        if (!gl) {
            return undefined;
        }
        const renderer = createSceneRenderer(new Renderer({ gl }), createFrameDecoder(services));
        controller.graphics.setState({ renderer });
        return () => {
            controller.graphics.setState({ renderer: null });
            renderer.dispose();
        };
    }, [controller, gl, services]);

    useEffect(() => {
        if (!gl || !isCameraReady) {
            return undefined;
        }
        let isCurrent = true;
        const creation = cameraRef.current.createTexture({ glView: glViewRef.current, gl }).catch((error) => {
            if (isCurrent) {
                onCameraError(error);
            }
        });
        creation.then(
            (handle) => isCurrent && handle && controller.graphics.setState({ cameraTexture: handle.texture }),
        );
        return () => {
            isCurrent = false;
            controller.graphics.setState({ cameraTexture: null });
            creation.then((handle) => handle?.release());
        };
    }, [cameraRef, controller, gl, isCameraReady, onCameraError]);

    useEffect(
        () => (isRunning && !isPreview ? motion.subscribeToAttitude(controller.surface.addAttitudeSample) : undefined),
        [controller, isPreview, isRunning, motion],
    );

    useEffect(() => {
        const renderFrame = (timeMs) => controller.renderFrame({ timeMs, isPreview, areGuidesVisible });
        return isRunning ? startFrameLoop(renderFrame, MIN_FRAME_INTERVAL_MS) : undefined;
    }, [areGuidesVisible, controller, isPreview, isRunning]);

    return (
        <>
            {isPreview ? (
                <PhotoCamera style={StyleSheet.absoluteFill} />
            ) : (
                <SceneCamera
                    ref={cameraRef}
                    isMuted={isMuted}
                    onReady={() => setIsCameraReady(true)}
                    onError={onCameraError}
                />
            )}
            <RecordedView style={StyleSheet.absoluteFill}>
                <GLView
                    ref={glViewRef}
                    style={[sharedStyles.fill, !isPreview && styles.cameraCover]}
                    msaaSamples={0}
                    onContextCreate={setGl}
                />
            </RecordedView>
        </>
    );
}

const styles = StyleSheet.create({
    cameraCover: { backgroundColor: palette.dark },
});
