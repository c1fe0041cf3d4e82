import { MapTracker } from '../../../src/tracking/MapTracker.js';
import {
    BLANK_LAYERS,
    CALIBRATION,
    createCamera,
    createFrame,
    createViewKeyframe,
    measurePixelError,
} from '../../support/tracking/fixtures.js';

const createTracker = () => new MapTracker(createViewKeyframe(), CALIBRATION);

function trackViews(tracker, views, options) {
    const frames = views.map((view, index) => createFrame(view, { timestampMs: 100 * (index + 1), ...options }));
    frames.forEach((frame) => tracker.trackFrame(frame));
    return tracker.getCamera(frames.at(-1));
}

test('extends the map beyond its first view', () => {
    const views = Array.from({ length: 25 }, (_, index) => ({ x: 0.04 * (index + 1) }));
    expect(measurePixelError(trackViews(createTracker(), views), { x: 1 })).toBeLessThan(2);
});

test('adds no keyframe just after a relocalization', () => {
    const tracker = createTracker();
    const keyframeCounts = [1000, 1200, 1500].map((timestampMs) => {
        tracker.trackFrame(createFrame({ x: 0.1 }, { timestampMs }));
        return tracker.map.keyframes.length;
    });
    expect(keyframeCounts).toEqual([1, 1, 2]);
});

test('turns with the attitude while lost', () => {
    const tracker = createTracker();
    const camera = trackViews(tracker, [{ pan: 15 }], { layers: BLANK_LAYERS });
    expect(tracker.isLost).toBe(true);
    expect(measurePixelError(camera, { pan: 15 })).toBeCloseTo(0);
});

test('keeps tracking in the new world after alignWorld', () => {
    const tracker = createTracker();
    const target = createCamera({ x: 2, azimuth: 40, distance: 0.3 });
    tracker.alignWorld(target);
    const camera = trackViews(tracker, [{}]);
    expect(tracker.isContinuous).toBe(true);
    expect(camera.position.distanceTo(target.position)).toBeLessThan(0.001);
});
