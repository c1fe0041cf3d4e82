import { selectLandmarks } from '../../../../src/tracking/pose/selectLandmarks.js';
import { createCamera, createViewKeyframe } from '../../../support/tracking/fixtures.js';

test('the older keyframe wins every cell', () => {
    const keyframes = [createViewKeyframe(), createViewKeyframe()];
    const selected = selectLandmarks(keyframes, createCamera());
    expect(selected.map(({ keyframe }) => keyframes.indexOf(keyframe))).toEqual(Array(45).fill(0));
});

test('skips a landmark until its suspension ends', () => {
    const keyframe = createViewKeyframe();
    keyframe.landmarks[22].suspendedUntilMs = 500;
    expect([499, 500].map((timeMs) => selectLandmarks([keyframe], createCamera(), timeMs).length)).toEqual([44, 45]);
});

test.each([
    ['out of view', { x: 2 }],
    ['too far away', { distance: 9 }],
    ['too near', { distance: 0.1 }],
])('skips landmarks that are %s', (_, view) => {
    expect(selectLandmarks([createViewKeyframe()], createCamera(view))).toHaveLength(0);
});
