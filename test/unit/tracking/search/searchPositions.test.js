import { searchPositions } from '../../../../src/tracking/search/searchPositions.js';
import {
    createCamera,
    createFrame,
    createViewKeyframe,
    measurePixelError,
} from '../../../support/tracking/fixtures.js';

test('finds the position under a different yaw and height', () => {
    const view = { x: 0.15, z: -0.1, azimuth: 60, distance: 0.9 };
    const [camera] = searchPositions(
        createViewKeyframe(),
        createFrame(view).pyramid,
        createCamera({ ...view, x: 3 }),
        16,
    );
    expect(measurePixelError(camera, view)).toBeLessThan(4);
});

test('finds nothing in a black picture', () => {
    const { pyramid } = createFrame({}, { gain: 0, noiseSigma: 0 });
    expect(searchPositions(createViewKeyframe(), pyramid, createCamera(), 16)).toEqual([]);
});
