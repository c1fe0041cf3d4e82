import { expect } from '@playwright/test';
import { cropBitmap } from '../../src/imaging/bitmap.js';
import { getRectCenter } from '../../src/utilities/geometry.js';
import { getPixel } from '../support/bitmaps.js';
import { findColor, isMonsterGreen, isMonsterPurple, locateColor } from './support/colors.js';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.copyMonster();
});

for (const [outcome, shouldUndo, expectedAlpha] of [
    ['lacks an erased stroke', false, 0],
    ['has the stroke back after Undo', true, 255],
]) {
    test(`acceptance 6: the saved image ${outcome}`, async ({ app }) => {
        const { y, height } = await app.getControl('Doodle canvas', 'img').boundingBox();
        await app.dragFinger({ x: 150, y: y + height / 2 }, { x: 240, y: y + height / 2 });
        if (shouldUndo) {
            await app.tapControl('Undo');
        }
        const saved = await app.saveDoodle();
        expect(getPixel(saved, saved.width / 2, saved.height / 2)[3]).toBe(expectedAlpha);
    });
}

test('two fingers zoom without erasing', async ({ app }) => {
    const [body, feet] = [await locateColor(app, isMonsterGreen), await locateColor(app, isMonsterPurple)];
    await app.pinchAndTwist(feet, { scale: 2.5 });
    expect((await locateColor(app, isMonsterGreen)).y).toBeLessThan(body.y - 30);
    await expect(app.getControl('Undo')).toBeDisabled();
});

test('the eraser lands under the finger after a flip, a rotation and a zoom', async ({ app }) => {
    await app.tapControl('Turn', 'radio');
    await app.tapControl('Flip');
    await app.tapControl('Rotate 90°');
    await app.tapControl('Erase', 'radio');
    await app.pinchAndTwist({ x: 150, y: 330 }, { scale: 2.5 });
    await locateColor(app, isMonsterGreen);
    const area = { x: 100, y: 200, width: 200, height: 200 };
    const before = cropBitmap(await app.captureScreen(), area);
    await app.dragFinger(getRectCenter(area), getRectCenter(area));

    async function findChangedPixels() {
        const { data } = cropBitmap(await app.captureScreen(), area);
        return findColor(
            { ...before, data: data.map((value, offset) => Math.abs(value - before.data[offset])) },
            (red, green, blue) => red + green + blue > 60,
        );
    }
    await expect.poll(findChangedPixels).toMatchObject({ x: expect.closeTo(100, -0.5), y: expect.closeTo(100, -0.5) });
});
