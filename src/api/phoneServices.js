import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSurfaceTracker } from '../tracking/createSurfaceTracker.js';
import device from './device.js';
import files from './files.js';
import imageCodec from './imageCodec.js';
import motion from './motion.js';
import permissions from './permissions.js';
import PhotoCamera from './PhotoCamera.js';
import photoPicker from './photoPicker.js';
import SceneCamera from './SceneCamera.js';
import sharing from './sharing.js';
import viewRecorder from './viewRecorder.js';

export default {
    createSurfaceTracker,
    device,
    files,
    imageCodec,
    motion,
    permissions,
    PhotoCamera,
    photoPicker,
    recordStorage: AsyncStorage,
    SceneCamera,
    sharing,
    viewRecorder,
};
