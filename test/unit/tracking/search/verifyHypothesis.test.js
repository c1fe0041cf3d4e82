import { verifyHypothesis } from '../../../../src/tracking/search/verifyHypothesis.js';
import { createCamera, createFrame, createViewKeyframe } from '../../../support/tracking/fixtures.js';

function verify(view) {
    const keyframe = createViewKeyframe();
    return verifyHypothesis([keyframe], createFrame(view), { keyframe, camera: createCamera(), rotationSigma: 0.05 });
}

test('corrects a roughly right height and yaw', () => {
    const view = { x: 0.1, distance: 0.73, azimuth: 2 };
    expect(verify(view).camera.position.distanceTo(createCamera(view).position)).toBeLessThan(0.003);
});

test('rejects a part of the surface that the keyframe does not show', () => {
    expect(verify({ x: 1 })).toBeNull();
});
