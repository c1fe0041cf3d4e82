import { Vector3 } from 'three';
import { solvePose } from '../../../../src/tracking/pose/solvePose.js';
import {
    createCamera,
    createExactMatches,
    createViewKeyframe,
    measurePixelError,
} from '../../../support/tracking/fixtures.js';

const VIEW = { x: 0.01, distance: 0.72, pan: 0.3 };

/** Solves from the default view, with the matches for which `isMoving(index)` holds displaced by 3 pixels. */
function solve(landmarks, isMoving = () => false) {
    const start = createCamera();
    const matches = createExactMatches(landmarks, createCamera(VIEW)).map((match, index) => ({
        ...match,
        x: match.x + (isMoving(index) ? 3 : 0),
    }));
    return solvePose(matches, start, { ...start, attitudeSigma: 0.01, timingError: new Vector3() });
}

test('recovers the position from exact matches', () => {
    const { camera } = solve(createViewKeyframe().landmarks);
    expect(camera.position.distanceTo(createCamera(VIEW).position)).toBeLessThan(1e-4);
});

test('rejects a quarter of the matches that move together', () => {
    const { camera, inliers } = solve(createViewKeyframe().landmarks, (index) => index % 4 === 0);
    expect(inliers).toHaveLength(33);
    expect(measurePixelError(camera, VIEW)).toBeLessThan(0.05);
});

test('a minority of proven landmarks outvotes new ones', () => {
    const { landmarks } = createViewKeyframe();
    landmarks.filter((_, index) => index % 3 === 0).forEach((landmark) => Object.assign(landmark, { weight: 0.5 }));
    expect(measurePixelError(solve(landmarks, (index) => index % 3 !== 0).camera, VIEW)).toBeLessThan(0.05);
});

test('returns the prior without matches', () => {
    expect(measurePixelError(solve([]).camera, {})).toBeCloseTo(0);
});
