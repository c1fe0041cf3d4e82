import * as fc from 'fast-check';
import { MathUtils, Quaternion } from 'three';
import { createSurfaceTracker } from '../../../src/tracking/createSurfaceTracker.js';
import { createPath, getWanderingPose } from '../../support/tracking/cameraPaths.js';
import { createTexture } from '../../support/tracking/createTexture.js';
import { BLANK_LAYERS, STONE_LAYERS } from '../../support/tracking/fixtures.js';
import { FRAME_FORMAT } from '../../support/tracking/renderFrame.js';
import { measureMaxSliding, runTracker } from '../../support/tracking/runTracker.js';
import { simulateSequence } from '../../support/tracking/simulateSequence.js';

const MAX_SLIDING_PERCENT = 0.4;
const BLACK_LUMINANCE = new Uint8Array(FRAME_FORMAT.width * FRAME_FORMAT.height);
const getOrbitPose = createPath([{ timeMs: 3000, azimuth: 60, distance: 0.55, x: 0.05 }]);

const simulate = (options) => [
    ...simulateSequence({ getPose: createPath(), getLayers: () => STONE_LAYERS, endMs: 1000, ...options }),
];
const track = (frames) => runTracker(createSurfaceTracker(FRAME_FORMAT), frames);
const isTracking = ({ status }) => status === 'tracking';
const listStatuses = (results) =>
    results.map(({ status }) => status).filter((status, index, all) => status !== all[index - 1]);
const measureTurnDegrees = (first, second) =>
    MathUtils.radToDeg(new Quaternion(...first.quaternion).angleTo(new Quaternion(...second.quaternion)));

/** Checks a point placed in the first tracked frame, in the results from `startMs` on. */
function expectNoSliding(results, startMs = 0) {
    const placement = results.find(isTracking);
    const checked = results.filter(({ timeMs }) => timeMs >= Math.max(startMs, placement.timeMs));
    expect(measureMaxSliding(placement, checked)).toBeLessThan(MAX_SLIDING_PERCENT);
}

describe('finding the surface', () => {
    test.each([false, true])('takes at most 500 ms (low frame rate: %s)', (isFrameRateLow) => {
        expect(track(simulate({ isFrameRateLow })).find(isTracking).timeMs).toBeLessThanOrEqual(500);
    });

    test('the position is [0, 0.5, 0] up to and in the first tracked frame', () => {
        const results = track(simulate({ getPose: getWanderingPose }));
        for (const { position } of results.slice(0, results.findIndex(isTracking) + 1)) {
            expect(position).toEqual([0, 0.5, 0].map((value) => expect.closeTo(value, 9)));
        }
    });

    test('the orientation does not jump when tracking begins', () => {
        const results = track(simulate());
        const index = results.findIndex(isTracking);
        expect(measureTurnDegrees(results[index - 1], results[index])).toBeLessThan(0.4);
    });

    test('a blank surface is never tracked', () => {
        expect(listStatuses(track(simulate({ getLayers: () => BLANK_LAYERS, noiseSigma: 4 })))).toEqual(['searching']);
    });

    test('the pose follows attitude over black frames', () => {
        const frames = simulate({ getPose: createPath([{ timeMs: 800, pan: 30 }]) });
        const results = track(frames.map((frame) => ({ ...frame, luminance: BLACK_LUMINANCE })));
        expect(measureTurnDegrees(results[0], results.at(-1))).toBeCloseTo(
            measureTurnDegrees(frames[0].truePose, frames.at(-1).truePose),
            0,
        );
    });

    test('the pose is valid before any attitude sample', () => {
        expect(track(simulate().map((frame) => ({ ...frame, attitudeSamples: [] }))).at(-1)).toMatchObject({
            status: 'searching',
            position: [0, 0.5, 0],
            quaternion: [0, 0, 0, 1],
            verticalFovDegrees: expect.closeTo(65),
            mapId: 0,
        });
    });
});

describe('a placed point stays on its spot', () => {
    const objectTexture = createTexture('stone', 3);
    const createSurface = (patternName) => {
        const layers = [{ texture: createTexture(patternName) }];
        return () => layers;
    };
    const addObject = (containsPoint) => [{ texture: objectTexture, y: 0.12, containsPoint }, ...STONE_LAYERS];

    test.each([
        ['on stone', {}],
        ['on wood grain', { getLayers: createSurface('wood') }],
        ['on repeating tiles', { getLayers: createSurface('tiles') }],
        ['at an uneven 10 to 15 frames per second', { isFrameRateLow: true }],
        ['with frames stamped 120 ms late', { frameDelayMs: 120 }],
        ['with attitude at 5 Hz', { attitudeIntervalMs: 200 }],
        ['with a wider lens than the nominal one', { verticalFovDegrees: 71 }],
        ['beside a box', { getLayers: () => addObject((x, z) => Math.abs(x + 0.1) < 0.1 && Math.abs(z) < 0.1) }],
        [
            'under a passing arm',
            { getLayers: (timeMs) => addObject((x) => Math.abs(x - 0.6 + 0.0004 * timeMs) < 0.06) },
        ],
    ])('%s', (_, options) => {
        expectNoSliding(track(simulate({ getPose: getOrbitPose, endMs: 3000, ...options })));
    });
});

