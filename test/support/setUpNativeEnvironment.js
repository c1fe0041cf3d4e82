// Jest has no layout engine, GPU or video decoder. These mocks stand in for the views that need them.
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-gl', () => require('./nativeModules/expoGl.js'));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({ play() {} }), VideoView: 'VideoView' }));
jest.mock(
    '../../src/components/MeasuredView.js',
    () =>
        ({ children }) =>
            children({ width: 360, height: 640 }),
);

// jest-expo has no mock of this Android-only module, which expo-sensors looks up on import.
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));

// Reanimated warns about every animated ref, since no view has a native handle here.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// React Native defines `self` at start-up, and three relies on it. The Jest preset leaves it out.
globalThis.self = globalThis;
