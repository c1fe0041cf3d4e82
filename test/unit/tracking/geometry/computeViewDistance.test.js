import { computeViewDistance } from '../../../../src/tracking/geometry/computeViewDistance.js';
import { createCamera } from '../../../support/tracking/fixtures.js';

test('a sideways step counts relative to the viewing distance', () => {
    expect(computeViewDistance(createCamera({ distance: 2 }), createCamera({ distance: 2, x: 0.5 }))).toBeCloseTo(0.25);
});

test('a turn in place counts too', () => {
    expect(computeViewDistance(createCamera({ elevation: 60 }), createCamera({ elevation: 60, pan: 60 }))).toBeCloseTo(
        0.5,
    );
});
