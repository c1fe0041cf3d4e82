import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAppState from '../../hooks/useAppState.js';
import useItemActions from '../../hooks/useItemActions.js';
import useLeaveGuard from '../../hooks/useLeaveGuard.js';
import useObservable from '../../hooks/useObservable.js';
import useRecorder from '../../hooks/useRecorder.js';
import useScene from '../../hooks/useScene.js';
import useSprites from '../../hooks/useSprites.js';
import useTray from '../../hooks/useTray.js';
import { VIEWPORT_ASPECT } from '../../rendering/createViewpoint.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette } from '../../styles/theme.js';
import { getContainScale, scaleSize } from '../../utilities/geometry.js';
import BusyOverlay from '../BusyOverlay.js';
import MeasuredView from '../MeasuredView.js';
import createSceneGesture from './createSceneGesture.js';
import RecordBar from './RecordBar.js';
import SceneControls from './SceneControls.js';
import SceneHints from './SceneHints.js';
import SceneViewport from './SceneViewport.js';

const VIEWPORT_SHAPE = { width: VIEWPORT_ASPECT, height: 1 };

export default function SceneEditor({ sceneId, trayId, hasMotionSensors, isMicrophoneAllowed }) {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const appState = useAppState();
    const cameraRef = useRef(null);
    const [hasCameraFailed, setHasCameraFailed] = useState(false);
    const scene = useScene(sceneId);
    const { controller } = scene;
    const { isModified } = useObservable(controller.model);
    const missingItemCount = useSprites(controller);
    const tray = useTray(trayId);
    const recorder = useRecorder({ controller, cameraRef, sceneId: scene.id, isMicrophoneAllowed });
    const isIdle = recorder.status === 'idle';
    const itemActions = useItemActions({ controller, trayEntry: tray.selectedEntry, isMenuEnabled: isIdle });
    useLeaveGuard({ isModified, noun: 'scene', interceptBack: isIdle ? null : recorder.stopRecording });

    const isPreview = !hasMotionSensors || hasCameraFailed;
    // The camera has to stay mounted until its clip has been written.
    const isViewportMounted = isFocused && (appState !== 'background' || !isIdle);
    const switchToPreview = useCallback((error) => {
        console.warn('The camera texture is unavailable', error);
        setHasCameraFailed(true);
    }, []);

    function renderViewport(availableSize) {
        const size = scaleSize(VIEWPORT_SHAPE, Math.floor(getContainScale(VIEWPORT_SHAPE, availableSize)));
        return (
            <View style={[styles.viewport, size]}>
                <GestureDetector
                    gesture={createSceneGesture({
                        size,
                        manipulator: controller.manipulator,
                        onTap: itemActions.selectOrPlaceItem,
                        onLongPress: itemActions.showMenuAt,
                    })}
                >
                    <View collapsable={false} accessible role="img" aria-label="Scene" style={styles.clip}>
                        {isViewportMounted && (
                            <SceneViewport
                                key={`${size.height}-${isPreview}`}
                                controller={controller}
                                cameraRef={cameraRef}
                                isPreview={isPreview}
                                isRunning={appState === 'active'}
                                isMuted={!recorder.hasSound}
                                areGuidesVisible={isIdle}
                                onCameraError={switchToPreview}
                            />
                        )}
                    </View>
                </GestureDetector>
                {isIdle && (
                    <SceneControls
                        controller={controller}
                        tray={tray}
                        itemActions={itemActions}
                        onBack={() => navigation.goBack()}
                        onSave={scene.saveScene}
                        onCopy={() => navigation.navigate('Copy', { isForScene: true })}
                    >
                        <SceneHints
                            controller={controller}
                            isPreview={isPreview}
                            isTrayEmpty={!tray.selectedEntry}
                            missingItemCount={missingItemCount}
                        />
                    </SceneControls>
                )}
            </View>
        );
    }

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <MeasuredView style={[sharedStyles.fill, sharedStyles.centered]}>{renderViewport}</MeasuredView>
            <RecordBar
                controller={controller}
                recorder={recorder}
                isPreview={isPreview}
                isMicrophoneAllowed={isMicrophoneAllowed}
            />
            <BusyOverlay label={recorder.status === 'saving' ? 'Saving clip…' : scene.busyLabel} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.dark },
    viewport: { position: 'absolute' },
    clip: { flex: 1, overflow: 'hidden' },
});
