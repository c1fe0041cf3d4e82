const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/** app.json blocks INTERNET, since the app uses no network. Debug builds need it back to load code from Metro. */
module.exports = function withDebugNetworkAccess(config) {
    return withDangerousMod(config, [
        'android',
        async (modConfig) => {
            for (const buildType of DEBUG_BUILD_TYPES) {
                const manifestPath = path.join(
                    modConfig.modRequest.platformProjectRoot,
                    'app/src',
                    buildType,
                    'AndroidManifest.xml',
                );
                const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
                const otherPermissions = manifest['uses-permission'].filter(
                    ({ $ }) => $['android:name'] !== 'android.permission.INTERNET',
                );
                manifest['uses-permission'] = [
                    ...otherPermissions,
                    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' } },
                ];
                await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
            }
            return modConfig;
        },
    ]);
};
