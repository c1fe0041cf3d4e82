import clamp from 'lodash/clamp.js';
import isMatch from 'lodash/isMatch.js';
import { createObservable } from '../../utilities/createObservable.js';
import { MAX_UNDO_STEPS } from '../../utilities/limits.js';
import { orientBitmap } from '../orientBitmap.js';
import { trimBitmap } from '../trimBitmap.js';
import { createAlphaPatch } from './createAlphaPatch.js';
import { createLayers } from './createLayers.js';
import { findNearestVisiblePixel } from '../findNearestVisiblePixel.js';
import { floodFill } from './floodFill.js';
import { rasterizeSegment } from './rasterizeSegment.js';

const NEUTRAL_EFFECTS = {
    outlineSize: 0,
    outlineColor: '#FFFFFF',
    tintColor: null,
    tintStrength: 0.7,
    opacity: 1,
    hasBacking: false,
    isFlipped: false,
    quarterTurns: 0,
};

/**
 * One doodle under edit: its tools and their shared undo history. Points are in the pixels of `bitmap`, which shows
 * every effect except flip and rotation. `changedRows` announces each change of `bitmap` as { rows: { top, bottom } }.
 */
export function createEditSession(drawing) {
    const layers = createLayers(drawing, NEUTRAL_EFFECTS);
    const { alphaPlane, sourceAlphaPlane, bitmap } = layers;
    const { getState, setState, subscribe } = createObservable({
        effects: NEUTRAL_EFFECTS,
        canUndo: false,
        canRedo: false,
        isModified: false,
    });
    const changedRows = createObservable({ rows: null });
    // A step is a function that exchanges the state before it with the state after it, so it both undoes and redoes.
    const undoSteps = [];
    const redoSteps = [];
    let hasDroppedSteps = false;
    let effects = NEUTRAL_EFFECTS;
    let stroke = null;

    function publishRows(top, bottom) {
        changedRows.setState({
            rows: { top: clamp(Math.floor(top), 0, bitmap.height), bottom: clamp(Math.ceil(bottom), 0, bitmap.height) },
        });
    }

    function publishState() {
        layers.applyEffects(effects);
        publishRows(0, bitmap.height);
        const canUndo = undoSteps.length > 0;
        setState({ effects, canUndo, canRedo: redoSteps.length > 0, isModified: canUndo || hasDroppedSteps });
    }

    function pushStep(step) {
        undoSteps.push(step);
        redoSteps.length = 0;
        if (undoSteps.length > MAX_UNDO_STEPS) {
            undoSteps.shift();
            hasDroppedSteps = true;
        }
        publishState();
    }

    function moveStep(fromSteps, toSteps) {
        cancelStroke();
        const step = fromSteps.pop();
        if (step) {
            step();
            toSteps.push(step);
            publishState();
        }
    }

    /** `brush` is { tool, radius }. 'erase' and 'restore' paint, and 'remove' takes the shape where the stroke ends. */
    function beginStroke(point, brush) {
        endStroke();
        stroke = { ...brush, lastPoint: point, patch: createAlphaPatch(layers) };
        extendStroke(point);
    }

    function extendStroke(end) {
        const { tool, radius, lastPoint: start, patch } = stroke;
        stroke.lastPoint = end;
        if (tool === 'remove') {
            return;
        }
        const isRestoring = tool === 'restore';
        const [alpha, sourceAlpha] = [alphaPlane.data, sourceAlphaPlane.data];
        rasterizeSegment(isRestoring ? sourceAlphaPlane : alphaPlane, { start, end, radius }, (index, coverage) => {
            const value = Math.round(sourceAlpha[index] * (isRestoring ? coverage : 1 - coverage));
            if (isRestoring ? value > alpha[index] : value < alpha[index]) {
                patch.writeAlpha(index, value);
            }
        });
        publishRows(Math.min(start.y, end.y) - radius - 1, Math.max(start.y, end.y) + radius + 1);
    }

    function endStroke() {
        if (!stroke) {
            return;
        }
        const { tool, radius, lastPoint, patch } = stroke;
        stroke = null;
        if (tool === 'remove') {
            removeShape(lastPoint, radius, patch);
        }
        if (!patch.isEmpty()) {
            patch.finishRecording();
            pushStep(patch.swapValues);
        }
    }

    function cancelStroke() {
        if (stroke) {
            stroke.patch.swapValues();
            stroke = null;
            publishRows(0, bitmap.height);
        }
    }

    function removeShape(point, maxDistance, patch) {
        const start = findNearestVisiblePixel(alphaPlane, point, maxDistance);
        if (!start) {
            return;
        }
        floodFill(alphaPlane, { start, minValue: 1, maxValue: 255, isDiagonal: true }, (y, left, right) => {
            for (let x = left; x < right; x++) {
                patch.writeAlpha(y * bitmap.width + x, 0);
            }
        });
    }

    function changeEffects(changes) {
        if (isMatch(effects, changes)) {
            return;
        }
        let otherEffects = { ...effects, ...changes };
        function swapEffects() {
            [effects, otherEffects] = [otherEffects, effects];
        }
        swapEffects();
        pushStep(swapEffects);
    }

    return {
        bitmap,
        changedRows,
        getState,
        subscribe,
        beginStroke,
        extendStroke,
        endStroke,
        cancelStroke,
        hasStroke: () => stroke !== null,
        changeEffects,
        // The flip is applied before the turns, so mirroring what is on screen also reverses them.
        flipHorizontally: () =>
            changeEffects({ isFlipped: !effects.isFlipped, quarterTurns: (4 - effects.quarterTurns) % 4 }),
        rotateClockwise: () => changeEffects({ quarterTurns: (effects.quarterTurns + 1) % 4 }),
        undoStep: () => moveStep(undoSteps, redoSteps),
        redoStep: () => moveStep(redoSteps, undoSteps),
        /** Returns trimBitmap's result for the finished doodle, which is null when it is fully erased. */
        renderResult: () => trimBitmap(orientBitmap(bitmap, effects)),
    };
}
