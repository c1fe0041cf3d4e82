import { Relocalizer } from '../../../../src/tracking/search/Relocalizer.js';
import {
    createCamera,
    createFrame,
    createViewKeyframe,
    measurePixelError,
} from '../../../support/tracking/fixtures.js';

test.each([
    ['has moved away', { x: 0.1, distance: 0.95 }, true],
    ['has turned by an unknown angle', { azimuth: 25 }, false],
])('within 20 frames, locates a camera that %s', (_, view, isYawKnown) => {
    const keyframes = [createViewKeyframe()];
    const frame = createFrame(view);
    const relocalizer = new Relocalizer();
    relocalizer.restartSearch({ isYawKnown });
    let estimate = null;
    for (let frameCount = 0; frameCount < 20 && !estimate; frameCount++) {
        estimate = relocalizer.locateCamera(keyframes, frame, createCamera());
    }
    expect(measurePixelError(estimate.camera, view)).toBeLessThan(0.3);
});

test('a match far from the last position has to wait a second', () => {
    const keyframes = [createViewKeyframe()];
    const frame = createFrame();
    const relocalizer = new Relocalizer();
    const timestampsMs = Array.from({ length: 20 }, (_, index) => 100 * index);
    const matchMs = timestampsMs.find((timestampMs) =>
        relocalizer.locateCamera(keyframes, { ...frame, timestampMs }, createCamera({ x: 2 })),
    );
    expect(matchMs).toBeGreaterThanOrEqual(1000);
});
