import { expect } from '@playwright/test';
import { findColor, isMonsterGreen, isMonsterPurple, locateColor } from './support/colors.js';
import { test } from './support/fixtures.js';
import { decodePlayingFrame, recordClip } from './support/recording.js';

const CENTER = { x: 195, y: 400 };

test('acceptance 12: with no network, a drawing is copied, placed, recorded and saved to the gallery', async ({
    app,
    page,
}) => {
    await app.openSceneWithMonster({ cameraPath: 'moving' });
    await page.context().setOffline(true);
    await app.placeItem(CENTER);
    await recordClip(app, page, 2);
    const frame = await decodePlayingFrame(page);
    expect([frame.width, frame.height]).toEqual([720, 1280]);
    expect(findColor(frame, isMonsterGreen).count).toBeGreaterThan(2000);
    await app.tapControl('Save to gallery');
    await app.expectText('Saved to gallery');
});

test('acceptance 9: a 10 s landscape clip with the microphone allowed has AAC sound', async ({ app, page }) => {
    await app.openSceneWithMonster({ orientation: 'landscapeLeft' });
    await app.placeItem(CENTER);
    const { video, videoTrack, audioTrack } = await recordClip(app, page, 10);
    expect(video).toMatchObject({ orientation: 'landscape', hasAudio: true });
    expect([await videoTrack.getCodec(), await audioTrack.getCodec()]).toEqual(['avc', 'aac']);
    expect(video.durationSec).toBeGreaterThanOrEqual(10);
    expect(Math.abs((await audioTrack.computeDuration()) - video.durationSec)).toBeLessThan(0.1);
});

for (const orientation of ['landscapeLeft', 'landscapeRight']) {
    test(`a ${orientation} clip comes out upright`, async ({ app, page }) => {
        await app.openSceneWithMonster({ orientation });
        await app.placeItem(CENTER);
        await recordClip(app, page, 1);
        const frame = await decodePlayingFrame(page);
        expect([frame.width, frame.height]).toEqual([1280, 720]);
        expect(findColor(frame, isMonsterPurple).y).toBeGreaterThan(findColor(frame, isMonsterGreen).y + 30);
    });
}

test('acceptance 10: with the microphone denied, the clip is silent and a banner says so', async ({ app, page }) => {
    await app.openSceneWithMonster({ microphone: 'denied' });
    const { video, audioTrack } = await recordClip(app, page, 1);
    expect([video.hasAudio, audioTrack]).toEqual([false, null]);
    await app.expectText('This clip is silent because the microphone is not allowed.');
});

test('an item dragged during a clip is in its new position after Review', async ({ app, page }) => {
    await app.openSceneWithMonster();
    await app.placeItem(CENTER);
    const start = await locateColor(app, isMonsterGreen);
    await app.tapControl('Record');
    await expect(page.getByRole('timer')).toBeVisible();
    await app.dragFinger(start, { x: start.x + 90, y: start.y });
    await app.tapControl('Stop recording');
    await app.expectText('Save to gallery');
    await app.tapControl('Back');
    await expect(app.getControl('Record')).toBeEnabled();
    expect((await locateColor(app, isMonsterGreen)).x).toBeCloseTo(start.x + 90, -1);
});
