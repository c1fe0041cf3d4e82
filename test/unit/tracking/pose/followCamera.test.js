import { followCamera } from '../../../../src/tracking/pose/followCamera.js';
import { createTexture } from '../../../support/tracking/createTexture.js';
import { createFrame, createViewKeyframe, measurePixelError } from '../../../support/tracking/fixtures.js';

function follow(view, options) {
    const keyframe = createViewKeyframe({}, options);
    return followCamera([keyframe], createFrame(view, options), {
        predicted: keyframe.camera,
        previousView: keyframe,
        isSteady: true,
    });
}

test.each([0.003, 0.02, 0.12])('follows an unpredicted step of %f m', (x) => {
    expect(measurePixelError(follow({ x }).camera, { x })).toBeLessThan(0.2);
});

test('takes the nearest of the poses that fit repeating tiles', () => {
    const { camera } = follow({ x: 0.05 }, { layers: [{ texture: createTexture('tiles') }] });
    expect(measurePixelError(camera, { x: 0.05 })).toBeLessThan(0.5);
});

test('returns null over another part of the surface', () => {
    expect(follow({ x: 1 })).toBeNull();
});
