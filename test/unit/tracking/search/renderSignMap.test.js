import { renderSignMap } from '../../../../src/tracking/search/renderSignMap.js';
import { createViewKeyframe } from '../../../support/tracking/fixtures.js';

const render = (view, options, center = { x: 0, z: 0 }) =>
    renderSignMap(createViewKeyframe(view, options), center, 0.01);

test.each([0, 70, 180])('a bright line along z sets the same column from azimuth %i', (azimuth) => {
    const layers = [{ texture: (x) => (Math.abs(x - 0.045) < 0.006 ? 200 : 100) }];
    const { signs, masks } = render({ azimuth }, { layers });
    const getBits = (rows) => [18, 20, 22].map((column) => (rows[16] >> column) & 1);
    expect({ signs: getBits(signs), masks: getBits(masks) }).toEqual({ signs: [0, 1, 0], masks: [1, 1, 1] });
});

test('masks out cells beyond the picture', () => {
    expect(render({}, {}, { x: 3, z: 0 }).masks).toEqual(new Int32Array(32));
});

test('masks out cells without contrast', () => {
    expect(render({}, { gain: 0, noiseSigma: 0 }).masks).toEqual(new Int32Array(32));
});
