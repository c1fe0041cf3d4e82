import { expect } from '@playwright/test';
import { parseClip } from '../../support/clips.js';
import { decodeBytes } from '../../support/createSharpCodec.js';

/** Records until the timer passes `minSeconds`, and resolves on Review to the video's record and its parsed file. */
export async function recordClip(app, page, minSeconds) {
    await app.tapControl('Record');
    const getElapsedSeconds = async () => Number((await page.getByRole('timer').textContent()).slice(2, 4));
    await expect.poll(getElapsedSeconds, { intervals: [200] }).toBeGreaterThanOrEqual(minSeconds);
    await app.tapControl('Stop recording');
    await app.expectText('Save to gallery');
    const [video] = await app.readStoredData('videos');
    return { video, ...(await parseClip(await app.readFile(video.path))) };
}

/** Resolves to a frame of the clip that Review is playing, as the browser decodes and rotates it. */
export async function decodePlayingFrame(page) {
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.3);
    const dataUrl = await page.locator('video').evaluate((video) => {
        const canvas = Object.assign(document.createElement('canvas'), {
            width: video.videoWidth,
            height: video.videoHeight,
        });
        canvas.getContext('2d').drawImage(video, 0, 0);
        return canvas.toDataURL();
    });
    return decodeBytes(Buffer.from(dataUrl.split(',')[1], 'base64'));
}
