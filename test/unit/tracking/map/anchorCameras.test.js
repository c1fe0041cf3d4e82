import { Vector3 } from 'three';
import { transformCamera } from '../../../../src/tracking/geometry/similarity.js';
import { anchorCameras } from '../../../../src/tracking/map/anchorCameras.js';
import { createCamera, LENS, measurePixelError } from '../../../support/tracking/fixtures.js';

test('undoes a similarity of all cameras', () => {
    const cameras = [createCamera(), createCamera({ x: 1, azimuth: 40 })];
    const similarity = { scale: 1.2, yawRadians: 0.3, translation: new Vector3(1, 0, 2) };
    const anchored = anchorCameras(
        cameras.map((camera) => transformCamera(camera, similarity)),
        cameras[0],
    );
    expect(anchored[1].position.distanceTo(cameras[1].position)).toBeCloseTo(0, 6);
});

test('keeps the middle of the picture in place when the lens and the tilt change', () => {
    const adjusted = createCamera({ tilt: 1 }, { ...LENS, focalLength: 1.08 * LENS.focalLength });
    expect(measurePixelError(anchorCameras([adjusted], createCamera())[0], {})).toBeLessThan(0.5);
});

test('returns null if the first camera no longer sees the plane', () => {
    expect(anchorCameras([createCamera({ tilt: 90 })], createCamera())).toBeNull();
});
