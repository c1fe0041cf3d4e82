import { execFileSync } from 'node:child_process';

const output = execFileSync(process.execPath, ['dev/scripts/expo.js', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for the camera, the microphone, adding to the gallery, vibration and fast sensors', () => {
    const names = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
        'CAMERA',
        'HIGH_SAMPLING_RATE_SENSORS',
        'RECORD_AUDIO',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});

test.each(['ACTIVITY_RECOGNITION', 'READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED'])(
    "%s, which a library's own manifest adds, is removed",
    (name) => {
        expect(manifest['uses-permission']).toContainEqual({
            $: expect.objectContaining({ 'android:name': `android.permission.${name}`, 'tools:node': 'remove' }),
        });
    },
);

test('iOS asks only for the camera, the microphone and adding to the gallery', () => {
    expect(
        Object.keys(ios.infoPlist)
            .filter((key) => key.endsWith('UsageDescription'))
            .sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
});

test('there is no background mode and no service', () => {
    expect([ios.infoPlist.UIBackgroundModes, manifest.application[0].service]).toEqual([undefined, undefined]);
});

test('both platforms can see Instagram', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain('instagram-stories');
    expect(JSON.stringify(manifest.queries)).toContain('com.instagram.android');
});
