import { orientBitmap } from '../../../src/imaging/orientBitmap.js';
import { premultiplyAlpha } from '../../../src/imaging/premultiplyAlpha.js';
import { reduceBitmap } from '../../../src/imaging/reduceBitmap.js';
import { trimBitmap } from '../../../src/imaging/trimBitmap.js';
import { formatBitmap, parseBitmap } from '../../support/bitmaps.js';

describe('trimBitmap', () => {
    const bitmap = parseBitmap(['.....', '..#..', '...+.', '.....', '.....']);

    test('crops to the visible pixels', () => {
        expect(formatBitmap(trimBitmap(bitmap).bitmap)).toEqual(['#.', '.+']);
    });

    test('reports how far the center moved', () => {
        expect(trimBitmap(bitmap).centerShift).toEqual({ x: 0.5, y: -0.5 });
    });

    test('keeps a 1x1 bitmap', () => {
        expect(formatBitmap(trimBitmap(parseBitmap(['#'])).bitmap)).toEqual(['#']);
    });

    test('returns null for a transparent bitmap', () => {
        expect(trimBitmap(parseBitmap(['..', '..']))).toBeNull();
    });
});

test.each([
    [false, 1, ['+#', '.#', '..']],
    [false, 2, ['..+', '.##']],
    [false, 3, ['..', '#.', '#+']],
    [true, 0, ['.##', '..+']],
    [true, 1, ['..', '.#', '+#']],
    [true, 2, ['+..', '##.']],
])('orientBitmap applies isFlipped %s and then %i clockwise turns', (isFlipped, quarterTurns, expected) => {
    expect(formatBitmap(orientBitmap(parseBitmap(['##.', '+..']), { isFlipped, quarterTurns }))).toEqual(expected);
});

test('premultiplyAlpha scales color by alpha', () => {
    expect([...premultiplyAlpha(parseBitmap(['#+.'])).data]).toEqual([20, 30, 200, 255, 10, 15, 100, 128, 0, 0, 0, 0]);
});

test('reduceBitmap keeps a line that is one pixel wide', () => {
    expect(formatBitmap(reduceBitmap(parseBitmap(['.#..', '.#..', '.#..', '.#..']), 2))).toEqual(['+.', '+.']);
});
