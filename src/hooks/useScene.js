import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../components/DialogProvider.js';
import { useServices } from '../components/ServicesProvider.js';
import { createSceneController } from '../rendering/createSceneController.js';
import { showNotice } from '../store/notices.js';
import { saveScene } from '../store/recordThunks.js';
import useRecordIdentity from './useRecordIdentity.js';
import useTask, { SAVE_TASK } from './useTask.js';

/** Opens the saved scene `sceneId`, or a new one, and saves it. */
export default function useScene(sceneId) {
    const dispatch = useDispatch();
    const { createSurfaceTracker, device } = useServices();
    const { promptForName } = useDialogs();
    const { busyLabel, runTask } = useTask();
    const { id, record, name, defaultName } = useRecordIdentity('scene', sceneId);
    const [controller] = useState(() =>
        createSceneController({ initialItems: record?.items ?? [], createSurfaceTracker, createId: device.createId }),
    );

    async function promptAndSaveScene() {
        // Taken first, because the phone no longer points at the scene once the user has typed a name.
        const thumbnail = controller.takeSnapshot(controller.surface.getState().rotationDegrees);
        const enteredName = await promptForName({ title: 'Save scene', name, defaultName });
        if (enteredName === null) {
            return;
        }
        await runTask(SAVE_TASK, async () => {
            const { items } = controller.model.getState();
            if (await dispatch(saveScene({ id, name: enteredName, items, thumbnail }))) {
                controller.model.markSaved(items);
                dispatch(showNotice('Scene saved'));
            }
        });
    }

    return { id, controller, busyLabel, saveScene: promptAndSaveScene };
}
