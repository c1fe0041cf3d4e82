import { closeColors } from '../../../../src/imaging/cutout/grid/closeColors.js';
import { dilateFlags } from '../../../../src/imaging/cutout/grid/dilateFlags.js';
import { fillBasins } from '../../../../src/imaging/cutout/grid/fillBasins.js';
import { findRegions } from '../../../../src/imaging/cutout/grid/findRegions.js';
import { inpaintPlanes } from '../../../../src/imaging/cutout/grid/inpaintPlanes.js';

// Applies `operation` to a plane written as rows of digits.
function transformRows(rows, operation) {
    const grid = { width: rows[0].length, height: rows.length };
    const digits = operation(Uint8Array.from(rows.join('')), grid).join('');
    return rows.map((_, y) => digits.slice(y * grid.width, (y + 1) * grid.width));
}

test.each([
    ['removes a narrow valley', '9911999', 1, '9999999'],
    ['keeps a wide valley', '9911199', 1, '9911199'],
    ['removes a wider valley with radius 2', '9111199', 2, '9999999'],
    ['keeps a strip on the border', '1999999', 2, '1999999'],
    ['keeps a single cell', '5', 2, '5'],
])('closeColors %s', (_, row, radius, expected) => {
    expect(transformRows([row], (colors, grid) => closeColors(colors, grid, radius))).toEqual([expected]);
});

test('dilateFlags does not wrap around the border', () => {
    expect(transformRows(['00001', '10000', '00000'], dilateFlags)).toEqual(['11011', '11011', '11000']);
});

test('fillBasins raises a basin to its lowest outlet', () => {
    expect(transformRows(['9999', '9125', '9999'], fillBasins)).toEqual(['9999', '9555', '9999']);
});

test('fillBasins drains toward the bottom right when the rest of the border is white', () => {
    const plane = Uint8Array.of(255, 255, 255, 255, 7, 7, 255, 255, 255);
    expect(fillBasins(plane, { width: 3, height: 3 })).toEqual(plane);
});

test('findRegions does not join the end of a row to the start of the next', () => {
    expect(findRegions(Uint8Array.of(0, 1, 1, 0), { width: 2, height: 2 })).toEqual([[1], [2]]);
});

describe('inpaintPlanes', () => {
    const inpaintZeros = (plane, grid) =>
        inpaintPlanes(
            [plane, plane, plane],
            plane.map((level) => level === 0),
            grid,
            [7, 7, 7],
        )[0];

    test('continues a linear gradient', () => {
        expect(transformRows(['12345', '20006', '34567'], inpaintZeros)).toEqual(['12345', '23456', '34567']);
    });

    test('uses the fallback color when no cell is known', () => {
        expect(transformRows(['00'], inpaintZeros)).toEqual(['77']);
    });
});
