// A step is { innerIndex, outerIndex }: two cells of one row or column, on both sides of a dark area's boundary.
import { sampleEvenly } from '../statistics.js';

const SAMPLE_COUNT = 24;

/** Samples the steps from the cells of `area` to the neighbors for which `isRim(neighborIndex, index)` holds. */
export function sampleBoundarySteps(area, isRim, levels, { width }) {
    const steps = [];
    const offsets = [-1, 1, -width, width];
    for (const index of area) {
        const x = index % width;
        const isInterior = x > 0 && x < width - 1 && index >= width && index + width < levels.length;
        for (let direction = 0; isInterior && direction < offsets.length; direction++) {
            const offset = offsets[direction];
            if (isRim(index + offset, index)) {
                // A boundary cell is only partly covered.
                const innerIndex = levels[index] < levels[index - offset] ? index : index - offset;
                steps.push({ innerIndex, outerIndex: index + offset });
            }
        }
    }
    return sampleEvenly(steps, SAMPLE_COUNT);
}
