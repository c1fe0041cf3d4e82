/** OpenGL ES 3 guarantees 16 texture units, and each quad in a batch uses one. */
export const QUADS_PER_BATCH = 15;

/**
 * A quad's uniforms, as createQuadBatches.js writes them:
 * (origin, isOnSurface), (right, isShadow), (up, peakAlpha), the frame's rect in texels, (sheet size, padding, order).
 */
export const VECTORS_PER_QUAD = 5;

export const QUAD_VERTEX_SHADER = `
    // Two steps of a 16-bit depth buffer. Each quad is drawn this much nearer than the one before it,
    // so that coplanar items never flicker.
    const float DEPTH_BIAS = 4.0 / 65536.0;

    uniform mat4 projectionMatrix;
    uniform mat4 viewMatrix;
    uniform vec4 quads[${QUADS_PER_BATCH * VECTORS_PER_QUAD}];
    // xy is the corner, 0 or 1. z is the quad's index in the batch.
    in vec3 position;
    out vec2 texel;
    out float heightFraction;
    flat out int quadIndex;
    flat out vec2 sheetSize;
    flat out float padding;
    flat out float peakAlpha;
    flat out float isShadow;

    void main() {
        quadIndex = int(position.z);
        int first = quadIndex * ${VECTORS_PER_QUAD};
        vec4 origin = quads[first];
        vec4 right = quads[first + 1];
        vec4 up = quads[first + 2];
        vec4 frame = quads[first + 3];
        vec4 sheet = quads[first + 4];
        sheetSize = sheet.xy;
        padding = sheet.z;
        isShadow = right.w;
        peakAlpha = up.w;

        // The quad extends into the frame's transparent padding, which leaves room for soft edges.
        vec2 corner = position.xy + (2.0 * position.xy - 1.0) * padding / frame.zw;
        heightFraction = corner.y;
        texel = frame.xy + vec2(corner.x, 1.0 - corner.y) * frame.zw;
        vec3 point = origin.xyz + right.xyz * (corner.x - 0.5) + up.xyz * corner.y;
        gl_Position = projectionMatrix * viewMatrix * vec4(point, 1.0);
        // Quads on the surface share the far plane, where only their draw order decides what shows.
        gl_Position.z = origin.w > 0.5 ? gl_Position.w : gl_Position.z - sheet.w * DEPTH_BIAS * gl_Position.w;
    }`;

// GLSL ES indexes a sampler array by constants only.
const SAMPLER_CASES = Array.from(
    { length: QUADS_PER_BATCH },
    (_, index) => `if (quadIndex == ${index}) return textureGrad(sheets[${index}], uv, dx, dy);`,
).join('\n');

export const QUAD_FRAGMENT_SHADER = `
    const float SHADOW_OPACITY = 0.42;
    const float THIN_LINE_TEXELS = 2.0;
    const float MAX_ALPHA_GAIN = 6.0;

    uniform sampler2D sheets[${QUADS_PER_BATCH}];
    in vec2 texel;
    in float heightFraction;
    flat in int quadIndex;
    flat in vec2 sheetSize;
    flat in float padding;
    flat in float peakAlpha;
    flat in float isShadow;
    out vec4 color;

    vec4 sampleSheet(vec2 center, vec2 footprintX, vec2 footprintY) {
        vec2 uv = center / sheetSize;
        vec2 dx = footprintX / sheetSize;
        vec2 dy = footprintY / sheetSize;
        ${SAMPLER_CASES}
        return vec4(0.0);
    }

    // The silhouette is sharp and dark at the feet, and blurs and fades with height.
    vec4 shadeShadow(float texelsPerPixel) {
        float blur = max(texelsPerPixel, padding * mix(0.1, 0.5, heightFraction));
        float alpha = 0.0;
        for (int tap = 0; tap < 4; tap++) {
            vec2 offset = (vec2(tap % 2, tap / 2) - 0.5) * blur;
            alpha += 0.25 * sampleSheet(texel + offset, vec2(blur, 0.0), vec2(0.0, blur)).a;
        }
        return vec4(0.0, 0.0, 0.0, min(2.0 * alpha, peakAlpha) * SHADOW_OPACITY * (1.0 - 0.4 * heightFraction));
    }

    // Minification averages a thin line with the transparency around it. The gain restores its alpha,
    // up to the drawing's own opacity.
    vec4 shadePicture(vec2 footprintX, vec2 footprintY, float texelsPerPixel) {
        vec4 picture = sampleSheet(texel, footprintX, footprintY);
        float gain = clamp(texelsPerPixel / THIN_LINE_TEXELS, 1.0, MAX_ALPHA_GAIN);
        return picture * min(gain, peakAlpha / max(picture.a, 0.001));
    }

    void main() {
        vec2 footprintX = dFdx(texel);
        vec2 footprintY = dFdy(texel);
        float texelsPerPixel = max(length(footprintX), length(footprintY));
        if (isShadow > 0.5) {
            color = shadeShadow(texelsPerPixel);
        } else {
            color = shadePicture(footprintX, footprintY, texelsPerPixel);
        }
        if (color.a < 0.004) {
            discard;
        }
    }`;
