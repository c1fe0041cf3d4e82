import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'recording';

const device = {
    createId: () => randomUUID(),

    playHapticTap: () => impactAsync(ImpactFeedbackStyle.Medium),

    setKeepAwake: (isEnabled) =>
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};

export default device;
