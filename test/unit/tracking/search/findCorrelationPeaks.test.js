import { findCorrelationPeaks } from '../../../../src/tracking/search/findCorrelationPeaks.js';
import { hashToUnit } from '../../../support/tracking/createTexture.js';

function createSignMap(isBright) {
    const columns = [...Array(32).keys()];
    const signs = new Int32Array(32).map((_, row) =>
        columns.reduce((bits, column) => bits | (isBright(column, row) << column), 0),
    );
    return { signs, masks: new Int32Array(32).fill(-1) };
}

const createRandomMap = (seed, x = 0, z = 0) =>
    createSignMap((column, row) => hashToUnit(seed, column + x, row + z) > 0);

test.each([
    [5, -3],
    [-7, 8],
])('finds the shift (%i, %i)', (x, z) => {
    expect(findCorrelationPeaks(createRandomMap(1, x, z), createRandomMap(1), 8)).toMatchObject([{ x, z }]);
});

test('finds nothing between unrelated maps', () => {
    expect(findCorrelationPeaks(createRandomMap(1), createRandomMap(2), 8)).toEqual([]);
});

test('finds every period of a repeating pattern', () => {
    const signMap = createSignMap((column, row) => hashToUnit(1, column % 6, row) > 0);
    expect(findCorrelationPeaks(signMap, signMap, 8).map(({ x }) => x)).toEqual([0, -6, 6]);
});
