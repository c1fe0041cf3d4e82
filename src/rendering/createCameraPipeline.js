import { Camera, Texture, WebGLRenderTarget } from 'three';
import { limitSize } from '../utilities/geometry.js';
import { createScreenMesh, disposeMesh } from './shaderMeshes.js';

export const LUMINANCE_SIZE = { width: 180, height: 320 };
const MAX_FRAME_SIDE_PX = 1920;
const PIXELS_PER_TEXEL = 4;

const createCopyShader = (uvExpression) => `
    uniform sampler2D picture;
    in vec2 screenUv;
    out vec4 color;
    void main() {
        color = vec4(texture(picture, ${uvExpression}).rgb, 1.0);
    }`;

// Nine bilinear taps average the 6x6 camera pixels under one output pixel. Fewer would alias and mislead the tracker.
const LUMINANCE_SHADER = `
    uniform sampler2D picture;
    out vec4 packedLuminance;
    float getLuminance(vec2 pixel) {
        vec3 sum = vec3(0.0);
        for (int tap = 0; tap < 9; tap++) {
            vec2 uv = (pixel + (vec2(tap % 3, tap / 3) + 0.5) / 3.0) / vec2(${LUMINANCE_SIZE.width}, ${LUMINANCE_SIZE.height});
            sum += texture(picture, vec2(uv.x, 1.0 - uv.y)).rgb;
        }
        return dot(sum / 9.0, vec3(0.299, 0.587, 0.114));
    }
    void main() {
        vec2 pixel = floor(gl_FragCoord.xy) * vec2(${PIXELS_PER_TEXEL}, 1);
        packedLuminance = vec4(
            getLuminance(pixel),
            getLuminance(pixel + vec2(1, 0)),
            getLuminance(pixel + vec2(2, 0)),
            getLuminance(pixel + vec2(3, 0)));
    }`;

/**
 * Freezes each camera frame in a render target. The tracker's luminance and the `background` mesh both come from
 * that copy, so the picture and the pose always belong to the same frame.
 */
export function createCameraPipeline(renderer, drawingBufferSize) {
    const frameSize = limitSize(drawingBufferSize, MAX_FRAME_SIDE_PX);
    const frameTarget = new WebGLRenderTarget(frameSize.width, frameSize.height, { depthBuffer: false });
    const packedWidth = LUMINANCE_SIZE.width / PIXELS_PER_TEXEL;
    const luminanceTarget = new WebGLRenderTarget(packedWidth, LUMINANCE_SIZE.height, { depthBuffer: false });
    const luminance = new Uint8Array(LUMINANCE_SIZE.width * LUMINANCE_SIZE.height);
    const cameraTexture = new Texture();
    const screenCamera = new Camera();
    // expo-gl's camera texture is mirrored and stores its top row first, on both platforms.
    const copyMesh = createScreenMesh(cameraTexture, createCopyShader('1.0 - screenUv'));
    const luminanceMesh = createScreenMesh(frameTarget.texture, LUMINANCE_SHADER);
    const background = createScreenMesh(frameTarget.texture, createCopyShader('screenUv'));

    function renderPass(mesh, target) {
        renderer.setRenderTarget(target);
        renderer.render(mesh, screenCamera);
    }

    return {
        background,

        /** Copies the current frame of `glTexture`, and returns its luminance, top row first, in a reused buffer. */
        captureFrame(glTexture) {
            // three 0.166 has no public way to sample a texture that it did not create.
            renderer.properties.get(cameraTexture).__webglTexture = glTexture;
            renderPass(copyMesh, frameTarget);
            // iOS maps the texture to a new GL name for every frame, so three must not treat it as still bound.
            renderer.state.unbindTexture();
            renderPass(luminanceMesh, luminanceTarget);
            renderer.readRenderTargetPixels(luminanceTarget, 0, 0, packedWidth, LUMINANCE_SIZE.height, luminance);
            return luminance;
        },

        dispose() {
            [copyMesh, luminanceMesh, background].forEach(disposeMesh);
            frameTarget.dispose();
            luminanceTarget.dispose();
        },
    };
}
