import isEqual from 'lodash/isEqual.js';
import round from 'lodash/round.js';
import { createObservable } from '../utilities/createObservable.js';
import { MAX_SCENE_ITEMS } from '../utilities/limits.js';

// Not near a multiple of any motion's period, so consecutive copies are always out of phase.
const TIME_OFFSET_STEP_MS = 297;
const STORED_DECIMALS = 4;

function getStoredItem({ addedAtMs, timeOffsetMs, ...item }) {
    const roundValue = (value) => round(value, STORED_DECIMALS) || 0;
    return {
        ...item,
        x: roundValue(item.x),
        z: roundValue(item.z),
        rotationY: roundValue(item.rotationY),
        scale: roundValue(item.scale),
    };
}

/**
 * The items of the open scene. Gestures and the frame loop work on the mutable `liveItems`. React sees the immutable
 * `items` of the state, which changes only at commitChanges.
 */
export function createSceneModel(initialItems) {
    let createdCount = 0;
    const createLiveItem = (item, addedAtMs) => ({
        ...item,
        addedAtMs,
        timeOffsetMs: createdCount++ * TIME_OFFSET_STEP_MS,
    });
    const liveItems = initialItems.map((item) => createLiveItem(item, -Infinity));
    const deletions = [];
    const { getState, setState, subscribe } = createObservable({
        items: initialItems,
        selectedId: null,
        isModified: false,
        canUndoDelete: false,
    });
    let savedItems = initialItems;

    const getItem = (id) => liveItems.find((item) => item.id === id);

    function commitChanges(selectedId = getState().selectedId) {
        const items = liveItems.map(getStoredItem);
        setState({ items, selectedId, isModified: !isEqual(items, savedItems), canUndoDelete: deletions.length > 0 });
    }

    /** Returns 'added', or 'full' at MAX_SCENE_ITEMS. */
    function addItem(item, index = liveItems.length) {
        if (liveItems.length >= MAX_SCENE_ITEMS) {
            return 'full';
        }
        liveItems.splice(index, 0, createLiveItem(item, performance.now()));
        commitChanges(item.id);
        return 'added';
    }

    function getLayoutCenter() {
        const getMidpoint = (values) => (values.length === 0 ? 0 : (Math.min(...values) + Math.max(...values)) / 2);
        return { x: getMidpoint(liveItems.map((item) => item.x)), z: getMidpoint(liveItems.map((item) => item.z)) };
    }

    return {
        liveItems,
        getState,
        subscribe,
        getItem,
        getLayoutCenter,
        commitChanges,
        addItem,

        updateItem(id, changes) {
            Object.assign(getItem(id), changes);
            commitChanges();
        },

        deleteItem(id) {
            const index = liveItems.indexOf(getItem(id));
            deletions.push({ index, item: liveItems.splice(index, 1)[0] });
            commitChanges(null);
        },

        /** Restores the last deleted item. Returns 'added' or 'full'. */
        undoDelete() {
            if (liveItems.length >= MAX_SCENE_ITEMS) {
                return 'full';
            }
            const { item, index } = deletions.pop();
            return addItem(item, index);
        },

        markSaved(items) {
            savedItems = items;
            commitChanges();
        },
    };
}
