import { FIXED_POSE } from '../../src/rendering/createSurfaceSession.js';

/** A tracker that reports one pose over a fixed plane. `state` is read on every frame and holds { status, mapId }. */
export function createFixedPlaneTracker(state) {
    return { addAttitudeSample() {}, processFrame: () => ({ ...FIXED_POSE, ...state }) };
}
