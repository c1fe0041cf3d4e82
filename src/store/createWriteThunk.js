import { reportError } from './notices.js';

/**
 * Returns a thunk creator that runs `applyChange(argument, { dispatch, getState, ...services })` and then writes the
 * state to storage. The thunk resolves to true once the change is stored. After a failure it tells the user, leaves
 * the state in memory as it is, and resolves to false.
 */
export function createWriteThunk(applyChange) {
    return (argument) => async (dispatch, getState, services) => {
        try {
            await applyChange(argument, { dispatch, getState, ...services });
            await services.persistence.commitState();
            return true;
        } catch (error) {
            dispatch(reportError('Could not save', error));
            return false;
        }
    };
}
