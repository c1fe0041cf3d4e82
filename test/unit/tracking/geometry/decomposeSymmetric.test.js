import { decomposeSymmetric } from '../../../../src/tracking/geometry/decomposeSymmetric.js';

test('finds the eigenvalues and the diagonal major axis', () => {
    expect(decomposeSymmetric(2, 1, 2)).toEqual({ major: 3, minor: 1, angle: Math.PI / 4 });
});
