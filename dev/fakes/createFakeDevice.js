export function createFakeDevice() {
    return { createId: () => crypto.randomUUID(), playHapticTap() {}, setKeepAwake() {} };
}
