import { createGrid } from './grid.js';

// Half a patch at half resolution, and room to search.
const MARGIN_PIXELS = 10;
// Beyond these ratios to its keyframe's magnification, a landmark's patch cannot be resampled usefully.
const MIN_ZOOM = 0.35;
const MAX_ZOOM = 3;

function isInsideMargin({ x, y }, { width, height }) {
    return x > MARGIN_PIXELS && x < width - MARGIN_PIXELS && y > MARGIN_PIXELS && y < height - MARGIN_PIXELS;
}

/** Returns the pixel at which `camera` can match `landmark`, or null if it is out of view, too near or too far. */
function projectLandmark(landmark, camera) {
    const pixel = camera.projectPoint(landmark.point);
    if (!pixel || !isInsideMargin(pixel, camera.lens)) {
        return null;
    }
    const zoom = camera.computeMagnification(pixel.depth) / landmark.magnification;
    return zoom > MIN_ZOOM && zoom < MAX_ZOOM ? pixel : null;
}

/**
 * Returns at most one visible landmark for each grid cell, skipping those suspended at `timestampMs`. The oldest
 * keyframe's landmark wins its cell, since it carries the least drift.
 */
export function selectLandmarks(keyframes, camera, timestampMs = Infinity) {
    const grid = createGrid(camera.lens);
    const isCellTaken = new Array(grid.cellCount).fill(false);
    const selected = [];
    for (const keyframe of keyframes) {
        keyframe.landmarks.forEach((landmark) => {
            const pixel = landmark.suspendedUntilMs <= timestampMs && projectLandmark(landmark, camera);
            const cellIndex = pixel ? grid.getCellIndex(pixel) : 0;
            if (pixel && !isCellTaken[cellIndex]) {
                isCellTaken[cellIndex] = true;
                selected.push(landmark);
            }
        });
    }
    return selected;
}
