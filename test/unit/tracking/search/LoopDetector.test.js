import { LoopDetector } from '../../../../src/tracking/search/LoopDetector.js';
import {
    BLANK_LAYERS,
    createCamera,
    createFrame,
    createViewKeyframe,
    measurePixelError,
} from '../../../support/tracking/fixtures.js';

/** The camera is back at the first of two keyframes, but its pose has drifted by `driftMeters`. */
function detect({ isFirstKeyframeFailing, layers, driftMeters = 0.08 }) {
    const keyframes = [createViewKeyframe(), createViewKeyframe({ x: 0.4 })];
    if (isFirstKeyframeFailing) {
        keyframes[0].landmarks.forEach((landmark) => landmark.recordFailure(0));
    }
    return new LoopDetector().detectLoop(keyframes, createFrame({}, { layers }), {
        camera: createCamera({ z: driftMeters }),
        inliers: [],
    });
}

test('corrects the pose and drops the newer keyframes', () => {
    const { estimate, keyframes } = detect({ isFirstKeyframeFailing: true });
    expect(measurePixelError(estimate.camera, {})).toBeLessThan(0.2);
    expect(keyframes).toHaveLength(1);
});

test('takes a distant match for a repeat of the pattern', () => {
    expect(detect({ isFirstKeyframeFailing: true, driftMeters: 0.4 })).toBeNull();
});

test('does not search while the old landmarks match', () => {
    expect(detect({ isFirstKeyframeFailing: false })).toBeNull();
});

test('leaves the pose alone when the old landmarks are covered', () => {
    expect(detect({ isFirstKeyframeFailing: true, layers: BLANK_LAYERS })).toBeNull();
});
