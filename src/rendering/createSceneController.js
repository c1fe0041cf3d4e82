import { MathUtils } from 'three';
import { createObservable } from '../utilities/createObservable.js';
import { createItemManipulator } from './createItemManipulator.js';
import { createSceneModel } from './createSceneModel.js';
import { createSurfaceSession } from './createSurfaceSession.js';
import { createViewpoint, VIEWPORT_CENTER } from './createViewpoint.js';
import { pickItem } from './pickItem.js';

// About 24 and 8 points on a phone. A tap gets less, or a doodle could not be placed beside another.
const GRAB_TOLERANCE_RADIANS = 0.042;
const TAP_TOLERANCE_RADIANS = 0.014;
const DUPLICATE_OFFSET_METERS = 0.05;

/** Joins the scene's model, the surface and the gestures. It outlives the renderers that are attached to it. */
export function createSceneController({ initialItems, createSurfaceTracker, createId }) {
    const model = createSceneModel(initialItems);
    const viewpoint = createViewpoint();
    const surface = createSurfaceSession({ createSurfaceTracker, viewpoint, getLayoutCenter: model.getLayoutCenter });
    const graphics = createObservable({ renderer: null, cameraTexture: null });
    const manipulator = createItemManipulator({ model, viewpoint, pickAt });

    function getPlainView(timeMs) {
        return { camera: viewpoint.camera, items: surface.getState().isAnchored ? model.liveItems : [], timeMs };
    }

    function pickAt(screenPoint, toleranceRadians = GRAB_TOLERANCE_RADIANS) {
        const { items, timeMs } = getPlainView(performance.now());
        const spritesById = graphics.getState().renderer?.spritesById ?? new Map();
        return pickItem({ items, spritesById, ray: viewpoint.castRay(screenPoint), toleranceRadians, timeMs });
    }

    function selectItemAt(screenPoint, toleranceRadians) {
        const item = pickAt(screenPoint, toleranceRadians)?.item;
        model.commitChanges(item?.id ?? null);
        return item;
    }

    /**
     * Selects the item at `screenPoint`, or places one made of `fields`: { kind, refId, shadow }.
     * Returns 'selected', 'added', 'full' or 'missed'.
     */
    function selectOrPlaceItem(screenPoint, fields) {
        if (selectItemAt(screenPoint, TAP_TOLERANCE_RADIANS)) {
            return 'selected';
        }
        if (model.liveItems.length === 0) {
            // The side that the user builds the scene from becomes its front.
            surface.anchorScene();
        }
        const point = viewpoint.intersectPlane(screenPoint);
        if (!point) {
            return 'missed';
        }
        const transform = { x: point.x, y: 0, z: point.z, rotationY: viewpoint.getFacingDegrees(), scale: 1 };
        return model.addItem({ id: createId(), ...fields, ...transform, upright: true, motion: 'none' });
    }

    /** Adds a copy to the right of the item and nearer to the user. Returns 'added' or 'full'. */
    function duplicateItem(id) {
        const item = model.getItem(id);
        const angle = MathUtils.degToRad(viewpoint.getFacingDegrees() + 60);
        const distance = DUPLICATE_OFFSET_METERS * item.scale;
        return model.addItem({
            ...item,
            id: createId(),
            x: item.x + Math.sin(angle) * distance,
            z: item.z + Math.cos(angle) * distance,
        });
    }

    function renderFrame({ timeMs, isPreview, areGuidesVisible }) {
        const { renderer, cameraTexture } = graphics.getState();
        if (isPreview) {
            surface.applyFixedPose(timeMs);
        } else if (renderer && cameraTexture) {
            surface.processFrame(renderer.captureCameraFrame(cameraTexture), timeMs);
        }
        const view = getPlainView(timeMs);
        if (areGuidesVisible && surface.getState().isAnchored) {
            view.selectedItem = manipulator.getActiveItem() ?? model.getItem(model.getState().selectedId);
            view.reticlePoint = view.selectedItem ? null : viewpoint.intersectPlane(VIEWPORT_CENTER);
        }
        renderer?.presentView(view);
    }

    function takeSnapshot(rotationDegrees) {
        return graphics.getState().renderer.takeSnapshot(getPlainView(performance.now()), rotationDegrees);
    }

    return {
        model,
        surface,
        graphics,
        manipulator,
        selectItemAt,
        selectOrPlaceItem,
        duplicateItem,
        renderFrame,
        takeSnapshot,
    };
}
