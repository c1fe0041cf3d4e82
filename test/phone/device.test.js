import { createFakeDevice } from '../../dev/fakes/createFakeDevice.js';
import phoneDevice from '../../src/api/device.js';

const mockActiveTags = new Set();

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
    deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test.each([
    ['adapter', phoneDevice],
    ['fake', createFakeDevice()],
])('the device %s creates lowercase UUIDs', (_, device) => {
    expect(device.createId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

test('keep-awake releases the tag that it took', async () => {
    await phoneDevice.setKeepAwake(true);
    expect(mockActiveTags.size).toBe(1);
    await phoneDevice.setKeepAwake(false);
    expect(mockActiveTags.size).toBe(0);
});
