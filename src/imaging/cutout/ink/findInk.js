import { isSurrounded } from '../grid/cellGeometry.js';
import { eraseRules } from '../rules/eraseRules.js';
import { findRules } from '../rules/findRules.js';
import { chooseThresholds } from './chooseThresholds.js';
import { measureCellContrast } from './measureContrast.js';
import { measureCoverage } from './measureCoverage.js';
import { measureInkCells } from './measureInkCells.js';
import { measureNoise } from './measureNoise.js';
import { removeSpecks } from './removeSpecks.js';

// Returns the `cellContrast`, which is 0 where the rules explain a cell's darkest sample, and the paper's `noise`.
function measureCells(image, cells, paper, rules) {
    const contrasts = measureCellContrast(image, cells, paper);
    const isRule = (index) => rules !== null && contrasts[index] < rules.sampleLimit(cells.darkestIndices[index]);
    return {
        cellContrast: rules ? contrasts.map((contrast, index) => (isRule(index) ? 0 : contrast)) : contrasts,
        noise: measureNoise(contrasts, paper, isRule),
    };
}

/**
 * Separates dark ink from `paper`, visiting at full resolution only the cells that hold ink. Returns the ink's
 * `mask`, the `contrast` and `coverage` of each pixel in it, and the typical `inkContrast`.
 */
export function findInk(image, cells, paper, options) {
    const { grid, isSolid } = paper;
    const rules = findRules(image, paper);
    const { cellContrast, noise } = measureCells(image, cells, paper, rules);
    const thresholds = chooseThresholds(cellContrast, paper, { noise, ruleContrast: rules?.contrast ?? 0 }, options);
    const { floors, inkContrast } = thresholds;
    const { contrast, cellIndices } = measureInkCells(image, paper, { cellContrast, thresholds, rules });
    const isInSolidArea = (cellIndex) => isSolid[cellIndex] && isSurrounded(isSolid, cellIndex, grid);
    if (rules) {
        const strokeCells = cellIndices.filter((cellIndex) => !isInSolidArea(cellIndex));
        eraseRules(contrast, { image, grid, cellIndices: strokeCells }, rules.sampleLimit, floors);
    }
    // A cell's darkest sample can miss the peak of a thin stroke, but not inside a solid area.
    const getMaxPeak = (cellIndex) =>
        isInSolidArea(cellIndex) ? Math.max(cellContrast[cellIndex], inkContrast / 2) : 255;
    const edgeOptions = { getMaxPeak, isBlurred: options.isScreenMode };
    const { coverage, mask } = measureCoverage(contrast, { image, grid, cellIndices }, thresholds, edgeOptions);
    return { mask: removeSpecks(mask, contrast, paper, thresholds), contrast, coverage, inkContrast };
}
