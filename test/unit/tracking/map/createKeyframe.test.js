import { createKeyframe } from '../../../../src/tracking/map/createKeyframe.js';
import {
    BLANK_LAYERS,
    createCamera,
    createExactMatches,
    createFrame,
    createViewKeyframe,
} from '../../../support/tracking/fixtures.js';

test('adds landmarks only in cells without an observation', () => {
    const observations = createExactMatches(createViewKeyframe().landmarks.slice(0, 30), createCamera());
    expect(createKeyframe(createFrame(), createCamera(), observations).landmarks).toHaveLength(15);
});

test.each([0, 2, 8])('finds no landmark on a blank surface with noise of %i gray levels', (noiseSigma) => {
    expect(createViewKeyframe({}, { layers: BLANK_LAYERS, noiseSigma }).landmarks).toHaveLength(0);
});

test('keeps landmarks away from the horizon', () => {
    const { camera, landmarks } = createViewKeyframe({ elevation: 15, distance: 2 });
    const distances = landmarks.map(({ point }) => camera.computeDistance(point));
    expect(distances.length).toBeGreaterThan(15);
    expect(Math.max(...distances)).toBeLessThan(4 * camera.position.y);
});
