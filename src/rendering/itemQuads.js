// A quad is a parallelogram in scene space: `origin` is the middle of its bottom edge, `right` spans that edge and
// `up` spans its height. Drawing and picking share it.
import { MathUtils, Vector3 } from 'three';
import { getFrameIndex } from '../utilities/playback.js';
import { getPopUpScale, MOTIONS } from './motions.js';

// Where the shadow of a point one meter high falls: to the right and away from the viewer, in meters.
const SHADOW_OFFSET_X = 0.85;
const SHADOW_OFFSET_Z = -0.6;
// A flat item casts its shadow as if it floated this fraction of its height above the surface.
const FLAT_SHADOW_LIFT = 0.03;

const pose = { stretch: 1, lean: 0, lift: 0 };

export function createQuad() {
    return { origin: new Vector3(), right: new Vector3(), up: new Vector3(), frameIndex: 0 };
}

export function setItemQuad(quad, item, sprite, timeMs) {
    const itemTimeMs = timeMs + item.timeOffsetMs;
    pose.stretch = 1;
    pose.lean = 0;
    pose.lift = 0;
    MOTIONS[item.motion](itemTimeMs / 1000, pose);

    const width = (sprite.widthMeters * item.scale) / pose.stretch;
    const height = sprite.heightMeters * item.scale * pose.stretch * getPopUpScale(timeMs - item.addedAtMs);
    const cos = Math.cos(item.rotationY * MathUtils.DEG2RAD);
    const sin = Math.sin(item.rotationY * MathUtils.DEG2RAD);
    const shear = pose.lean * height;
    const y = item.y + pose.lift * height;
    quad.frameIndex = getFrameIndex(sprite.playback, itemTimeMs);
    quad.right.set(cos * width, 0, -sin * width);
    if (item.upright) {
        quad.origin.set(item.x, y, item.z);
        quad.up.set(cos * shear, height, -sin * shear);
    } else {
        quad.origin.set(item.x + (sin * height) / 2, y, item.z + (cos * height) / 2);
        quad.up.set(cos * shear - sin * height, 0, -sin * shear - cos * height);
    }
    return quad;
}

/** Projects `itemQuad` onto the surface along the light's direction. */
export function setShadowQuad(quad, { origin, right, up, frameIndex }, isUpright) {
    const originHeight = isUpright ? origin.y : origin.y + FLAT_SHADOW_LIFT * up.length();
    quad.origin.set(origin.x + SHADOW_OFFSET_X * originHeight, 0, origin.z + SHADOW_OFFSET_Z * originHeight);
    quad.up.set(up.x + SHADOW_OFFSET_X * up.y, 0, up.z + SHADOW_OFFSET_Z * up.y);
    quad.right.copy(right);
    quad.frameIndex = frameIndex;
    return quad;
}
