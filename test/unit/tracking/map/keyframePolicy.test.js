import { findRedundantKeyframe, shouldAddKeyframe } from '../../../../src/tracking/map/keyframePolicy.js';
import { createCamera } from '../../../support/tracking/fixtures.js';

const createKeyframes = (positionsX) => positionsX.map((x) => ({ camera: createCamera({ x }) }));

function decide({ x = 0.3, angularSpeed = 0, landmarkCount = 40, inlierCount = landmarkCount }) {
    const landmark = { weight: 1, distinctness: 1 };
    const estimate = {
        camera: createCamera({ x }),
        landmarks: Array(landmarkCount).fill(landmark),
        inliers: Array(inlierCount).fill({ landmark }),
    };
    return shouldAddKeyframe(createKeyframes([0]), { angularSpeed }, estimate);
}

test.each([
    ['adds a new view', {}, true],
    ['skips a known view', { x: 0.01 }, false],
    ['skips a frame with a doubtful pose', { inlierCount: 15 }, false],
    ['skips a frame in a fast turn', { angularSpeed: 0.002 }, false],
    ['adds a frame in a fast turn when landmarks run out', { angularSpeed: 0.002, landmarkCount: 15 }, true],
])('%s', (_, options, expected) => {
    expect(decide(options)).toBe(expected);
});

test('the redundant keyframe is the nearest to another, but not the first or a recent one', () => {
    const keyframes = createKeyframes([0, 0.5, 0.05, 1, 2, 2.01, 2.02]);
    expect(keyframes.indexOf(findRedundantKeyframe(keyframes))).toBe(2);
});
