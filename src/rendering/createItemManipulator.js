import clamp from 'lodash/clamp.js';
import { MathUtils, Vector3 } from 'three';
import { MAX_ITEM_SCALE, MIN_ITEM_SCALE } from '../utilities/limits.js';

// Near the camera's own height, a horizontal plane is seen edge-on and a finger's position no longer fixes a point.
const MAX_GRAB_HEIGHT_FRACTION = 0.85;

/**
 * Applies drag, pinch and twist to a live item. The gestures overlap, and share one item until the last of them ends.
 * Only then does the model publish a change. `pickAt(screenPoint)` returns pickItem's result.
 */
export function createItemManipulator({ model, viewpoint, pickAt }) {
    const activeGestures = new Set();
    let item = null;
    let grabPoint = null;
    let hasItemChanged = false;

    function changeItem(changes) {
        Object.assign(item, changes);
        hasItemChanged = true;
    }

    function getDragTarget(screenPoint) {
        const { position } = viewpoint.camera;
        if (grabPoint.y < MAX_GRAB_HEIGHT_FRACTION * position.y) {
            return viewpoint.intersectPlane(screenPoint, grabPoint.y);
        }
        return viewpoint.castRay(screenPoint).at(grabPoint.distanceTo(position), new Vector3()).setY(grabPoint.y);
    }

    return {
        getActiveItem: () => item,

        beginDrag(screenPoint) {
            activeGestures.add('drag');
            const hit = item ? undefined : pickAt(screenPoint);
            item ??= hit?.item;
            grabPoint = hit?.point;
        },

        moveDrag(screenPoint) {
            const target = grabPoint && getDragTarget(screenPoint);
            if (target) {
                changeItem({ x: item.x + target.x - grabPoint.x, z: item.z + target.z - grabPoint.z });
                grabPoint = target;
            }
        },

        /** Two fingers act on the item between them, or else on the selected one, which may be too small to pinch. */
        beginTwoFingerGesture(gestureName, screenPoint) {
            activeGestures.add(gestureName);
            grabPoint = null;
            item ??= pickAt(screenPoint)?.item ?? model.getItem(model.getState().selectedId);
        },

        scaleItem(factor) {
            if (item) {
                changeItem({ scale: clamp(item.scale * factor, MIN_ITEM_SCALE, MAX_ITEM_SCALE) });
            }
        },

        /** `clockwiseRadians` is on the screen, and turns the item the same way as seen from above. */
        twistItem(clockwiseRadians) {
            if (item) {
                changeItem({ rotationY: (item.rotationY - MathUtils.radToDeg(clockwiseRadians)) % 360 });
            }
        },

        endGesture(gestureName) {
            activeGestures.delete(gestureName);
            if (activeGestures.size > 0) {
                return;
            }
            if (hasItemChanged) {
                model.commitChanges(item.id);
            }
            item = null;
            grabPoint = null;
            hasItemChanged = false;
        },
    };
}
