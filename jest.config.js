// These packages publish ES modules or JSX only, so Babel has to transform them.
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'standard-navigation',
    'expo',
    '@expo',
    '@reduxjs',
    'immer',
    'mediabunny',
    'react-redux',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

function createNativeProject(displayName, platform, directory) {
    return {
        displayName,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpNativeEnvironment.js'],
        testMatch: [`<rootDir>/test/${directory}/**/*.test.js`],
        transformIgnorePatterns,
    };
}

module.exports = {
    testTimeout: 60000,
    projects: [
        {
            displayName: 'unit',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/unit/**/*.test.js'],
            // A global lookup through Jest's sandbox is too slow for pixel loops.
            sandboxInjectedGlobals: ['Math'],
            transformIgnorePatterns,
        },
        createNativeProject('screens', 'ios', 'screens'),
        createNativeProject('ios', 'ios', 'phone'),
        createNativeProject('android', 'android', 'phone'),
    ],
};
