import { createSlice } from '@reduxjs/toolkit';

/** Messages for the user. Never persisted. */
export const noticesSlice = createSlice({
    name: 'notices',
    initialState: { notice: null, isPaused: false, libraryWarning: null },
    reducers: {
        showNotice(state, { payload: message }) {
            state.notice = { message, tone: 'info' };
        },
        showWarning(state, { payload: message }) {
            state.notice = { message, tone: 'warning' };
        },
        dismissNotice(state) {
            state.notice = null;
        },
        setNoticesPaused(state, { payload: isPaused }) {
            state.isPaused = isPaused;
        },
        setLibraryWarning(state, { payload: message }) {
            state.libraryWarning = message;
        },
    },
});

export const { showNotice, showWarning, dismissNotice, setNoticesPaused, setLibraryWarning } = noticesSlice.actions;

/** Logs `error` and shows `summary`, followed by the cause when `error` is a UserFacingError. */
export const reportError = (summary, error) => (dispatch) => {
    console.warn(summary, error);
    dispatch(showWarning(error.userMessage ? `${summary}. ${error.userMessage}` : summary));
};
