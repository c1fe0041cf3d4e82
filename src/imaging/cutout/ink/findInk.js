import { isSurrounded } from '../grid/cellGeometry.js';
import { fillRegion } from '../grid/findRegions.js';
import { eraseRules } from '../rules/eraseRules.js';
import { findRules } from '../rules/findRules.js';
import { chooseThresholds } from './chooseThresholds.js';
import { measureCellContrast } from './measureContrast.js';
import { measureCoverage } from './measureCoverage.js';
import { measureInkCells } from './measureInkCells.js';
import { removeSpecks } from './removeSpecks.js';

// The cells whose darkest sample the rules explain.
function listRuleCells(cellContrast, { darkestIndices }, { sampleLimit }) {
    const indices = [];
    for (let index = cellContrast.length - 1; index >= 0; index--) {
        if (cellContrast[index] < sampleLimit(darkestIndices[index])) {
            indices.push(index);
        }
    }
    return indices;
}

/**
 * Separates dark ink from `paper`, visiting at full resolution only the cells that hold ink. Returns the ink's
 * `mask`, the `contrast` and `coverage` of each pixel in it, and the typical `inkContrast`.
 */
export function findInk(image, cells, paper, options) {
    const cellContrast = measureCellContrast(image, cells, paper);
    const rules = findRules(image, paper);
    const isRule = new Uint8Array(cellContrast.length);
    if (rules) {
        const ruleCells = listRuleCells(cellContrast, cells, rules);
        fillRegion(isRule, ruleCells, 1);
        fillRegion(cellContrast, ruleCells, 0);
    }
    const thresholds = chooseThresholds(cellContrast, paper, { isRule, ruleContrast: rules?.contrast ?? 0 }, options);
    const { floors, inkContrast } = thresholds;
    const measured = measureInkCells(image, paper, { cellContrast, thresholds, rules });
    const inkArea = { image, grid: paper.grid, cellIndices: measured.cellIndices };
    const isInSolidArea = (cellIndex) => paper.isSolid[cellIndex] && isSurrounded(paper.isSolid, cellIndex, paper.grid);
    const { contrast } = measured;
    if (rules) {
        const cellIndices = inkArea.cellIndices.filter((cellIndex) => !isInSolidArea(cellIndex));
        eraseRules(contrast, { ...inkArea, cellIndices }, rules.sampleLimit, floors);
    }
    // A cell's darkest sample can miss the peak of a thin stroke, but not inside a solid area.
    const getMaxPeak = (cellIndex) =>
        isInSolidArea(cellIndex) ? Math.max(cellContrast[cellIndex], inkContrast / 2) : 255;
    const { coverage, mask } = measureCoverage(contrast, inkArea, thresholds, {
        getMaxPeak,
        isBlurred: options.isScreenMode,
    });
    return { mask: removeSpecks(mask, contrast, paper, thresholds), contrast, coverage, inkContrast };
}
