import { getFrameIndex } from '../../../src/utilities/playback.js';

const listFrameIndices = (playback) =>
    Array.from({ length: 9 }, (_, tick) => getFrameIndex({ fps: 8, ...playback }, tick * 125));

test('loop restarts after the last frame', () => {
    expect(listFrameIndices({ frameCount: 3, playMode: 'loop' })).toEqual([0, 1, 2, 0, 1, 2, 0, 1, 2]);
});

test('ping-pong does not repeat its end frames', () => {
    expect(listFrameIndices({ frameCount: 4, playMode: 'pingpong' })).toEqual([0, 1, 2, 3, 2, 1, 0, 1, 2]);
});

test('ping-pong of one frame stays on it', () => {
    expect(listFrameIndices({ frameCount: 1, playMode: 'pingpong' })).toEqual(Array(9).fill(0));
});

test('a frame is shown for its whole interval', () => {
    expect(getFrameIndex({ frameCount: 3, fps: 8, playMode: 'loop' }, 124)).toBe(0);
});
