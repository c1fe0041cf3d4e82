import { FINE_LEVEL, matchLandmark } from '../../../../src/tracking/pose/matchLandmark.js';
import { createCamera, createFrame, createViewKeyframe } from '../../../support/tracking/fixtures.js';

const getCentralLandmark = (options) => createViewKeyframe({}, options).landmarks[22];
const listSigmas = ({ axes }) => axes.map(({ x, y }) => 1 / Math.hypot(x, y));

test.each([
    ['the opposite side', { azimuth: 180 }],
    ['half the distance', { distance: 0.35 }],
    ['twice the distance', { distance: 1.4 }],
])('finds a landmark from %s', (_, view) => {
    const landmark = getCentralLandmark();
    const match = matchLandmark(landmark, createFrame(view), createCamera({ ...view, pan: 0.6 }), FINE_LEVEL);
    const expected = createCamera(view).projectPoint(landmark.point);
    expect(Math.hypot(match.x - expected.x, match.y - expected.y)).toBeLessThan(0.4);
});

test('does not find a landmark on another part of the surface', () => {
    expect(matchLandmark(getCentralLandmark(), createFrame({ x: 0.5 }), createCamera(), FINE_LEVEL)).toBeNull();
});

test('a match on stripes is uncertain along them', () => {
    const layers = [{ texture: (x) => 128 + 60 * Math.sin(150 * x) }];
    const match = matchLandmark(
        getCentralLandmark({ layers }),
        createFrame({}, { layers, seed: 2 }),
        createCamera(),
        FINE_LEVEL,
    );
    const [acrossSigma, alongSigma] = listSigmas(match);
    expect(alongSigma).toBeGreaterThan(20 * acrossSigma);
});

test('a match is less certain in a fast turn', () => {
    const [[restSigma], [turnSigma]] = [0, 0.002].map((angularSpeed) =>
        listSigmas(matchLandmark(getCentralLandmark(), { ...createFrame(), angularSpeed }, createCamera(), FINE_LEVEL)),
    );
    expect(turnSigma).toBeGreaterThan(3 * restSigma);
});
