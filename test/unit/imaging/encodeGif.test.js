import sum from 'lodash/sum.js';
import sharp from 'sharp';
import { encodeGif } from '../../../src/imaging/encodeGif.js';
import { countOpaquePixels, createSolidBitmap, getPixel } from '../../support/bitmaps.js';

const COLORS = [
    [255, 0, 0, 255],
    [0, 255, 0, 255],
    [0, 0, 255, 255],
];
const FRAMES = COLORS.map((color, index) => ({ color, width: 10, height: 10, offset: { x: index * 10, y: 0 } }));

async function createGif(playback, { onProgress = () => {}, color } = {}) {
    const decodeFrame = async (frame, { width, height }) => createSolidBitmap(width, height, color ?? frame.color);
    const bytes = await encodeGif(
        { frames: FRAMES, playback: { frameCount: 3, fps: 8, playMode: 'loop', ...playback } },
        { decodeFrame, onProgress },
    );
    return sharp(Buffer.from(bytes), { animated: true });
}

test('the GIF loops forever', async () => {
    expect(await (await createGif()).metadata()).toMatchObject({ format: 'gif', loop: 0, pages: 3 });
});

test('a frame shows its own pixels at its offset, and none of the frame before', async () => {
    const pages = { width: 30, data: await (await createGif()).ensureAlpha().raw().toBuffer() };
    expect([getPixel(pages, 5, 15)[3], getPixel(pages, 15, 15)]).toEqual([0, COLORS[1]]);
});

test.each([
    [0, 0],
    [128, 150],
    [255, 300],
])('frames of alpha %i have %i opaque pixels', async (alpha, expected) => {
    const gif = await createGif({}, { color: [0, 0, 0, alpha] });
    expect(countOpaquePixels({ data: await gif.ensureAlpha().raw().toBuffer() })).toBe(expected);
});

test('ping-pong adds the return frames', async () => {
    expect((await (await createGif({ playMode: 'pingpong' })).metadata()).pages).toBe(4);
});

test('delays add up to the true duration although each is rounded', async () => {
    expect(sum((await (await createGif({ playMode: 'pingpong' })).metadata()).delay)).toBe(500);
});

test('progress rises to 1', async () => {
    const onProgress = jest.fn();
    await createGif({}, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});
