import { AttitudeHistory } from '../../../../src/tracking/attitude/AttitudeHistory.js';
import { createRotation } from '../../../../src/tracking/geometry/rotations.js';

/** Each sample is [timestampMs, yawRadians]. */
function createHistory(samples) {
    const history = new AttitudeHistory();
    samples.forEach(([timestampMs, yaw]) =>
        history.addSample({ timestampMs, quaternion: createRotation(0, yaw, 0).toArray() }),
    );
    return history;
}

const getYaw = (history, timestampMs) => 2 * Math.asin(history.getAttitude(timestampMs).y);
const TURN = [
    [0, 0],
    [100, 0.2],
];

test('interpolates between samples', () => {
    expect(getYaw(createHistory(TURN), 25)).toBeCloseTo(0.05, 6);
});

test('holds the last sample afterwards', () => {
    expect(getYaw(createHistory(TURN), 300)).toBeCloseTo(0.2, 6);
});

test.each([
    ['is not finite', [150, NaN]],
    ['repeats a timestamp', [100, 0.25]],
])('ignores a sample that %s', (_, sample) => {
    expect(getYaw(createHistory([...TURN, sample]), 150)).toBeCloseTo(0.2, 6);
});

test.each([
    ['a pause', [5000, 0.2]],
    ['a jump of the yaw origin', [116, 2]],
    ['a restart of the clock', [-5000, 0.2]],
])('starts a new epoch after %s', (_, sample) => {
    expect(createHistory([...TURN, sample]).epoch).toBe(1);
});

test.each([
    ['without samples', []],
    ['long after the last sample', TURN],
])('reports no attitude %s', (_, samples) => {
    expect(createHistory(samples).getReading(1000).hasAttitude).toBe(false);
});

test('the timing error lies along the axis of the turn', () => {
    expect(createHistory(TURN).getReading(50).timingError.normalize().y).toBeCloseTo(1);
});

test('a reading is less certain far from a sample', () => {
    const history = createHistory([
        [0, 0],
        [200, 0],
    ]);
    expect(history.getReading(100).attitudeSigma).toBeGreaterThan(5 * history.getReading(0).attitudeSigma);
});

test('keeps a bounded number of samples', () => {
    expect(createHistory(Array.from({ length: 1000 }, (_, index) => [index * 16, 0])).samples).toHaveLength(128);
});
