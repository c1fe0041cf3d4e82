import { Vector3, WebGLRenderer } from 'three';
import { createFixedPlaneTracker } from '../../dev/fakes/createFixedPlaneTracker.js';
import { createSceneController } from '../../src/rendering/createSceneController.js';
import { createSceneRenderer } from '../../src/rendering/createSceneRenderer.js';
import { createBitmap } from '../../src/imaging/bitmap.js';
import { createNullGl } from './createNullGl.js';

export function createThreeRenderer(gl) {
    // three stops its animation loop through `self`, which React Native defines and Node does not.
    globalThis.self ??= { cancelAnimationFrame() {} };
    const canvas = {
        width: gl.drawingBufferWidth,
        height: gl.drawingBufferHeight,
        addEventListener() {},
        removeEventListener() {},
    };
    return new WebGLRenderer({ canvas, context: gl });
}

export function createSpriteSource(id, { side = 96, frameCount = 1 } = {}) {
    const frames = Array(frameCount).fill({ id, width: side, height: side, offset: { x: 0, y: 0 } });
    return { id, frames, playback: { frameCount, fps: 8, playMode: 'loop' } };
}

/** Frames of the source 'hollow' are a one-pixel square outline. All others are opaque. */
async function decodeFrame({ id }, size) {
    const bitmap = createBitmap(size);
    bitmap.data.fill(255);
    for (let y = 1; id === 'hollow' && y < size.height - 1; y++) {
        bitmap.data.fill(0, (y * size.width + 1) * 4, ((y + 1) * size.width - 1) * 4);
    }
    return bitmap;
}

/** Opens the real controller and renderer over a fixed plane and a GL context that draws nothing. */
export async function openScene(
    initialItems,
    {
        sources = [createSpriteSource('solid'), createSpriteSource('hollow')],
        trackerState = { status: 'tracking', mapId: 0 },
    } = {},
) {
    const controller = createSceneController({
        initialItems,
        createSurfaceTracker: () => createFixedPlaneTracker(trackerState),
        createId: () => crypto.randomUUID(),
    });
    const gl = createNullGl();
    const renderer = createSceneRenderer(createThreeRenderer(gl), decodeFrame);
    let lastView = null;
    function presentView(view) {
        lastView = view;
        renderer.presentView(view);
    }
    controller.graphics.setState({ renderer: { ...renderer, presentView }, cameraTexture: {} });
    await renderer.setSpriteSources(sources);
    const renderFrame = (timeMs = 0, areGuidesVisible = true) =>
        controller.renderFrame({ timeMs, isPreview: false, areGuidesVisible });
    renderFrame();

    function projectPoint(x, y, z) {
        const clipPoint = new Vector3(x, y, z).project(lastView.camera);
        return { x: (clipPoint.x + 1) / 2, y: (1 - clipPoint.y) / 2 };
    }

    return {
        ...controller,
        gl,
        renderer,
        trackerState,
        renderFrame,
        projectPoint,
        getView: () => lastView,
        getItems: () => controller.model.getState().items,
    };
}
