import {
    chooseLevel,
    copyPyramid,
    createPyramid,
    fillPyramid,
    sampleImage,
} from '../../../../src/tracking/image/pyramid.js';
import { createImage } from '../../../support/tracking/fixtures.js';

const ramp = createImage(64, (x, y) => x + y);

test('a frame pixel means the same spot on every level', () => {
    const pyramid = fillPyramid(createPyramid(ramp), ramp.pixels);
    expect(pyramid.map((image) => sampleImage(image, 30.5, 25))).toEqual([55.5, 55.5, 55.5, 55.5]);
});

test('a sample outside the image is NaN', () => {
    expect(sampleImage(ramp, 64, 10)).toBeNaN();
});

test('a copy survives the reuse of its source', () => {
    const pyramid = fillPyramid(createPyramid(ramp), ramp.pixels);
    const copy = copyPyramid(pyramid);
    fillPyramid(pyramid, new Uint8Array(64 * 64));
    expect(copy[0].pixels).toEqual(ramp.pixels);
});

test('chooseLevel picks the nearest existing level', () => {
    expect([0.1, 1.3, 1.5, 4, 100].map(chooseLevel)).toEqual([0, 0, 1, 2, 3]);
});
