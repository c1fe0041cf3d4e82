import { useEffect, useState } from 'react';
import SceneEditor from '../components/ArScene/SceneEditor.js';
import Page from '../components/Page.js';
import PermissionPanel from '../components/PermissionPanel.js';
import { useServices } from '../components/ServicesProvider.js';
import usePermission from '../hooks/usePermission.js';

/** Params: `sceneId` opens a saved scene, and `trayId` is the doodle or animation that a tap places. */
export default function ArScene({ navigation, route }) {
    const { motion } = useServices();
    const isCameraAllowed = usePermission('camera');
    // Asked before the camera starts, because adding a microphone later restarts its session and loses the surface.
    const isMicrophoneAllowed = usePermission('microphone', isCameraAllowed === true);
    const [hasMotionSensors, setHasMotionSensors] = useState(null);

    useEffect(() => {
        motion.isAvailable().then(setHasMotionSensors);
    }, [motion]);

    if (isCameraAllowed && isMicrophoneAllowed !== null && hasMotionSensors !== null) {
        return (
            <SceneEditor
                {...route.params}
                hasMotionSensors={hasMotionSensors}
                isMicrophoneAllowed={isMicrophoneAllowed}
            />
        );
    }
    return (
        <Page isDark title="Scene" onBack={navigation.goBack}>
            {isCameraAllowed === false && <PermissionPanel />}
        </Page>
    );
}
