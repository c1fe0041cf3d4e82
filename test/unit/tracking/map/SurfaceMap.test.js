import { MAX_KEYFRAME_COUNT } from '../../../../src/tracking/map/keyframePolicy.js';
import { SurfaceMap } from '../../../../src/tracking/map/SurfaceMap.js';
import { CALIBRATION, createCamera, createObservingKeyframes, LENS } from '../../../support/tracking/fixtures.js';

function createMap(views, focalRatio = 1) {
    const lens = { ...LENS, focalLength: LENS.focalLength * focalRatio };
    const [first, ...others] = createObservingKeyframes(views, lens);
    const map = new SurfaceMap(first, { ...CALIBRATION, lens, nominalFocalLength: lens.focalLength });
    others.forEach((keyframe) => map.addKeyframe(keyframe));
    return map;
}

const ORBIT_VIEWS = [{}, { azimuth: 10 }, { azimuth: 30 }];

function createOverfilledMap() {
    const map = createMap([{}]);
    for (let index = 1; index < 2 * MAX_KEYFRAME_COUNT; index++) {
        const keyframe = {
            camera: createCamera({ x: 0.1 * index }),
            observations: map.keyframes.map((older) => ({ landmark: { keyframe: older } })),
        };
        map.addKeyframe(keyframe);
    }
    return map;
}

test('refinement calibrates the lens', () => {
    const map = createMap(ORBIT_VIEWS, 1.06);
    map.refineKeyframes();
    map.refineKeyframes();
    expect(map.calibration.lens.focalLength / LENS.focalLength).toBeCloseTo(1);
});

test('refinement stops two steps after the last keyframe', () => {
    const map = createMap(ORBIT_VIEWS);
    expect([1, 2, 3].map(() => map.refineKeyframes())).toEqual([true, true, false]);
});

test('discards an adjustment that ends far from the nominal lens', () => {
    const map = createMap(ORBIT_VIEWS);
    map.calibration.nominalFocalLength *= 2;
    expect(map.refineKeyframes()).toBe(false);
});

test('keeps a bounded number of keyframes', () => {
    expect(createOverfilledMap().keyframes).toHaveLength(MAX_KEYFRAME_COUNT);
});

test('keeps no reference to a removed keyframe', () => {
    const { keyframes } = createOverfilledMap();
    const observed = keyframes.flatMap(({ observations }) => observations.map(({ landmark }) => landmark.keyframe));
    expect(new Set([...keyframes, ...observed]).size).toBe(keyframes.length);
});
