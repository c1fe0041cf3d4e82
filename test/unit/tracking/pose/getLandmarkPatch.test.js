import { getLandmarkPatch } from '../../../../src/tracking/pose/getLandmarkPatch.js';
import { createCamera, createViewKeyframe } from '../../../support/tracking/fixtures.js';

function getPatches(views) {
    const landmark = createViewKeyframe().landmarks[22];
    return views
        .map((view) => createCamera(view))
        .map((camera) => getLandmarkPatch(landmark, camera, camera.projectPoint(landmark.point), 1));
}

test('reuses the patch while the view barely changes', () => {
    const [first, second] = getPatches([{}, { azimuth: 1 }]);
    expect(first.values).toBe(second.values);
});

test('warps a new patch once the view has turned', () => {
    const [first, second] = getPatches([{}, { azimuth: 10 }]);
    expect(first.values).not.toEqual(second.values);
});
