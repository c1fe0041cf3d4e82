import { createPatch } from '../../../../src/tracking/image/createPatch.js';
import { createImage } from '../../../support/tracking/fixtures.js';

const createSamples = (getValue) => [...createImage(10, getValue).pixels];
const computeDotProduct = (first, second) => first.reduce((sum, value, index) => sum + value * second[index], 0);
const samples = createSamples((x, y) => 20 + x * x + 9 * y);

test('the values have unit length', () => {
    const { values } = createPatch(samples);
    expect(computeDotProduct(values, values)).toBeCloseTo(1);
});

test('the gradients do not respond to brightness or contrast', () => {
    const { values, gradientsX, gradientsY } = createPatch(samples);
    const exposed = values.map((value) => 90 * value + 40);
    expect(Math.hypot(computeDotProduct(gradientsX, exposed), computeDotProduct(gradientsY, exposed))).toBeCloseTo(0);
});

test('the major axis lies across an edge', () => {
    const { axisY, minor } = createPatch(createSamples((x, y) => (y < 5 ? 10 : 90)));
    expect([Math.abs(axisY), minor]).toEqual([expect.closeTo(1), expect.closeTo(0)]);
});

test('uniform samples give no patch', () => {
    expect(createPatch(createSamples(() => 70))).toBeNull();
});

test('a border sample outside the picture gives no patch', () => {
    expect(createPatch(samples.with(1, NaN))).toBeNull();
});
