// The tracker's own data structures, filled from the simulator. A `view` is an argument of createPose.
import { MathUtils, Quaternion, Vector3 } from 'three';
import { PlaneCamera } from '../../../src/tracking/geometry/PlaneCamera.js';
import { createPyramid, fillPyramid } from '../../../src/tracking/image/pyramid.js';
import { createKeyframe } from '../../../src/tracking/map/createKeyframe.js';
import { createPose } from './cameraPaths.js';
import { createTexture } from './createTexture.js';
import { FRAME_FORMAT, renderFrame } from './renderFrame.js';

const { width, height, verticalFovDegrees } = FRAME_FORMAT;
const MATCH_AXES = [
    { x: 10, y: 0 },
    { x: 0, y: 10 },
];

export const LENS = { width, height, focalLength: height / 2 / Math.tan(MathUtils.degToRad(verticalFovDegrees / 2)) };
export const CALIBRATION = { lens: LENS, nominalFocalLength: LENS.focalLength, attitudeBias: new Quaternion() };
export const CENTER_PIXEL = { x: width / 2, y: height / 2 };
export const STONE_LAYERS = [{ texture: createTexture('stone') }];
export const BLANK_LAYERS = [{ texture: () => 128 }];

export function createCamera(view, lens = LENS) {
    const { position, quaternion } = createPose(view);
    return new PlaneCamera(lens, position, quaternion);
}

/** Returns a frame at rest with an exact attitude. `options` are those of renderFrame. */
export function createFrame(view, { layers = STONE_LAYERS, timestampMs = 0, ...options } = {}) {
    const pose = createPose(view);
    return {
        timestampMs,
        pyramid: fillPyramid(createPyramid(LENS), renderFrame(layers, pose, { seed: timestampMs, ...options })),
        hasAttitude: true,
        attitude: pose.quaternion,
        attitudeEpoch: 0,
        attitudeSigma: 0.002,
        angularSpeed: 0,
        timingError: new Vector3(),
    };
}

export const createViewKeyframe = (view, options) => createKeyframe(createFrame(view, options), createCamera(view));

/** Returns error-free matches of `landmarks` in `camera`, each with a standard deviation of 0.1 pixels. */
export function createExactMatches(landmarks, camera) {
    return landmarks.map((landmark) => ({ ...camera.projectPoint(landmark.point), landmark, axes: MATCH_AXES }));
}

/** Returns keyframes that observe the first one's landmarks exactly, but whose cameras assume `assumedLens`. */
export function createObservingKeyframes(views, assumedLens = LENS) {
    const keyframes = views.map((view) => createViewKeyframe(view));
    const [{ landmarks }] = keyframes;
    keyframes.forEach((keyframe, index) => {
        keyframe.observations = index > 0 ? createExactMatches(landmarks, keyframe.camera) : [];
        keyframe.camera = createCamera(views[index], assumedLens);
    });
    landmarks.forEach((landmark) => Object.assign(landmark, { weight: 1 }).updatePoint());
    return keyframes;
}

/** Returns an image whose pixel at (column, row) has the gray level getValue(column + 0.5, row + 0.5). */
export function createImage(size, getValue) {
    const pixels = new Uint8Array(size * size).map((_, index) =>
        Math.round(getValue((index % size) + 0.5, Math.floor(index / size) + 0.5)),
    );
    return { width: size, height: size, scale: 1, pixels };
}

/** Returns how many pixels from the center `camera` shows the plane point at the center of `view`. */
export function measurePixelError(camera, view) {
    const { x, y } = camera.projectPoint(createCamera(view).intersectPlane(CENTER_PIXEL));
    return Math.hypot(x - CENTER_PIXEL.x, y - CENTER_PIXEL.y);
}
