import { useDispatch } from 'react-redux';
import useLeaveGuard from './useLeaveGuard.js';
import useNameForm from './useNameForm.js';
import useTask, { SAVE_TASK } from './useTask.js';

/**
 * The name field, the leave guard and the save buttons of an editing screen. `createSaveAction(name)` returns the
 * write thunk. `createSaveHandler(navigate)` returns a handler that validates, saves, and navigates after a success.
 */
export default function useSaveForm({ name, noun, isModified, interceptBack, createSaveAction }) {
    const dispatch = useDispatch();
    const { control, handleSubmit, isNameModified } = useNameForm(name);
    const { busyLabel, runTask } = useTask();
    const allowLeaving = useLeaveGuard({ isModified: isModified || isNameModified, noun, interceptBack });

    const createSaveHandler = (navigate) =>
        handleSubmit((values) =>
            runTask(SAVE_TASK, async () => {
                if (await dispatch(createSaveAction(values.name))) {
                    allowLeaving();
                    navigate();
                }
            }),
        );

    return { control, busyLabel, runTask, createSaveHandler };
}
