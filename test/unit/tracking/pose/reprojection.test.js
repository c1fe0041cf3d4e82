import {
    computePointGradient,
    computePoseJacobian,
    computeResidual,
    computeRobustWeight,
} from '../../../../src/tracking/pose/reprojection.js';
import { createCamera } from '../../../support/tracking/fixtures.js';

test.each([0, 1, 2, 3, 4, 5])('the derivative by pose parameter %i equals a finite difference', (index) => {
    const camera = createCamera({ azimuth: 25 });
    const point = { x: 0.1, z: -0.2 };
    const axis = { x: 0.6, y: -0.8 };
    const pixel = camera.projectPoint(point);
    const movedPixel = camera.applyStep(Array(6).fill(0).with(index, 1e-7)).projectPoint(point);
    const jacobian = computePoseJacobian(camera, point, computePointGradient(camera, pixel, axis));
    expect(jacobian[index]).toBeCloseTo(computeResidual(movedPixel, axis, pixel) / 1e-7);
});

test('the robust weight falls from 1 to 0', () => {
    expect([0, 3, Infinity].map((error) => computeRobustWeight(error, 3))).toEqual([1, 0.25, 0]);
});
