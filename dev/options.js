import mapValues from 'lodash/mapValues.js';

/** The conditions that the fakes can simulate. The first value of each is the default. */
export const OPTION_VALUES = {
    drawing: ['monster', 'cat', 'robot', 'blank'],
    camera: ['granted', 'denied'],
    microphone: ['granted', 'denied'],
    gallery: ['granted', 'denied'],
    ar: ['available', 'noSensors', 'noTexture'],
    surface: ['wood', 'featureless'],
    cameraPath: ['moving', 'still'],
    orientation: ['portrait', 'landscapeLeft', 'landscapeRight'],
    freeSpace: ['normal', 'low'],
    share: ['success', 'cancel', 'failure'],
    instagram: ['installed', 'absent', 'failing'],
};

export const DEFAULT_OPTIONS = mapValues(OPTION_VALUES, (values) => values[0]);
