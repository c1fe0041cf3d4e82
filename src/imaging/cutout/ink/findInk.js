import { isSurrounded, listFlaggedCells } from '../grid/cellGeometry.js';
import { fillRegion } from '../grid/findRegions.js';
import { eraseRules } from '../rules/eraseRules.js';
import { findRules } from '../rules/findRules.js';
import { chooseThresholds } from './chooseThresholds.js';
import { measureCellContrast } from './measureContrast.js';
import { measureCoverage } from './measureCoverage.js';
import { measureInkCells } from './measureInkCells.js';
import { removeSpecks } from './removeSpecks.js';

/**
 * Separates dark ink from `paper`, visiting at full resolution only the cells that hold ink. Returns the ink's
 * `mask`, the `contrast` and `coverage` of each pixel in it, and the typical `inkContrast`.
 */
export function findInk(image, cells, paper, options) {
    const cellContrast = measureCellContrast(image, cells, paper);
    const rules = findRules(image, cells, paper, cellContrast);
    if (rules) {
        fillRegion(cellContrast, listFlaggedCells(rules.isRule), 0);
    }
    const thresholds = chooseThresholds(cellContrast, paper, rules, options);
    const { floors, inkContrast } = thresholds;
    const measured = measureInkCells(image, paper, { cellContrast, floors, ruleLimits: rules?.limits });
    const inkArea = { image, grid: paper.grid, cellIndices: measured.cellIndices };
    const contrast = rules ? eraseRules(measured.contrast, inkArea, rules.limits, floors) : measured.contrast;
    // A cell's darkest sample can miss the peak of a thin stroke, but not inside a solid area.
    const getMaxPeak = (cellIndex) =>
        isSurrounded(paper.isSolid, cellIndex, paper.grid) ? Math.max(cellContrast[cellIndex], inkContrast / 2) : 255;
    const { coverage, mask } = measureCoverage(contrast, inkArea, thresholds, getMaxPeak);
    return { mask: removeSpecks(mask, contrast, paper, thresholds), contrast, coverage, inkContrast };
}
