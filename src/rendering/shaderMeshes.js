import { BufferAttribute, BufferGeometry, DoubleSide, GLSL3, Mesh, NoBlending, RawShaderMaterial } from 'three';

export const SCREEN_VERTEX_SHADER = `
    in vec3 position;
    out vec2 screenUv;
    void main() {
        screenUv = position.xy * 0.5 + 0.5;
        gl_Position = vec4(position, 1.0);
    }`;

/** One triangle that covers the viewport. */
export const SCREEN_VERTICES = new Float32Array([-1, -1, 0, 3, -1, 0, -1, 3, 0]);

/** Returns a mesh whose fragment shader writes premultiplied color. `positions` holds xyz per triangle vertex. */
export function createShaderMesh(positions, { fragmentShader, ...materialOptions }) {
    const geometry = new BufferGeometry().setAttribute('position', new BufferAttribute(positions, 3));
    const material = new RawShaderMaterial({
        glslVersion: GLSL3,
        fragmentShader: `precision highp float;\n${fragmentShader}`,
        // DoubleSide leaves face culling off. On Android, expo-gl copies each camera frame with clockwise triangles
        // in this context's state, and culling would discard them.
        side: DoubleSide,
        transparent: true,
        premultipliedAlpha: true,
        depthTest: false,
        depthWrite: false,
        ...materialOptions,
    });
    const mesh = new Mesh(geometry, material);
    mesh.frustumCulled = false;
    mesh.matrixAutoUpdate = false;
    return mesh;
}

/** Returns a mesh that fills the viewport from `texture`, which the fragment shader reads as `picture`. */
export function createScreenMesh(texture, fragmentShader) {
    const uniforms = { picture: { value: texture } };
    return createShaderMesh(SCREEN_VERTICES, {
        vertexShader: SCREEN_VERTEX_SHADER,
        fragmentShader,
        uniforms,
        blending: NoBlending,
    });
}

export function disposeMesh(mesh) {
    mesh.geometry.dispose();
    mesh.material.dispose();
}