test.each([56, 72])('the field of view converges to the true %i degrees', (verticalFovDegrees) => {
    const results = track(simulate({ getPose: getOrbitPose, endMs: 3000, verticalFovDegrees }));
    expect(Math.abs(results.at(-1).verticalFovDegrees - verticalFovDegrees)).toBeLessThan(1);
});

test('a point is on its spot after a walk that overfills the map', () => {
    const getPose = createPath([
        { timeMs: 500 },
        { timeMs: 7000, x: 1.8, z: 1.5 },
        { timeMs: 13500, x: 0, z: 0, azimuth: 70 },
    ]);
    expectNoSliding(track(simulate({ getPose, endMs: 14000, isFrameRateLow: true })), 13500);
});

test('a repeated picture keeps its pose', () => {
    const frames = simulate({ getPose: getWanderingPose });
    frames.at(-1).luminance = frames.at(-2).luminance;
    const [{ position, quaternion }, repeated] = track(frames).slice(-2);
    expect(repeated).toMatchObject({ status: 'tracking', position, quaternion });
});

test('tracking recovers in place after looking away', () => {
    const getPose = createPath([
        { timeMs: 700 },
        { timeMs: 1400, tilt: 90 },
        { timeMs: 2000, x: 0.1, distance: 0.8 },
        { timeMs: 2700, tilt: 0 },
    ]);
    const results = track(simulate({ getPose, endMs: 3200 }));
    expect(listStatuses(results)).toEqual(['searching', 'tracking', 'limited', 'tracking']);
    expectNoSliding(results, 2700);
});

describe('after a pause that changes the yaw origin', () => {
    const RESUME_MS = 600000;
    const trackAcrossPause = (durationMs, options) =>
        track([
            ...simulate(),
            ...simulate({ startMs: RESUME_MS, endMs: RESUME_MS + durationMs, yawOriginDegrees: -20, ...options }),
        ]);

    test('the same surface is found again from another side', () => {
        const results = trackAcrossPause(1500, { getPose: createPath([{ timeMs: 0, azimuth: 20, distance: 0.8 }]) });
        expectNoSliding(results, RESUME_MS + 1000);
    });

    test('another surface starts a new map 0.5 m below the camera', () => {
        const layers = [{ texture: createTexture('wood') }];
        const results = trackAcrossPause(4500, { getLayers: () => layers, isFrameRateLow: true });
        expect(listStatuses(results)).toEqual(['searching', 'tracking', 'limited', 'tracking']);
        expect(results.find(({ mapId }) => mapId === 1).position[1]).toBeCloseTo(0.5, 9);
    });
});

test('after a pause that keeps the yaw origin, tracking resumes at once from the opposite side', () => {
    const getPose = createPath([{ timeMs: 0, azimuth: 170, elevation: 80 }]);
    const before = simulate({ getPose: createPath([{ timeMs: 0, elevation: 80 }]) });
    const results = track([...before, ...simulate({ getPose, startMs: 3000, endMs: 3300 })]);
    expect(listStatuses(results)).toEqual(['searching', 'tracking']);
    expectNoSliding(results);
});

test('every result is finite for any order of pictures, attitudes and intervals', () => {
    const frames = simulate({ getPose: getWanderingPose, isFrameRateLow: true });
    const step = fc.record({
        intervalMs: fc.constantFrom(0, 1, 33, 100, 300, 5000),
        luminance: fc.nat(frames.length).map((index) => frames[index]?.luminance ?? BLACK_LUMINANCE),
        quaternion: fc.constantFrom(
            [0, 0, 0, 0],
            [0, 0, 0, 1],
            [NaN, 0, 0, 1],
            ...frames.map(({ truePose }) => truePose.quaternion),
        ),
    });
    const property = fc.property(fc.array(step, { minLength: 25, maxLength: 25 }), (steps) => {
        const tracker = createSurfaceTracker(FRAME_FORMAT);
        runTracker(tracker, frames);
        let { timestampMs } = frames.at(-1);
        for (const { intervalMs, luminance, quaternion } of steps) {
            timestampMs += intervalMs;
            tracker.addAttitudeSample({ timestampMs, quaternion });
            const result = tracker.processFrame({ timestampMs, luminance });
            expect([...result.position, ...result.quaternion, result.verticalFovDegrees].every(Number.isFinite)).toBe(
                true,
            );
        }
    });
    fc.assert(property, { seed: 1, numRuns: 10, endOnFailure: true });
});
