const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// A directory in src/ imports from its own layer and the layers after it.
const LAYERS = [
    ['screens'],
    ['hooks', 'components'],
    ['store', 'rendering', 'recording'],
    ['imaging', 'tracking', 'styles'],
    ['utilities'],
];
const DEVICE_MODULES = [
    '@react-native-async-storage/async-storage',
    'expo-camera',
    'expo-crypto',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-keep-awake',
    'expo-linking',
    'expo-media-library',
    'expo-sensors',
    'expo-sharing',
    'react-native-share',
    'react-native-view-recorder',
].map((name) => ({ name, message: 'Only src/api/ imports device modules. Call useServices().' }));
const EXPO_THREE_ROOT = { name: 'expo-three', message: 'The root installs a fake DOM. Import build/Renderer.' };
const GLOBALS_ABSENT_FROM_HERMES = ['Buffer', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly'];
const BROWSER_GLOBALS_IN_REACT_NATIVE = [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'performance',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
    'TextDecoder',
    'TextEncoder',
    'WritableStream',
];
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter(
    (name) => !BROWSER_GLOBALS_IN_REACT_NATIVE.includes(name),
);

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);
const importZones = [
    ...LAYERS.map((layer, layerIndex) => ({
        target: getSourcePaths(layer),
        from: getSourcePaths(['api', ...LAYERS.slice(0, layerIndex).flat()]),
    })),
    { target: './src/api', from: getSourcePaths(['screens', 'hooks', 'components', 'store']) },
    { target: './src/screens', from: './src/screens' },
    { target: ['./App.js', './dev'], from: './src/api' },
    { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
    { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
    expoConfig,
    prettierConfig,
    {
        rules: {
            curly: 'error',
            'import/no-restricted-paths': ['error', { zones: importZones }],
            'no-nested-ternary': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['src/**', 'App.js', 'index.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: "Literal[value='web']", message: 'Browser code belongs in dev/.' },
            ],
            'no-restricted-globals': ['error', ...new Set([...BROWSER_ONLY_GLOBALS, ...GLOBALS_ABSENT_FROM_HERMES])],
        },
    },
    {
        files: ['src/**', 'App.js'],
        ignores: ['src/api/**'],
        rules: { 'no-restricted-imports': ['error', { paths: [...DEVICE_MODULES, EXPO_THREE_ROOT] }] },
    },
    {
        // Node loads these directly, for the benchmarks and the scorers.
        files: ['src/imaging/**', 'src/tracking/**', 'src/recording/muxClip.js'],
        rules: {
            'import/extensions': ['error', 'ignorePackages'],
            'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
        },
    },
    {
        files: ['test/**', 'bench/**', 'dev/scripts/**', 'plugins/**', '**/*.config.js'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
