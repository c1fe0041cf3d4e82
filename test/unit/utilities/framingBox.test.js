import * as fc from 'fast-check';
import { getFramingBoxSide, getFramingCropRect, getPreviewSize } from '../../../src/utilities/framingBox.js';

const VIEWPORT = { width: 300, height: 400 };
const createSizeArbitrary = (min, max) =>
    fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });

test.each([
    ['3:4', { width: 3000, height: 4000 }, { x: 180, y: 680, width: 2640, height: 2640 }],
    ['3:4, rotated by gravity', { width: 4000, height: 3000 }, { x: 680, y: 180, width: 2640, height: 2640 }],
    ['9:16', { width: 900, height: 1600 }, { x: 54, y: 404, width: 792, height: 792 }],
    ['1:1', { width: 2000, height: 2000 }, { x: 340, y: 340, width: 1320, height: 1320 }],
])('the crop of a %s photo equals the framing box', (_, photoSize, expected) => {
    expect(getFramingCropRect(photoSize, VIEWPORT)).toEqual(expected);
});

test("iOS's photo, cropped to the preview, gives the same area as Android's whole photo", () => {
    fc.assert(
        fc.property(createSizeArbitrary(250, 1100), fc.constantFrom(3024, 4032, 5376), (viewport, sensorHeight) => {
            const preview = getPreviewSize(viewport);
            const pixelsPerPoint = Math.min(3024 / preview.width, sensorHeight / preview.height);
            const iosPhoto = { width: preview.width * pixelsPerPoint, height: preview.height * pixelsPerPoint };
            for (const photoSize of [iosPhoto, { width: 3024, height: sensorHeight }]) {
                expect(
                    Math.abs(
                        getFramingCropRect(photoSize, viewport).width - getFramingBoxSide(viewport) * pixelsPerPoint,
                    ),
                ).toBeLessThan(1);
            }
        }),
        { seed: 1 },
    );
});
