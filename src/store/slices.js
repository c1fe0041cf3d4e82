// Every persisted slice. Besides its Redux Toolkit members, each has parseData, which turns stored data into
// { state, isIntact }, and getData, which turns state into the data to store.
import { createAction, createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { getFallbacks, is, parse } from 'valibot';
import * as schemas from './schemas.js';

export const resetAllSlices = createAction('library/resetAllSlices');

function createResettableSlice(name, initialState, reducers) {
    return createSlice({
        name,
        initialState,
        reducers,
        extraReducers: (builder) => builder.addCase(resetAllSlices, () => initialState),
    });
}

function createRecordSlice(name, schema, idField = 'id') {
    const adapter = createEntityAdapter({ selectId: (record) => record[idField] });
    return {
        ...createResettableSlice(name, adapter.getInitialState(), {
            // Validating on the way in guarantees that the next start accepts every record that is written.
            setRecords: {
                reducer: adapter.setMany,
                prepare: (records) => ({ payload: records.map((record) => parse(schema, record)) }),
            },
            removeRecords: adapter.removeMany,
        }),
        selectors: adapter.getSelectors((rootState) => rootState[name]),
        parseData(records) {
            const validRecords = records.filter((record) => is(schema, record));
            return {
                state: adapter.getInitialState({}, validRecords),
                isIntact: validRecords.length === records.length,
            };
        },
        getData: ({ ids, entities }) => ids.map((id) => entities[id]),
    };
}

function createValueSlice(name, schema) {
    return {
        ...createResettableSlice(name, getFallbacks(schema), {
            setValues: (state, action) => ({ ...state, ...action.payload }),
        }),
        parseData: (values) => ({ state: parse(schema, values), isIntact: true }),
        getData: (state) => state,
    };
}

export const settingsSlice = createValueSlice('settings', schemas.settingsSchema);
export const nameCountersSlice = createValueSlice('nameCounters', schemas.nameCountersSchema);
export const tutorialsSlice = createRecordSlice('tutorials', schemas.tutorialProgressSchema, 'lessonId');
export const doodlesSlice = createRecordSlice('doodles', schemas.doodleSchema);
export const animationsSlice = createRecordSlice('animations', schemas.animationSchema);
export const scenesSlice = createRecordSlice('scenes', schemas.sceneSchema);
export const videosSlice = createRecordSlice('videos', schemas.videoSchema);
export const pendingClipsSlice = createRecordSlice('pendingClips', schemas.pendingClipSchema);

/** The four kinds of record that the Library shows. */
export const SLICES_BY_KIND = {
    doodle: doodlesSlice,
    animation: animationsSlice,
    scene: scenesSlice,
    video: videosSlice,
};

/**
 * In write order. A record reaches storage before any record that needs it, and a video before the removal of its
 * pending clip. Scenes come last because they reach the size limit first, and a refused write stops those after it.
 */
export const PERSISTED_SLICES = [
    settingsSlice,
    nameCountersSlice,
    tutorialsSlice,
    doodlesSlice,
    animationsSlice,
    videosSlice,
    pendingClipsSlice,
    scenesSlice,
];
