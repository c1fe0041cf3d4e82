import * as fc from 'fast-check';
import { Vector3 } from 'three';
import { CENTER_PIXEL, createCamera, LENS } from '../../../support/tracking/fixtures.js';

test('a camera that looks down shows +x to the right and +z below', () => {
    const pixel = createCamera({ elevation: 90, distance: 1 }).projectPoint({ x: 0.1, z: 0.2 });
    expect(pixel.x).toBeCloseTo(90 + 0.1 * LENS.focalLength);
    expect(pixel.y).toBeCloseTo(160 + 0.2 * LENS.focalLength);
});

test('projectPoint inverts intersectPlane', () => {
    fc.assert(
        fc.property(fc.nat(360), fc.nat(180), fc.nat(320), (azimuth, x, y) => {
            const camera = createCamera({ azimuth });
            const pixel = camera.projectPoint(camera.intersectPlane({ x, y }));
            expect(Math.hypot(pixel.x - x, pixel.y - y)).toBeLessThan(1e-9);
        }),
        { seed: 1 },
    );
});

test('the homography agrees with projectPoint', () => {
    const camera = createCamera({ azimuth: 30 });
    const { x, y, z } = new Vector3(0.1, -0.2, 1).applyMatrix3(camera.getHomography());
    expect(camera.projectPoint({ x: 0.1, z: -0.2 })).toMatchObject({
        x: expect.closeTo(x / z),
        y: expect.closeTo(y / z),
    });
});

test('a point behind the camera has no pixel', () => {
    expect(createCamera().projectPoint({ x: 0, z: 5 })).toBeNull();
});

test('a ray above the horizon has no plane point', () => {
    expect(createCamera({ tilt: 60 }).intersectPlane(CENTER_PIXEL)).toBeNull();
});

test('the target of a level camera lies 30 degrees below the horizon', () => {
    const camera = createCamera({ tilt: 50 });
    expect(camera.computeDistance(camera.computeTarget())).toBeCloseTo(2 * camera.position.y);
});
