import { halveImage } from '../../../../src/tracking/image/halveImage.js';
import { createImage } from '../../../support/tracking/fixtures.js';

function halve(size, getValue) {
    const target = createImage(size >> 1, () => 0);
    halveImage(createImage(size, getValue), target);
    return [...target.pixels];
}

test('spreads one bright pixel with the binomial weights', () => {
    expect(halve(6, (x, y) => (x === 2.5 && y === 2.5 ? 64 : 0))).toEqual([1, 3, 0, 3, 9, 0, 0, 0, 0]);
});

test.each([4, 5])('keeps a uniform image of size %i uniform up to its borders', (size) => {
    expect(halve(size, () => 255)).toEqual([255, 255, 255, 255]);
});
