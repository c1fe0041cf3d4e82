import { getTextureBytes, planSpriteSheets } from '../../../src/rendering/planSpriteSheets.js';
import { createItem } from '../../support/library.js';
import { createSpriteSource, openScene } from '../../support/scenes.js';

const CAMERA_FRAME_BYTES = 1080 * 1920 * 4;
const createSources = (count, frameCount) =>
    Array.from({ length: count }, (_, index) =>
        createSpriteSource(`${frameCount}-${index}`, { side: 1024, frameCount }),
    );

test.each([
    ['45 doodles and five 60-frame animations', [...createSources(45, 1), ...createSources(5, 60)]],
    ['fifty 60-frame animations', createSources(50, 60)],
])('the textures of %s stay under 192 MB', (_, sources) => {
    expect(getTextureBytes(planSpriteSheets(sources)) + 2 * CAMERA_FRAME_BYTES).toBeLessThan(192e6);
});

test('the doodles of a small scene keep their full resolution', () => {
    expect(planSpriteSheets(createSources(10, 1)).map((plan) => plan.scale)).toEqual(Array(10).fill(1));
});

describe('fifty copies of an animation', () => {
    let scene;
    beforeEach(async () => {
        scene = await openScene(
            Array.from({ length: 50 }, () => createItem('walk')),
            { sources: [createSpriteSource('walk', { frameCount: 4 })] },
        );
    });

    test('change frames without a texture upload', () => {
        const { texSubImage2D, texImage2D } = scene.gl.callCounts;
        [125, 250, 375].forEach((timeMs) => scene.renderFrame(timeMs));
        expect(scene.gl.callCounts).toMatchObject({ texSubImage2D, texImage2D });
    });

    test('share one uploaded texture', () => {
        expect(scene.gl.callCounts.texStorage2D).toBe(1);
    });

    test('free their texture, both render targets and every buffer on disposal', () => {
        scene.renderer.dispose();
        const { callCounts } = scene.gl;
        expect(callCounts).toMatchObject({
            deleteTexture: 3,
            deleteFramebuffer: 2,
            deleteBuffer: callCounts.createBuffer,
        });
    });
});

test("drawing never enables face culling, which would discard Android's camera frames", async () => {
    const { gl, renderFrame, selectOrPlaceItem } = await openScene([]);
    gl.enable = jest.fn();
    selectOrPlaceItem({ x: 0.5, y: 0.5 }, { kind: 'doodle', refId: 'solid', shadow: true });
    renderFrame();
    expect(gl.enable).toHaveBeenCalled();
    expect(gl.enable).not.toHaveBeenCalledWith(gl.CULL_FACE);
});
