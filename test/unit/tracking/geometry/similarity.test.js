import { Vector3 } from 'three';
import { fitSimilarity, transformCamera } from '../../../../src/tracking/geometry/similarity.js';
import { CENTER_PIXEL, createCamera } from '../../../support/tracking/fixtures.js';

test('fitSimilarity recovers the similarity that transformCamera applied', () => {
    const similarity = { scale: 1.7, yawRadians: 0.8, translation: new Vector3(0.3, 0, -2) };
    const camera = createCamera();
    const listPoints = (source) =>
        [CENTER_PIXEL, { x: 0, y: 0 }, { x: 9, y: 300 }].map((pixel) => source.intersectPlane(pixel));
    const fitted = fitSimilarity(listPoints(camera), listPoints(transformCamera(camera, similarity)));
    expect(fitted).toMatchObject({ scale: expect.closeTo(1.7), yawRadians: expect.closeTo(0.8) });
    expect(fitted.translation.distanceTo(similarity.translation)).toBeCloseTo(0);
});
