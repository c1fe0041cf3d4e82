// Runs the Expo CLI with the given arguments, so that it needs no network and no display.
const { spawnSync } = require('node:child_process');

const hasDisplay = process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
    ...(hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
    ...process.env,
};

process.exitCode = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...process.argv.slice(2)], {
    env,
    stdio: 'inherit',
}).status;
