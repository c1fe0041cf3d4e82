import * as fc from 'fast-check';
import {
    addYaw,
    computeRotationVector,
    computeYawDifference,
    createRotation,
} from '../../../../src/tracking/geometry/rotations.js';

const component = fc.double({ min: -1.5, max: 1.5, noNaN: true });

test('computeRotationVector inverts createRotation', () => {
    const start = createRotation(0.3, -2, 0.5);
    fc.assert(
        fc.property(component, component, component, (x, y, z) => {
            const vector = computeRotationVector(start, createRotation(x, y, z).multiply(start));
            expect(vector.distanceTo({ x, y, z })).toBeLessThan(1e-9);
        }),
        { seed: 1 },
    );
});

test('computeRotationVector takes the shorter turn', () => {
    expect(computeRotationVector(createRotation(0, 0, 0), createRotation(0, 2 * Math.PI - 0.1, 0)).y).toBeCloseTo(-0.1);
});

test('computeYawDifference inverts addYaw for a camera that looks straight down', () => {
    const start = createRotation(-Math.PI / 2, 0, 0);
    expect(computeYawDifference(start, addYaw(start, -2.5))).toBeCloseTo(-2.5);
});
