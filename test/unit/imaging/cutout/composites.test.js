import { join } from 'node:path';
import sharp from 'sharp';
import { extractCutout } from '../../../../src/imaging/extractCutout.js';
import { measureF } from './scenes.js';

async function readFixture(fileName, longSide) {
    const image = sharp(join(__dirname, '../../../fixtures/composites', fileName)).resize(longSide, longSide, {
        fit: 'inside',
    });
    const { data, info } = await image.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
}

describe.each([
    ['clean-line-1', 'line', false],
    ['faint-pencil-line-2', 'line', false],
    ['squared-paper-line-1', 'line', false],
    ['screen-moire-line-1', 'line', true],
    ['outline-gaps-fill-1', 'fill', false],
    ['table-edge-fill-2', 'fill', false],
    ['hard-shadow-color-1', 'color', false],
    ['ruled-paper-color-2', 'color', false],
    ['dark-screen-color-3', 'color', true],
])('%s', (name, filter, isScreenMode) => {
    test.each([
        [1024, 0.95],
        [256, 0.88],
    ])('at %i px matches its mask with an F-measure above %f', async (longSide, minF) => {
        const mask = await readFixture(`${name}.mask.png`, longSide);
        const { bitmap } = extractCutout(await readFixture(`${name}.jpg`, longSide), { filter, isScreenMode });
        expect(measureF(bitmap, (x, y) => mask.data[(y * mask.width + x) * 4] / 255)).toBeGreaterThan(minF);
    });
});
