import { Color, Vector3 } from 'three';
import { QUAD_CORNERS } from './createQuadBatches.js';
import { createShaderMesh } from './shaderMeshes.js';

const VERTEX_SHADER = `
    uniform mat4 projectionMatrix;
    uniform mat4 viewMatrix;
    // The center's x and z, and the radius.
    uniform vec3 circle;
    in vec3 position;
    out vec2 radialPosition;
    void main() {
        radialPosition = (position.xy - 0.5) * 3.0;
        vec2 point = circle.xy + radialPosition * circle.z;
        gl_Position = projectionMatrix * viewMatrix * vec4(point.x, 0.0, point.y, 1.0);
    }`;

// A bright line with a darker rim, so that it shows on any surface.
const FRAGMENT_SHADER = `
    uniform vec3 lineColor;
    in vec2 radialPosition;
    out vec4 color;
    void main() {
        float radius = length(radialPosition);
        float pixelsFromLine = abs(radius - 1.0) / fwidth(radius);
        float line = clamp(2.5 - pixelsFromLine, 0.0, 1.0);
        float rim = 0.3 * clamp(4.0 - pixelsFromLine, 0.0, 1.0);
        float fill = radius < 1.0 ? 0.15 : 0.0;
        color = vec4(lineColor * max(line, fill), max(line, max(rim, fill)));
    }`;

/** A circle on the surface, for the reticle and the selection. */
export function createSurfaceRing(hexColor) {
    const circle = new Vector3();
    const mesh = createShaderMesh(new Float32Array(QUAD_CORNERS.flatMap(([x, y]) => [x, y, 0])), {
        vertexShader: VERTEX_SHADER,
        fragmentShader: FRAGMENT_SHADER,
        uniforms: { circle: { value: circle }, lineColor: { value: new Color(hexColor).convertLinearToSRGB() } },
    });
    return {
        mesh,
        /** A null `center` hides the ring. */
        setCircle(center, radiusMeters) {
            mesh.visible = Boolean(center);
            if (center) {
                circle.set(center.x, center.z, radiusMeters);
            }
        },
    };
}
