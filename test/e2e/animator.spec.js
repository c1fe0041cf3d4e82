import { expect } from '@playwright/test';
import { getRectCenter } from '../../src/utilities/geometry.js';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
    await app.openApp({ drawing: 'robot' });
    for (const label of ['Copy a doodle', 'Take photo', 'Keep', 'Animate', 'Add frame', 'Copy with the camera']) {
        await app.tapControl(label);
    }
    for (const label of ['Take photo', 'Keep and next', 'Take photo', 'Keep and next', 'Done']) {
        await app.tapControl(label);
    }
});

async function saveAnimation(app) {
    await app.tapControl('Save');
    await app.expectText('3 frames');
    return { animation: (await app.readStoredData('animations'))[0], doodles: await app.readStoredData('doodles') };
}

test('separately photographed frames line up on the arm that does not move', async ({ app }) => {
    const { animation, doodles } = await saveAnimation(app);
    const leftEdges = doodles.map((doodle, index) => animation.frameOffsets[index].x - doodle.width / 2);
    // Each sample is drawn with its own wobble of up to 5 px.
    expect(Math.max(...leftEdges) - Math.min(...leftEdges)).toBeLessThan(8);
});

test('holding and dragging a frame reorders the filmstrip', async ({ app }) => {
    const getFrameCenter = async (name) => getRectCenter(await app.getControl(name, 'radio').boundingBox());
    await app.tapControl('Frame 3', 'radio');
    // react-native-sortables ignores touches for 100 ms after its first layout, so an early drag is repeated.
    await expect(async () => {
        await app.dragFinger(await getFrameCenter('Frame 1'), await getFrameCenter('Frame 3'), { holdMs: 800 });
        await expect(app.getControl('Frame 2', 'radio')).toBeChecked({ timeout: 3000 });
    }).toPass({ timeout: 30000 });
    const { animation, doodles } = await saveAnimation(app);
    expect(animation.frameIds).toEqual([1, 2, 0].map((index) => doodles[index].id));
});
