import { alignPatch } from '../../../../src/tracking/image/alignPatch.js';
import { createPatch } from '../../../../src/tracking/image/createPatch.js';
import { createImage } from '../../../support/tracking/fixtures.js';

const getSpotValue = (x, y) => 60 + 120 * Math.exp(-(x * x + y * y) / 8);
const patch = createPatch([...createImage(10, (x, y) => getSpotValue(x - 5, y - 5)).pixels]);
const align = (getValue, start = { x: 16, y: 16 }) => alignPatch(createImage(32, getValue), patch, start);

test.each([
    ['the same exposure', 1, 0],
    ['a different exposure', 0.4, 90],
])('finds a patch to a twentieth of a pixel under %s', (_, gain, offset) => {
    const match = align((x, y) => gain * getSpotValue(x - 17.3, y - 15.1) + offset);
    expect(match).toEqual({
        x: expect.closeTo(17.3, 1),
        y: expect.closeTo(15.1, 1),
        correlation: expect.closeTo(1, 1),
    });
});

test('reports a low correlation on other texture', () => {
    expect(align((x, y) => 128 + 50 * Math.sin(x + y)).correlation).toBeLessThan(0.6);
});

test('returns null on a uniform image', () => {
    expect(align(() => 0)).toBeNull();
});

test('returns null at the border', () => {
    expect(align(getSpotValue, { x: 3, y: 16 })).toBeNull();
});
