import { expect } from '@playwright/test';
import { countPixels } from '../support/bitmaps.js';
import { cropBitmap } from '../../src/imaging/bitmap.js';
import {
    findColor,
    isMarkerBlue,
    isMarkerRed,
    isMonsterGreen,
    isMonsterPurple,
    locateColor,
} from './support/colors.js';
import { test } from './support/fixtures.js';

const CENTER = { x: 195, y: 450 };

test('the camera picture is upright and not mirrored', async ({ app }) => {
    await app.openSceneWithMonster();
    const [nearMarker, farRightMarker] = [await locateColor(app, isMarkerBlue), await locateColor(app, isMarkerRed)];
    expect(farRightMarker.x).toBeGreaterThan(nearMarker.x + 20);
    expect(farRightMarker.y).toBeLessThan(nearMarker.y - 20);
});

test('a placed doodle stays on its spot while the phone moves', async ({ app, page }) => {
    const measureFeet = async () => {
        const [feet, marker] = [await locateColor(app, isMonsterPurple), await locateColor(app, isMarkerBlue)];
        return { marker, x: feet.x - marker.x, y: feet.y - marker.y };
    };
    await app.openSceneWithMonster();
    const marker = await locateColor(app, isMarkerBlue);
    await app.placeItem({ x: marker.x, y: marker.y - 8 });
    const before = await measureFeet();
    await app.setOptions({ cameraPath: 'moving' });
    await page.waitForTimeout(3000);
    await app.setOptions({ cameraPath: 'still' });
    const after = await measureFeet();
    expect(Math.abs(after.marker.x - before.marker.x)).toBeGreaterThan(30);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(6);
});

test('a featureless surface offers to place anyway', async ({ app }) => {
    await app.openSceneWithMonster({ surface: 'featureless' });
    await app.tapControl('Place anyway');
    await app.placeItem(CENTER);
    expect((await locateColor(app, isMonsterPurple)).y).toBeCloseTo(CENTER.y, -1.4);
});

test('a device without a camera texture says that it cannot show AR', async ({ app }) => {
    await app.openSceneWithMonster({ ar: 'noTexture' });
    await app.expectText('This device cannot show AR scenes');
});

for (const [mode, ar] of [
    ['AR', 'available'],
    ['the 2D preview', 'noSensors'],
]) {
    test.describe(`in ${mode}`, () => {
        let body;
        test.beforeEach(async ({ app }) => {
            await app.openApp({ ar, cameraPath: 'still' });
            await app.copyMonster();
            await app.setOptions({ drawing: 'blank' });
            await app.tapControl('Place');
            await app.placeItem(CENTER);
            body = await locateColor(app, isMonsterGreen);
        });

        test('a dragged item stays under the finger', async ({ app }) => {
            await app.dragFinger(body, { x: 110, y: 540 });
            expect(await locateColor(app, isMonsterGreen)).toEqual({
                x: expect.closeTo(110, -1),
                y: expect.closeTo(540, -1),
            });
        });

        test('pinch and twist work together', async ({ app }) => {
            await app.pinchAndTwist(body, { scale: 3, radians: 1 });
            const [{ scale, rotationY }] = await app.saveScene();
            expect(scale).toBeGreaterThan(1.8);
            expect(rotationY).toBeLessThan(-35);
        });

        test('a long-press opens the menu, whose Delete is reverted by Undo', async ({ app }) => {
            await app.holdFingerUntilVisible(body, app.getControl('Delete'));
            await app.tapControl('Delete');
            await expect(app.getControl('Undo')).toBeVisible();
            await expect.poll(async () => findColor(await app.captureScreen(), isMonsterGreen).count).toBe(0);
            await app.tapControl('Undo');
            expect((await locateColor(app, isMonsterGreen)).y).toBeCloseTo(body.y, -0.5);
        });
    });
}

test('a shadow darkens the table to the right of the item', async ({ app }) => {
    const countDarkPixels = async () =>
        countPixels(
            cropBitmap(await app.captureScreen(), { x: 240, y: 400, width: 70, height: 50 }),
            (red) => red < 165,
        );
    await app.openSceneWithMonster();
    await locateColor(app, isMarkerBlue);
    const countWithoutShadow = await countDarkPixels();
    await app.placeItem(CENTER);
    await expect.poll(countDarkPixels).toBeGreaterThan(countWithoutShadow + 500);
});

test('acceptance 8: three doodles with shadows reopen in the same layout after a restart', async ({ app, page }) => {
    const points = [70, 195, 320].map((x) => ({ x, y: 380 }));
    await app.openSceneWithMonster();
    for (const point of points) {
        await app.placeItem(point);
    }
    await locateColor(app, isMonsterGreen);
    const before = await app.captureScreen();
    expect(await app.saveScene()).toMatchObject(Array(3).fill({ shadow: true }));

    await page.reload();
    await app.tapControl('Open scene');
    await app.tapControl('Scene 1');
    await locateColor(app, isMonsterGreen);
    const after = await app.captureScreen();
    const isShadowedWood = (red, green, blue) => red < 165 && red > green && green > blue + 20;
    for (const { x } of points) {
        const measureItem = (screen) => {
            const area = cropBitmap(screen, { x: x - 60, y: 270, width: 125, height: 110 });
            return { ...findColor(area, isMonsterGreen), shadowCount: countPixels(area, isShadowedWood) };
        };
        const expected = measureItem(before);
        expect(measureItem(after)).toMatchObject({
            x: expect.closeTo(expected.x, -1),
            y: expect.closeTo(expected.y, -1),
        });
        expect(measureItem(after).shadowCount).toBeGreaterThan(0.8 * expected.shadowCount);
    }
});
