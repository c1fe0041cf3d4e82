import { dilatePlane } from '../grid/morphology.js';
import { chooseThresholds } from './chooseThresholds.js';
import { measureCellContrast, measurePixelContrast } from './measureContrast.js';
import { measureCoverage } from './measureCoverage.js';
import { removeSpecks } from './removeSpecks.js';

function listInkCells(cellContrast, floors, grid) {
    const isActive = dilatePlane(
        floors.map((floor, index) => cellContrast[index] > floor),
        grid,
        1,
    );
    return [...isActive.keys()].filter((index) => isActive[index]);
}

export function findInk(image, cells, paper, options) {
    const cellContrast = measureCellContrast(cells, paper);
    const thresholds = chooseThresholds(cellContrast, paper, options);
    const cellIndices = listInkCells(cellContrast, thresholds.floors, paper.grid);
    const contrast = measurePixelContrast(image, paper, cellIndices);
    const { coverage, mask } = measureCoverage(image, contrast, paper.grid, cellIndices, thresholds);
    return { contrast, coverage, mask: removeSpecks(mask, contrast, thresholds.seedContrast) };
}
