import { estimateNoise } from '../../../../src/tracking/image/estimateNoise.js';
import { BLANK_LAYERS, createFrame, createImage } from '../../../support/tracking/fixtures.js';

test.each([2, 6])('measures noise of %i gray levels', (noiseSigma) => {
    const [image] = createFrame({}, { layers: BLANK_LAYERS, noiseSigma }).pyramid;
    expect(Math.abs(estimateNoise(image) / noiseSigma - 1)).toBeLessThan(0.15);
});

test('does not take stripes for noise', () => {
    expect(estimateNoise(createImage(64, (x) => 128 + 100 * Math.sin(x)))).toBe(0);
});
