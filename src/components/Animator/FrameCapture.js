import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useTask, { SAVE_TASK } from '../../hooks/useTask.js';
import { saveDoodle } from '../../store/saveDoodle.js';
import { selectRecord } from '../../store/selectors.js';
import { CAPTURE_SIDE_PX, MAX_FRAME_COUNT } from '../../utilities/limits.js';
import Button from '../Button.js';
import CaptureFlow from '../Copy/CaptureFlow.js';
import { useServices } from '../ServicesProvider.js';

const CENTERED_PLACEMENT = { centerShift: { x: 0, y: 0 }, photoSide: CAPTURE_SIDE_PX };

/** Copies frames one after another. Each is saved as a doodle at once, so a later mishap loses no drawing. */
export default function FrameCapture({ frameList: { frames, appendDoodles }, photoState, isRepeating, onClose }) {
    const dispatch = useDispatch();
    const { device } = useServices();
    const { busyLabel, runTask } = useTask();
    const previousDoodle = useSelector((state) => selectRecord(state, 'doodle', frames.at(-1)?.doodleId));
    const [previousPlacement, setPreviousPlacement] = useState(CENTERED_PLACEMENT);
    const [nextDoodleId, setNextDoodleId] = useState(device.createId);

    const keepFrame = ({ bitmap, filter, ...placement }) =>
        runTask(SAVE_TASK, async () => {
            if (!(await dispatch(saveDoodle({ id: nextDoodleId, bitmap, filter })))) {
                return;
            }
            await appendDoodles([nextDoodleId]);
            setNextDoodleId(device.createId());
            setPreviousPlacement(placement);
            photoState.clearPhoto();
            if (frames.length + 1 === MAX_FRAME_COUNT) {
                onClose();
            }
        });

    return (
        <CaptureFlow
            title={`Frame ${frames.length + 1}`}
            keepLabel={isRepeating ? 'Keep and next' : 'Keep'}
            actions={!photoState.photo && <Button variant="dark" label="Done" onPress={onClose} />}
            photoState={photoState}
            onionSkin={previousDoodle && { doodle: previousDoodle, ...previousPlacement }}
            busyLabel={busyLabel}
            onKeep={keepFrame}
            onBack={onClose}
        />
    );
}
