import { createSceneModel } from '../../../src/rendering/createSceneModel.js';
import { createQuad, setItemQuad, setShadowQuad } from '../../../src/rendering/itemQuads.js';
import { expectVectorClose } from '../../support/expectVectorClose.js';
import { createItem } from '../../support/library.js';

const SPRITE = { widthMeters: 0.1, heightMeters: 0.15, playback: { frameCount: 1, fps: 1, playMode: 'loop' } };
const getQuad = (fields, timeMs = 0) =>
    setItemQuad(
        createQuad(),
        { addedAtMs: -Infinity, timeOffsetMs: 0, ...createItem('doodle', fields) },
        SPRITE,
        timeMs,
    );

test('an upright item has its bottom edge on the surface', () => {
    const { origin, up } = getQuad({ x: 1, z: 2, scale: 2 });
    expectVectorClose([...origin, ...up], [1, 0, 2, 0, 0.3, 0]);
});

test('a flat item is centered on its position, with its top away from the user', () => {
    const { origin, up } = getQuad({ upright: false });
    expectVectorClose([...origin, ...up], [0, 0, 0.075, 0, 0, -0.15]);
});

test("the shadow starts at the item's feet and lies on the surface", () => {
    const quad = getQuad({ x: 1, rotationY: 30 });
    const shadow = setShadowQuad(createQuad(), quad, true);
    expectVectorClose([...shadow.origin, ...shadow.right, shadow.up.y], [...quad.origin, ...quad.right, 0]);
});

test('a new item grows from the surface to its full height', () => {
    expect([0, 1000].map((timeMs) => getQuad({ addedAtMs: 0 }, timeMs).up.y)).toEqual([expect.closeTo(0), 0.15]);
});

test('a hopping item leaves the surface and never sinks below it', () => {
    const heights = Array.from({ length: 100 }, (_, step) => getQuad({ motion: 'hop' }, step * 10).origin.y);
    expect([Math.min(...heights), Math.max(...heights) > 0.03]).toEqual([0, true]);
});

test.each(['wobble', 'hop', 'sway'])('copies that %s are out of phase', (motion) => {
    const { liveItems } = createSceneModel([createItem('doodle', { motion }), createItem('doodle', { motion })]);
    expect(getQuad(liveItems[0], 100)).not.toEqual(getQuad(liveItems[1], 100));
});
