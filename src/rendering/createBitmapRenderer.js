import { SCREEN_VERTEX_SHADER, SCREEN_VERTICES } from './shaderMeshes.js';

// The hardware filter would blend in the color of transparent pixels, so the shader weights each texel by its alpha.
// A tent filter as wide as one screen pixel keeps thin lines whole when the bitmap is shown reduced.
const FRAGMENT_SHADER = `
    precision highp float;
    uniform sampler2D picture;
    in vec2 screenUv;
    out vec4 color;
    void main() {
        ivec2 size = textureSize(picture, 0);
        vec2 center = vec2(screenUv.x, 1.0 - screenUv.y) * vec2(size) - 0.5;
        float radius = clamp(fwidth(center.x), 1.0, 2.0);
        vec4 sum = vec4(0.0);
        float weightSum = 0.0;
        for (int tap = 0; tap < 16; tap++) {
            ivec2 texel = ivec2(floor(center)) + ivec2(tap % 4, tap / 4) - 1;
            vec2 weights = max(radius - abs(vec2(texel) - center), 0.0);
            vec4 pixel = texelFetch(picture, clamp(texel, ivec2(0), size - 1), 0);
            sum += weights.x * weights.y * vec4(pixel.rgb * pixel.a, pixel.a);
            weightSum += weights.x * weights.y;
        }
        color = sum / weightSum;
    }`;

function attachShader(gl, program, type, source) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, `#version 300 es\n${source}`);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
}

/** Shows a bitmap in a GL context of its own. It uses GL directly, because three cannot upload part of a texture there. */
export function createBitmapRenderer(gl) {
    const program = gl.createProgram();
    attachShader(gl, program, gl.VERTEX_SHADER, SCREEN_VERTEX_SHADER);
    attachShader(gl, program, gl.FRAGMENT_SHADER, FRAGMENT_SHADER);
    gl.bindAttribLocation(program, 0, 'position');
    gl.linkProgram(program);
    gl.useProgram(program);
    gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
    gl.bufferData(gl.ARRAY_BUFFER, SCREEN_VERTICES, gl.STATIC_DRAW);
    gl.enableVertexAttribArray(0);
    gl.vertexAttribPointer(0, 3, gl.FLOAT, false, 0, 0);
    gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.NEAREST);

    return {
        uploadBitmap({ width, height, data }) {
            gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, data);
        },

        /** Whole rows are contiguous in memory, so they upload without a copy in JavaScript. */
        uploadRows({ width, data }, { top, bottom }) {
            const rows = data.subarray(top * width * 4, bottom * width * 4);
            gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, top, width, bottom - top, gl.RGBA, gl.UNSIGNED_BYTE, rows);
        },

        presentBitmap() {
            gl.viewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
            gl.drawArrays(gl.TRIANGLES, 0, 3);
            gl.endFrameEXP();
        },
    };
}
