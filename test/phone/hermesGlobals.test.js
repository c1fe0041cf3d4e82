import { dependencies } from '../../package.json';

const GLOBALS_ABSENT_FROM_HERMES = [
    'Buffer',
    'FinalizationRegistry',
    'SharedArrayBuffer',
    'WebAssembly',
    'Worker',
    'document',
];
// These run at build time, or consist of native code that no JavaScript imports.
const UNIMPORTED_PACKAGES = ['expo-build-properties'];
const ENTRY_POINTS = {
    '@expo/vector-icons': '@expo/vector-icons/MaterialCommunityIcons',
    'expo-three': 'expo-three/build/Renderer',
};

// The JavaScript of each package runs. Only the native objects that it extends or looks up on import are replaced.
jest.mock('expo-video/build/NativeVideoModule', () => ({ VideoPlayer: class {}, VideoThumbnail: class {} }));
jest.mock('../../node_modules/expo-media-library/src/ExpoMediaLibraryNext', () => ({
    Query: class {},
    Asset: class {},
    Album: class {},
}));
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
    const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
    const modules = { RNShare: { getConstants: () => ({}) }, RNCAsyncStorage: {} };
    return {
        get: (name) => modules[name] ?? registry.get(name),
        getEnforcing: (name) => modules[name] ?? registry.getEnforcing(name),
    };
});

function runWithHermesGlobals(operation) {
    const descriptors = Object.getOwnPropertyDescriptors(globalThis);
    const presentNames = GLOBALS_ABSENT_FROM_HERMES.filter((name) => name in descriptors);
    presentNames.forEach((name) => delete globalThis[name]);
    try {
        return operation();
    } finally {
        presentNames.forEach((name) => Object.defineProperty(globalThis, name, descriptors[name]));
    }
}

test.each(Object.keys(dependencies).filter((name) => !UNIMPORTED_PACKAGES.includes(name)))(
    '%s imports without the globals that Hermes lacks',
    (name) => {
        expect(() => runWithHermesGlobals(() => jest.requireActual(ENTRY_POINTS[name] ?? name))).not.toThrow();
    },
);
