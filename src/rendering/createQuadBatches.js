import { QUAD_FRAGMENT_SHADER, QUAD_VERTEX_SHADER, QUADS_PER_BATCH, VECTORS_PER_QUAD } from './quadShaders.js';
import { createShaderMesh } from './shaderMeshes.js';

const FLOATS_PER_QUAD = VECTORS_PER_QUAD * 4;

export const QUAD_CORNERS = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 0],
    [1, 1],
    [0, 1],
];

function createBatch() {
    const vertices = Array.from({ length: QUADS_PER_BATCH }, (_, index) => QUAD_CORNERS.map(([x, y]) => [x, y, index]));
    const values = new Float32Array(QUADS_PER_BATCH * FLOATS_PER_QUAD);
    const textures = Array(QUADS_PER_BATCH).fill(null);
    const mesh = createShaderMesh(new Float32Array(vertices.flat(2)), {
        vertexShader: QUAD_VERTEX_SHADER,
        fragmentShader: QUAD_FRAGMENT_SHADER,
        uniforms: { quads: { value: values }, sheets: { value: textures } },
        depthTest: true,
        depthWrite: true,
    });
    return { mesh, values, textures };
}

function writeVector(values, offset, x, y, z, w) {
    values[offset] = x;
    values[offset + 1] = y;
    values[offset + 2] = z;
    values[offset + 3] = w;
}

/**
 * Draws textured quads in the order they are added, QUADS_PER_BATCH to a draw call. Without a JIT, three's
 * bookkeeping per mesh costs far more than the quads themselves.
 */
export function createQuadBatches(maxQuadCount) {
    const batches = Array.from({ length: Math.ceil(maxQuadCount / QUADS_PER_BATCH) }, createBatch);
    let quadCount = 0;

    return {
        meshes: batches.map((batch) => batch.mesh),

        /** `style` is { isOnSurface, isShadow }, each 0 or 1. */
        addQuad({ origin, right, up, frameIndex }, sprite, style) {
            const { values, textures } = batches[Math.floor(quadCount / QUADS_PER_BATCH)];
            const index = quadCount % QUADS_PER_BATCH;
            const offset = index * FLOATS_PER_QUAD;
            const cell = sprite.cells[frameIndex];
            textures[index] = sprite.texture;
            writeVector(values, offset, origin.x, origin.y, origin.z, style.isOnSurface);
            writeVector(values, offset + 4, right.x, right.y, right.z, style.isShadow);
            writeVector(values, offset + 8, up.x, up.y, up.z, sprite.peakAlpha);
            writeVector(values, offset + 12, cell.x, cell.y, cell.width, cell.height);
            writeVector(
                values,
                offset + 16,
                sprite.sheetSize.width,
                sprite.sheetSize.height,
                sprite.padding,
                quadCount,
            );
            quadCount++;
        },

        /** Shows the quads added since the last call. */
        commitQuads() {
            batches.forEach(({ mesh, textures }, batchIndex) => {
                const count = Math.max(0, Math.min(QUADS_PER_BATCH, quadCount - batchIndex * QUADS_PER_BATCH));
                mesh.visible = count > 0;
                mesh.geometry.setDrawRange(0, count * QUAD_CORNERS.length);
                // three would upload a disposed texture again if an unused unit still referred to it.
                textures.fill(null, count);
            });
            quadCount = 0;
        },
    };
}
