import { createGrid } from '../../../../src/tracking/pose/grid.js';

test.each([
    [180, 320],
    [320, 180],
])('each of the 45 cells of a %ix%i frame contains its center', (width, height) => {
    const grid = createGrid({ width, height });
    const indices = [...Array(grid.cellCount).keys()];
    expect(indices.map(grid.getCellCenter).map(grid.getCellIndex)).toEqual([...Array(45).keys()]);
});
