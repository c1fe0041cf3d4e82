import { computeOutlineMask } from '../../../../src/imaging/editing/computeOutlineMask.js';

const SIDE = 200;
const DISC_RADIUS = 50;
const getCenterDistance = (index) => Math.hypot((index % SIDE) - SIDE / 2, Math.floor(index / SIDE) - SIDE / 2);
const DISC = {
    width: SIDE,
    height: SIDE,
    data: Uint8Array.from({ length: SIDE * SIDE }, (_, index) => (getCenterDistance(index) <= DISC_RADIUS ? 255 : 0)),
};

test.each([3, 13, 23, 37])('a disc with an outline of radius %i is round to within 2 px', (radius) => {
    const wrongPixels = [...computeOutlineMask(DISC, radius)].filter((coverage, index) => {
        const edgeDistance = getCenterDistance(index) - DISC_RADIUS - radius;
        return Math.abs(edgeDistance) > 2 && coverage !== (edgeDistance < 0 ? 255 : 0);
    });
    expect(wrongPixels).toHaveLength(0);
});

test('the edge is anti-aliased', () => {
    const partialCount = computeOutlineMask(DISC, 13).filter((coverage) => coverage > 0 && coverage < 255).length;
    expect(partialCount).toBeGreaterThan(Math.PI * (DISC_RADIUS + 13));
});
