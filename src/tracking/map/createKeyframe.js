import { estimateNoise } from '../image/estimateNoise.js';
import { findFeature } from '../image/findFeature.js';
import { copyPyramid } from '../image/pyramid.js';
import { createGrid } from '../pose/grid.js';
import { COARSE_LEVEL, FINE_LEVEL } from '../pose/matchLandmark.js';
import { Landmark } from './Landmark.js';

// About sin(15 degrees). A flatter ray probably ends on a wall, and a small tilt error moves its plane point far.
const MIN_RAY_SINE = 0.25;

/**
 * Returns a keyframe: a copy of `frame` as seen by `camera`, its `observations` (matches of older keyframes'
 * landmarks), and a new landmark in each textured grid cell that has no observation.
 */
export function createKeyframe(frame, camera, observations = []) {
    const pyramid = copyPyramid(frame.pyramid);
    const keyframe = { ...frame, pyramid, camera, observations, landmarks: [], isDetached: false };
    const grid = createGrid(camera.lens);
    const observedCells = new Set(observations.map(grid.getCellIndex));
    const noiseSigma = estimateNoise(pyramid[0]);
    for (let cellIndex = 0; cellIndex < grid.cellCount; cellIndex++) {
        const landmark =
            !observedCells.has(cellIndex) && detectLandmark(keyframe, grid.getCellCenter(cellIndex), noiseSigma);
        if (landmark) {
            keyframe.landmarks.push(landmark);
        }
    }
    return keyframe;
}

/** Tries coarser levels in turn, because averaging reveals faint texture under the noise. */
function detectLandmark(keyframe, cellCenter, noiseSigma) {
    const isOnPlane = (pixel) => keyframe.camera.intersectPlane(pixel, MIN_RAY_SINE) !== null;
    if (!isOnPlane(cellCenter)) {
        return null;
    }
    for (let level = FINE_LEVEL; level <= COARSE_LEVEL; level++) {
        const feature = findFeature(keyframe.pyramid[level], cellCenter, noiseSigma);
        if (feature && isOnPlane(feature.pixel)) {
            return new Landmark(keyframe, { ...feature, level });
        }
    }
    return null;
}
