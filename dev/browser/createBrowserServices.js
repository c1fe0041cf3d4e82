import AsyncStorage from '@react-native-async-storage/async-storage';
import * as database from 'idb-keyval';
import { createSurfaceTracker } from '../../src/tracking/createSurfaceTracker.js';
import { createFakeClipRecorder } from '../fakes/createCameraClip.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createFakeFiles } from '../fakes/createFakeFiles.js';
import { createFakePermissions } from '../fakes/createFakePermissions.js';
import { createFakeSharing } from '../fakes/createFakeSharing.js';
import { createCanvasCodec } from './createCanvasCodec.js';
import { createCanvasRecorder } from './createCanvasRecorder.js';
import { createFilePicker } from './createFilePicker.js';
import { createPhotoCamera } from './createPhotoCamera.js';
import { createSceneCamera } from './createSceneCamera.js';
import { createSimulatedPhone } from './createSimulatedPhone.js';
import { fetchBytes, TONE_URI } from './samples.js';

export async function createBrowserServices(options) {
    const files = createFakeFiles({
        options,
        contents: new Map(await database.entries()),
        createUri: (path, bytes) => URL.createObjectURL(new Blob([bytes])),
        onChange: (path, bytes) => (bytes ? database.set(path, bytes) : database.del(path)),
    });
    const phone = createSimulatedPhone(options);
    const clipRecorder = createFakeClipRecorder(files, await fetchBytes(TONE_URI));
    return {
        createSurfaceTracker,
        device: createFakeDevice(),
        files,
        imageCodec: createCanvasCodec(files),
        motion: { isAvailable: async () => options.ar !== 'noSensors', subscribeToAttitude: phone.subscribeToAttitude },
        permissions: createFakePermissions(options),
        PhotoCamera: createPhotoCamera({ options, files }),
        photoPicker: createFilePicker(files),
        recordStorage: AsyncStorage,
        SceneCamera: createSceneCamera({ options, phone, clipRecorder }),
        sharing: createFakeSharing(options),
        viewRecorder: createCanvasRecorder(files),
    };
}
