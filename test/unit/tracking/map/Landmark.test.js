import { Landmark, recordEstimate } from '../../../../src/tracking/map/Landmark.js';
import { CENTER_PIXEL, createCamera } from '../../../support/tracking/fixtures.js';

const createLandmark = () =>
    new Landmark({ camera: createCamera(), timestampMs: 0 }, { pixel: CENTER_PIXEL, level: 1, cornerness: 1 });

function getWeightAfter(durationMs, view) {
    const landmark = createLandmark();
    for (let timeMs = 30; timeMs <= durationMs; timeMs += 30) {
        landmark.recordInlier(createCamera(view), timeMs);
    }
    return landmark.weight;
}

test('a young landmark has little weight', () => {
    expect(getWeightAfter(90, { x: 0.3 })).toBeLessThan(0.1);
});

test('full weight needs another viewpoint', () => {
    expect([getWeightAfter(1000, {}), getWeightAfter(1000, { x: 0.3 })]).toEqual([0.25, 1]);
});

test('the suspension grows with the duration of the failure, up to a limit', () => {
    const landmark = createLandmark();
    const suspensionsMs = [0, 100, 300, 600, 9000].map((timeMs) => {
        landmark.recordFailure(timeMs);
        return Math.max(0, landmark.suspendedUntilMs - timeMs);
    });
    expect(suspensionsMs).toEqual([0, 0, 300, 600, 1000]);
});

test('an outlier loses weight, and a hidden landmark does not', () => {
    const landmarks = [0, 1].map(() => Object.assign(createLandmark(), { weight: 1 }));
    recordEstimate({ camera: createCamera(), landmarks, matches: [{ landmark: landmarks[0] }], inliers: [] }, 100);
    expect(landmarks.map(({ weight }) => weight)).toEqual([0.5, 1]);
});
