import { filterComponents } from '../mask/filterComponents.js';
import { scaleLength } from '../pixels.js';

const SPECK_SIZE_FRACTION = 0.004;
const MIN_SEED_SHARE = 0.1;

/** Hysteresis thresholding: keeps the components that are larger than a speck and partly reach `seedContrast`. */
export function removeSpecks(mask, contrast, seedContrast) {
    const minArea = scaleLength(mask, SPECK_SIZE_FRACTION) ** 2;
    const countSeeds = (startIndex, endIndex) => {
        let seedCount = 0;
        for (let index = startIndex; index < endIndex; index++) {
            if (contrast[index] >= seedContrast) {
                seedCount++;
            }
        }
        return seedCount;
    };
    const isStroke = ({ area, score }) => area >= minArea && score >= MIN_SEED_SHARE * area;
    return filterComponents(mask, isStroke, { scoreRun: countSeeds });
}
