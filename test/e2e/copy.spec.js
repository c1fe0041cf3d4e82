import { expect } from '@playwright/test';
import sharp from 'sharp';
import { countOpaquePixels, drawFigure } from '../support/bitmaps.js';
import { encodeBytes } from '../support/createSharpCodec.js';
import { findColor, isMonsterGreen, isMonsterPurple } from './support/colors.js';
import { test } from './support/fixtures.js';

const countOnScreen = async (app, isMatch) => findColor(await app.captureScreen(), isMatch).count;

test('acceptance 4: switching to Color after the shutter previews the drawing in its own colors', async ({ app }) => {
    await app.openApp();
    await app.tapControl('Copy a doodle');
    await app.tapControl('Take photo');
    await expect(app.getControl('Keep')).toBeEnabled();
    await app.tapControl('Color', 'radio');
    await expect.poll(() => countOnScreen(app, isMonsterPurple)).toBeGreaterThan(1000);
    expect(await countOnScreen(app, isMonsterGreen)).toBeGreaterThan(10000);
});

test('the first cut-out is drawn without any further change', async ({ app }) => {
    await app.openApp();
    await app.tapControl('Copy a doodle');
    await app.tapControl('Color', 'radio');
    await app.tapControl('Take photo');
    await expect(app.getControl('Keep')).toBeEnabled();
    await expect.poll(() => countOnScreen(app, isMonsterGreen)).toBeGreaterThan(10000);
});

test('a saved doodle is still in the Library after a reload', async ({ app, page }) => {
    await app.openApp();
    await app.copyMonster();
    await app.saveDoodle();
    await page.reload();
    await app.tapControl('Library', 'tab');
    await expect.poll(() => countOnScreen(app, isMonsterGreen)).toBeGreaterThan(2000);
});

async function importPhoto(app, page, buffer) {
    await app.tapControl('Copy a doodle');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tapControl('Choose a photo')]);
    await chooser.setFiles({ name: 'photo', mimeType: 'image/*', buffer });
    await app.tapControl('Keep');
    return app.saveDoodle();
}

const PHOTO_VARIANTS = {
    'rotated by EXIF': (image) =>
        image.flatten({ background: 'white' }).rotate(270).withMetadata({ orientation: 6 }).jpeg(),
    progressive: (image) => image.flatten({ background: 'white' }).jpeg({ progressive: true }),
    '48 megapixels': (image) => image.flatten({ background: 'white' }).resize(6928).jpeg(),
    transparent: (image) => image.png(),
};

for (const [description, convertImage] of Object.entries(PHOTO_VARIANTS)) {
    test(`a chosen photo that is ${description} gives the same doodle as a clean one`, async ({ app, page }) => {
        const figure = await encodeBytes(drawFigure({ side: 1024 }));
        await app.openApp();
        const expected = await importPhoto(app, page, await sharp(figure).flatten({ background: 'white' }).toBuffer());
        const actual = await importPhoto(app, page, await convertImage(sharp(figure)).toBuffer());
        expect([actual.width, actual.height]).toEqual([
            expect.closeTo(expected.width, -1),
            expect.closeTo(expected.height, -1),
        ]);
        expect(countOpaquePixels(actual) / countOpaquePixels(expected)).toBeCloseTo(1, 1);
    });
}
