import { estimatePose, hasInlierFraction, isAcceptable } from '../../../../src/tracking/pose/estimatePose.js';
import {
    createCamera,
    createFrame,
    createViewKeyframe,
    measurePixelError,
} from '../../../support/tracking/fixtures.js';

const estimate = (view, options) =>
    estimatePose(createViewKeyframe().landmarks, createFrame(view, { seed: 2 }), {
        camera: createCamera(),
        ...options,
    });

test('corrects an error of 2 pixels', () => {
    expect(measurePixelError(estimate({ x: 0.006 }).camera, { x: 0.006 })).toBeLessThan(0.1);
});

test('corrects an error of 7 pixels with the coarse pass', () => {
    expect(measurePixelError(estimate({ x: 0.02 }, { hasCoarsePass: true }).camera, { x: 0.02 })).toBeLessThan(0.1);
});

test('a picture of another place has few inliers', () => {
    expect(hasInlierFraction(estimate({ x: 0.7 }, { hasCoarsePass: true }), 0.2)).toBe(false);
});

test.each([
    [8, false],
    [15, true],
])('half of the landmarks are acceptable with %i corners: %s', (cornerCount, expected) => {
    const landmark = { weight: 1, distinctness: 1 };
    const halfHidden = {
        landmarks: Array(2 * cornerCount).fill(landmark),
        inliers: Array(cornerCount).fill({ landmark }),
    };
    expect(isAcceptable(halfHidden, 0.7)).toBe(expected);
});

test('matching edges do not outweigh failing corners', () => {
    const edges = Array(20).fill({ weight: 1, distinctness: 0.1 });
    const corners = Array(10).fill({ weight: 1, distinctness: 1 });
    const inliers = edges.map((landmark) => ({ landmark }));
    expect(hasInlierFraction({ landmarks: [...edges, ...corners], inliers }, 0.3)).toBe(false);
});
