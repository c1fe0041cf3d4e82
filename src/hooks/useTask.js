import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { reportError } from '../store/notices.js';
import { waitForPaint } from '../utilities/timers.js';

/**
 * Runs one async task at a time, so a double tap starts one. `busyLabel` is the running task's label, or null.
 * `runTask({ label, errorSummary }, task)` passes `task` a function that changes the label, and reports a failure.
 */
export default function useTask() {
    const dispatch = useDispatch();
    const [busyLabel, setBusyLabel] = useState(null);
    const isRunningRef = useRef(false);

    async function runTask({ label, errorSummary }, task) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setBusyLabel(label);
        try {
            await waitForPaint();
            await task(setBusyLabel);
        } catch (error) {
            dispatch(reportError(errorSummary, error));
        } finally {
            isRunningRef.current = false;
            setBusyLabel(null);
        }
    }

    return { busyLabel, runTask };
}

export const SAVE_TASK = { label: 'Saving…', errorSummary: 'Could not save' };
