import { DeviceMotion } from 'expo-sensors';
import { createSimulatedPhone } from '../../dev/browser/createSimulatedPhone.js';
import { DEFAULT_OPTIONS } from '../../dev/options.js';
import phoneMotion from '../../src/api/motion.js';

// Follows DeviceMotionModule.kt: timestamps are seconds since boot, and the first event can lack `rotation`.
jest.mock('expo-sensors', () => ({
    DeviceMotion: {
        setUpdateInterval: jest.fn(),
        addListener(listener) {
            listener({ interval: 16 });
            const timer = setInterval(
                () =>
                    listener({
                        rotation: { alpha: 1, beta: 0.9, gamma: 0.1, timestamp: 86400 + performance.now() / 1000 },
                    }),
                16,
            );
            return { remove: () => clearInterval(timer) };
        },
    },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
    ['adapter', () => phoneMotion],
    ['fake', () => createSimulatedPhone(DEFAULT_OPTIONS)],
])('the motion %s', (_, createMotion) => {
    test('delivers unit quaternions on the performance.now() clock', () => {
        const listener = jest.fn();
        createMotion().subscribeToAttitude(listener);
        jest.advanceTimersByTime(480);
        const [{ timestampMs, quaternion }] = listener.mock.lastCall;
        expect([timestampMs, Math.hypot(...quaternion)]).toEqual([
            expect.closeTo(performance.now(), -1.6),
            expect.closeTo(1),
        ]);
    });

    test('stops after unsubscribing', () => {
        const listener = jest.fn();
        createMotion().subscribeToAttitude(listener)();
        jest.advanceTimersByTime(100);
        expect(listener).not.toHaveBeenCalled();
    });
});

test('the update interval is shorter than a 60 Hz display frame', () => {
    phoneMotion.subscribeToAttitude(() => {})();
    expect(DeviceMotion.setUpdateInterval.mock.lastCall[0]).toBeLessThan(16);
});
