import { FrameDelayEstimator } from '../../../../src/tracking/attitude/FrameDelayEstimator.js';
import { addYaw } from '../../../../src/tracking/geometry/rotations.js';
import { createPath, createPose } from '../../../support/tracking/cameraPaths.js';

function estimateDelay(getPose, trueDelayMs) {
    const estimator = new FrameDelayEstimator({ getAttitude: (timeMs) => addYaw(getPose(timeMs).quaternion, 2) });
    for (let timeMs = 0; timeMs < 2000; timeMs += 33) {
        estimator.addFrame(timeMs + trueDelayMs, getPose(timeMs).quaternion);
    }
    return estimator.delayMs;
}

test.each([20, 52, 100, 140])("finds a delay of %i ms from a hand's sway", (delayMs) => {
    expect(Math.abs(estimateDelay(createPath(), delayMs) - delayMs)).toBeLessThan(2);
});

test('keeps its prior while the camera does not turn', () => {
    expect(estimateDelay(() => createPose(), 120)).toBeCloseTo(60);
});
