import { Matrix3 } from 'three';
import { warpImage } from '../../../../src/tracking/image/warpImage.js';
import { createImage } from '../../../support/tracking/fixtures.js';

const ramp = createImage(16, (x, y) => 2 * x + 10 * y);
const warp = (homography) => warpImage([ramp], homography, { size: 2, footprintPixels: 1 });

test('samples row by row through the homography', () => {
    expect(warp(new Matrix3(2, 0, 8, 0, 4, 2, 0, 0, 2))).toEqual([18, 20, 38, 40]);
});

test('samples behind the camera are NaN', () => {
    expect(warp(new Matrix3(-1, 0, -4, 0, -1, -4, 0, 0, -1))).toEqual([NaN, NaN, NaN, NaN]);
});
