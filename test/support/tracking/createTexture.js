// Seeded, repeating surface textures. A texture is a function from (x, z, footprintMeters) to a gray level.
import { MathUtils } from 'three';

const SIZE = 512;
const TEXEL_METERS = 0.004;
const LEVEL_COUNT = 7;
const TILE_TEXELS = 32;

/** Integer hash: returns a value in [-1, 1) that depends only on its integer arguments. */
export function hashToUnit(seed, first, second = 0) {
    let hash = Math.imul(seed + 1, 0x9e3779b1) ^ Math.imul(first, 0x27d4eb2f) ^ Math.imul(second, 0x165667b1);
    hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return (hash ^ (hash >>> 16)) / 2 ** 31;
}

function interpolateGrid(getValue, x, y) {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const top = MathUtils.lerp(getValue(column, row), getValue(column + 1, row), x - column);
    const bottom = MathUtils.lerp(getValue(column, row + 1), getValue(column + 1, row + 1), x - column);
    return MathUtils.lerp(top, bottom, y - row);
}

/** Value noise that repeats with the texture. Each octave is [amplitude, cellWidth, cellHeight]. */
function createNoise(seed, octaves) {
    const layers = octaves.map(([amplitude, cellWidth, cellHeight = cellWidth], index) => {
        const getValue = (column, row) =>
            hashToUnit(seed * 16 + index, column % (SIZE / cellWidth), row % (SIZE / cellHeight));
        return (x, y) => amplitude * interpolateGrid(getValue, x / cellWidth, y / cellHeight);
    });
    return (x, y) => layers.reduce((sum, getLayer) => sum + getLayer(x, y), 0);
}

const PATTERNS = {
    stone: (seed) =>
        createNoise(seed, [
            [14, 2],
            [18, 4],
            [18, 8],
            [18, 16],
            [14, 64],
        ]),
    wood: (seed) =>
        createNoise(seed, [
            [8, 2],
            [10, 2, 16],
            [12, 4, 32],
            [12, 16, 64],
        ]),
    tiles: (seed) => {
        const getWear = createNoise(seed, [
            [4, 4],
            [4, 16],
        ]);
        return (x, y) => getWear(x, y) + ((x ^ y) & TILE_TEXELS ? 50 : -50);
    },
};

/** `patternName` is 'stone', 'wood' or 'tiles'. Distant texels are averaged through a mipmap. */
export function createTexture(patternName, seed = 1) {
    const levels = [storeLevel(SIZE, PATTERNS[patternName](seed))];
    while (levels.length < LEVEL_COUNT) {
        const getTexel = levels.at(-1);
        levels.push(storeLevel(SIZE >> levels.length, (x, y) => interpolateGrid(getTexel, 2 * x + 0.5, 2 * y + 0.5)));
    }
    return (x, z, footprintMeters) => {
        const level = MathUtils.clamp(Math.ceil(Math.log2(footprintMeters / TEXEL_METERS)), 0, LEVEL_COUNT - 1);
        const texelMeters = TEXEL_METERS * (1 << level);
        return 128 + interpolateGrid(levels[level], x / texelMeters - 0.5, z / texelMeters - 0.5);
    };
}

function storeLevel(size, computeTexel) {
    const texels = new Float32Array(size * size).map((_, index) =>
        computeTexel(index % size, Math.floor(index / size)),
    );
    return (column, row) => texels[(row & (size - 1)) * size + (column & (size - 1))];
}
