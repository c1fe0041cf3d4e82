import { array, assert, integer, property } from 'fast-check';
import { fillHoles } from '../../../../src/imaging/cutout/mask/fillHoles.js';
import { labelComponents } from '../../../../src/imaging/cutout/mask/labelComponents.js';
import { dilateMask, erodeMask } from '../../../../src/imaging/cutout/mask/morphology.js';
import { intersectMasks, subtractMask, uniteMasks } from '../../../../src/imaging/cutout/mask/runMask.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

function parseMask(lines) {
    const rows = lines.map((line) =>
        [...line.matchAll(/#+/g)].flatMap((run) => [run.index, run.index + run[0].length]),
    );
    return { width: lines[0].length, height: lines.length, rows };
}

const mapLines = (lines, isSet) => lines.map((line, y) => [...line].map((_, x) => (isSet(x, y) ? '#' : '.')).join(''));

function createLinesArbitrary(symbols) {
    const symbol = integer({ min: 0, max: symbols.length - 1 }).map((index) => symbols[index]);
    const line = array(symbol, { minLength: 12, maxLength: 12 }).map((row) => row.join(''));
    return array(line, { minLength: 9, maxLength: 9 });
}

test.each([
    ['uniteMasks', uniteMasks, (a, b) => a || b],
    ['intersectMasks', intersectMasks, (a, b) => a && b],
    ['subtractMask', subtractMask, (a, b) => a && !b],
])('%s equals its per-pixel definition', (_, operation, combine) => {
    const checkMasks = (first, second) => {
        const expected = mapLines(first, (x, y) => combine(first[y][x] === '#', second[y][x] === '#'));
        expect(operation(parseMask(first), parseMask(second))).toEqual(parseMask(expected));
    };
    assert(property(createLinesArbitrary('.#'), createLinesArbitrary('.#'), checkMasks), PROPERTY_OPTIONS);
});

test.each([
    ['dilateMask', dilateMask, '.......#.......', (window) => window.includes('#')],
    ['erodeMask', erodeMask, '#######.#######', (window) => !window.includes('.')],
])('%s equals its per-pixel definition', (_, operation, symbols, isSet) => {
    const checkMask = (lines, radius) => {
        const sliceAround = (values, center) => values.slice(Math.max(0, center - radius), center + radius + 1);
        const expected = mapLines(lines, (x, y) =>
            isSet(
                sliceAround(lines, y)
                    .map((line) => sliceAround(line, x))
                    .join(''),
            ),
        );
        expect(operation(parseMask(lines), radius)).toEqual(parseMask(expected));
    };
    assert(property(createLinesArbitrary(symbols), integer({ min: 0, max: 5 }), checkMask), PROPERTY_OPTIONS);
});

test.each([
    [8, [8]],
    [4, [7, 1]],
])('labelComponents with connectivity %i finds the areas %j', (connectivity, expectedAreas) => {
    const { components } = labelComponents(parseMask(['#.#.', '#.#.', '###.', '...#']), { connectivity });
    expect(components.map(({ area }) => area)).toEqual(expectedAreas);
});

test('fillHoles fills a hole with diagonal walls', () => {
    expect(fillHoles(parseMask(['.#.', '#.#', '.#.']))).toEqual(parseMask(['.#.', '###', '.#.']));
});

test('fillHoles leaves a region that reaches the frame', () => {
    const mask = parseMask(['###', '#..', '###']);
    expect(fillHoles(mask)).toEqual(mask);
});
