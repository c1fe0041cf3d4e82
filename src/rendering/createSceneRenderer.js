import { Color, Scene, WebGLRenderTarget } from 'three';
import { createBitmap } from '../imaging/bitmap.js';
import { orientBitmap } from '../imaging/orientBitmap.js';
import { palette } from '../styles/theme.js';
import { limitSize } from '../utilities/geometry.js';
import { THUMBNAIL_SIDE_PX } from '../utilities/limits.js';
import { createCameraPipeline } from './createCameraPipeline.js';
import { createItemLayer } from './createItemLayer.js';
import { createSpriteCache } from './createSpriteCache.js';
import { createSurfaceRing } from './createSurfaceRing.js';
import { disposeMesh } from './shaderMeshes.js';

const RETICLE_RADIUS_METERS = 0.035;
const SELECTION_RADIUS_FRACTION = 0.6;
const SNAPSHOT_BACKGROUND = new Color(palette.surface).convertLinearToSRGB();

/**
 * Everything that lives in one GL context. It draws views of { camera, items, timeMs, reticlePoint, selectedItem }
 * and keeps no scene state, so a new context needs only a new renderer.
 */
export function createSceneRenderer(renderer, decodeFrame) {
    const gl = renderer.getContext();
    const drawingBufferSize = { width: gl.drawingBufferWidth, height: gl.drawingBufferHeight };
    const cameraPipeline = createCameraPipeline(renderer, drawingBufferSize);
    const { spritesById, setSources, waitForSprites } = createSpriteCache({
        decodeFrame,
        uploadTexture: (texture) => renderer.initTexture(texture),
    });
    const itemLayer = createItemLayer();
    const reticle = createSurfaceRing(palette.white);
    const selectionRing = createSurfaceRing(palette.highlight);
    const overlayMeshes = [reticle.mesh, selectionRing.mesh, ...itemLayer.meshes];
    // Meshes are drawn in this order.
    const scene = new Scene().add(cameraPipeline.background, ...overlayMeshes);
    scene.matrixWorldAutoUpdate = false;
    renderer.sortObjects = false;
    cameraPipeline.background.visible = false;

    function drawView({ camera, items, timeMs, reticlePoint, selectedItem }, target) {
        const selectedSprite = selectedItem && spritesById.get(selectedItem.refId);
        const selectionRadius =
            selectedSprite && SELECTION_RADIUS_FRACTION * selectedSprite.widthMeters * selectedItem.scale;
        selectionRing.setCircle(selectedSprite && selectedItem, selectionRadius);
        reticle.setCircle(reticlePoint, RETICLE_RADIUS_METERS);
        itemLayer.updateItems({ items, spritesById, cameraPosition: camera.position, timeMs });
        renderer.setRenderTarget(target);
        renderer.render(scene, camera);
    }

    return {
        spritesById,
        setSpriteSources: setSources,
        waitForSprites,

        captureCameraFrame(glTexture) {
            cameraPipeline.background.visible = true;
            return cameraPipeline.captureFrame(glTexture);
        },

        presentView(view) {
            // Transparent, so that the 2D preview shows the camera view beneath.
            renderer.setClearColor(0x000000, 0);
            drawView(view, null);
            gl.endFrameEXP();
        },

        /** Returns an opaque thumbnail of `view`, turned clockwise by `rotationDegrees`. */
        takeSnapshot(view, rotationDegrees) {
            const bitmap = createBitmap(limitSize(drawingBufferSize, THUMBNAIL_SIDE_PX));
            const target = new WebGLRenderTarget(bitmap.width, bitmap.height);
            renderer.setClearColor(SNAPSHOT_BACKGROUND, 1);
            drawView(view, target);
            renderer.readRenderTargetPixels(target, 0, 0, bitmap.width, bitmap.height, bitmap.data);
            renderer.setRenderTarget(null);
            target.dispose();
            // GL returns the bottom row first. A flip and a half turn reverse the rows.
            return orientBitmap(bitmap, { isFlipped: true, quarterTurns: (2 + rotationDegrees / 90) % 4 });
        },

        dispose() {
            setSources([]);
            overlayMeshes.forEach(disposeMesh);
            cameraPipeline.dispose();
            renderer.dispose();
        },
    };
}
