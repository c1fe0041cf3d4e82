import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import * as MediaLibrary from 'expo-media-library';

const IS_WRITE_ONLY = true;

const CALLS_BY_NAME = {
    camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
    microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
    gallery: {
        get: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, []),
        request: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, []),
    },
};

/** `name` is 'camera', 'microphone' or 'gallery'. */
const permissions = {
    hasPermission: async (name) => (await CALLS_BY_NAME[name].get()).granted,

    // A request can pause the Android activity even when it shows no dialog, so a granted permission makes none.
    requestPermission: async (name) =>
        (await permissions.hasPermission(name)) || (await CALLS_BY_NAME[name].request()).granted,

    openSettings: () => openSettings(),
};

export default permissions;
