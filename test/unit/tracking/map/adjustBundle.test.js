import { createRotation } from '../../../../src/tracking/geometry/rotations.js';
import { adjustBundle } from '../../../../src/tracking/map/adjustBundle.js';
import { CALIBRATION, createObservingKeyframes, LENS, measurePixelError } from '../../../support/tracking/fixtures.js';

const VIEWS = [{}, { azimuth: 25 }, { azimuth: -30, elevation: 65 }];

test('one step removes most of an error in the focal length', () => {
    const lens = { ...LENS, focalLength: LENS.focalLength * 1.01 };
    const { calibration } = adjustBundle(createObservingKeyframes(VIEWS, lens), {
        ...CALIBRATION,
        lens,
        nominalFocalLength: lens.focalLength,
    });
    expect(calibration.lens.focalLength / LENS.focalLength).toBeCloseTo(1, 3);
});

test("finds the attitude sensor's pitch bias", () => {
    const keyframes = createObservingKeyframes(VIEWS);
    keyframes.forEach(({ attitude }) => attitude.multiply(createRotation(0.02, 0, 0)));
    const { attitudeBias } = adjustBundle(keyframes, CALIBRATION).calibration;
    expect(attitudeBias.angleTo(createRotation(-0.02, 0, 0))).toBeLessThan(0.003);
});

test('a keyframe that lost its observations keeps its pose', () => {
    const keyframes = createObservingKeyframes(VIEWS);
    Object.assign(keyframes[2], { observations: [], isDetached: true });
    keyframes[2].attitude.multiply(createRotation(0.01, 0, 0));
    expect(measurePixelError(adjustBundle(keyframes, CALIBRATION).cameras[2], VIEWS[2])).toBeLessThan(0.2);
});

test('a wrong observation does not move a consistent map', () => {
    const keyframes = createObservingKeyframes(VIEWS);
    keyframes[1].observations[20].x += 15;
    expect(measurePixelError(adjustBundle(keyframes, CALIBRATION).cameras[1], VIEWS[1])).toBeLessThan(0.01);
});
