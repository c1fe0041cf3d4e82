import { DeviceMotion } from 'expo-sensors';
import { createAttitudeConverter } from '../tracking/deviceMotion/createAttitudeConverter.js';

// Android sends a sample on a display frame only when more than this has passed, so 16 would halve the rate.
const UPDATE_INTERVAL_MS = 14;

const motion = {
    isAvailable: () => DeviceMotion.isAvailableAsync(),

    /** Calls `listener` with the tracker's attitude samples, on the performance.now() clock. Returns the unsubscriber. */
    subscribeToAttitude(listener) {
        const convertRotation = createAttitudeConverter();
        DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
        const subscription = DeviceMotion.addListener(({ rotation }) => {
            // Android omits `rotation` until that sensor has reported once.
            const sample = rotation && convertRotation(rotation, performance.now());
            if (sample) {
                listener(sample);
            }
        });
        return () => subscription.remove();
    },
};

export default motion;
