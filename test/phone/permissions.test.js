import { createFakePermissions } from '../../dev/fakes/createFakePermissions.js';
import phonePermissions from '../../src/api/permissions.js';

const mockSystem = { answers: {}, statuses: {}, requestedNames: [] };
const mockGetPermission = async (name) => ({ granted: mockSystem.statuses[name] === 'granted' });

function mockRequestPermission(name) {
    mockSystem.requestedNames.push(name);
    mockSystem.statuses[name] ??= mockSystem.answers[name];
    return mockGetPermission(name);
}

jest.mock('expo-camera', () => ({
    Camera: {
        getCameraPermissionsAsync: () => mockGetPermission('camera'),
        requestCameraPermissionsAsync: () => mockRequestPermission('camera'),
        getMicrophonePermissionsAsync: () => mockGetPermission('microphone'),
        requestMicrophonePermissionsAsync: () => mockRequestPermission('microphone'),
    },
}));
jest.mock('expo-media-library', () => ({
    getPermissionsAsync: (writeOnly) => mockGetPermission(writeOnly ? 'gallery' : 'galleryRead'),
    requestPermissionsAsync: (writeOnly) => mockRequestPermission(writeOnly ? 'gallery' : 'galleryRead'),
}));

function createPhonePermissions(answers) {
    Object.assign(mockSystem, { answers, statuses: {}, requestedNames: [] });
    return phonePermissions;
}

describe.each([
    ['adapter', createPhonePermissions],
    ['fake', createFakePermissions],
])('the permission %s', (_, createPermissions) => {
    describe.each(['camera', 'microphone', 'gallery'])('for the %s', (name) => {
        test.each([
            ['granted', true],
            ['denied', false],
        ])('reports a %s request, and reports it again later', async (answer, expected) => {
            const permissions = createPermissions({ [name]: answer });
            expect([await permissions.requestPermission(name), await permissions.hasPermission(name)]).toEqual([
                expected,
                expected,
            ]);
        });
    });
});

test('a granted permission is not requested again', async () => {
    const permissions = createPhonePermissions({ camera: 'granted' });
    await permissions.requestPermission('camera');
    await permissions.requestPermission('camera');
    expect(mockSystem.requestedNames).toEqual(['camera']);
});
