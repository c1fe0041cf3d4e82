import { findFeature } from '../../../../src/tracking/image/findFeature.js';
import { createImage } from '../../../support/tracking/fixtures.js';

const findNearCenter = (getValue, noiseSigma = 1) =>
    findFeature(createImage(32, getValue), { x: 16, y: 16 }, noiseSigma);
const getSpotValue = (x, y) => (Math.hypot(x - 20, y - 12) < 2 ? 120 : 100);

test('centers the patch on a spot', () => {
    expect(findNearCenter(getSpotValue)).toEqual({ pixel: { x: 20, y: 12 }, cornerness: expect.closeTo(1, 1) });
});

test('accepts a straight edge, with no cornerness', () => {
    expect(findNearCenter((x) => (x < 16 ? 50 : 200)).cornerness).toBe(0);
});

test('rejects a ramp of light', () => {
    expect(findNearCenter((x, y) => 4 * x + 2 * y)).toBeNull();
});

test('rejects a spot that the noise could explain', () => {
    expect(findNearCenter(getSpotValue, 10)).toBeNull();
});
