// Follows expo-image-manipulator's ImageManipulatorContext: the image is oriented on load, transformers accumulate
// across renders, and saving defaults to JPEG. Resizing is Android's single bilinear step.
import sharp from 'sharp';
import { createBitmap, cropBitmap } from '../../../src/imaging/bitmap.js';
import { getPixel } from '../bitmaps.js';
import { decodeBytes, encodeBytes } from '../createSharpCodec.js';
import { disk } from './expoFileSystem.js';
import { bitmapsByPngUri } from './expoGl.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };
export const unreleasedObjects = new Set();

function createSharedObject(members) {
    const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
    unreleasedObjects.add(sharedObject);
    return sharedObject;
}

function resizeWithFourTaps(bitmap, size) {
    const result = createBitmap(size);
    for (let index = 0; index < size.width * size.height; index++) {
        const x = (((index % size.width) + 0.5) * bitmap.width) / size.width;
        const y = ((Math.floor(index / size.width) + 0.5) * bitmap.height) / size.height;
        const taps = [-0.49, 0.49].flatMap((dx) => [-0.49, 0.49].map((dy) => getPixel(bitmap, x + dx, y + dy)));
        result.data.set(
            taps[0].map((_, channel) => taps.reduce((sum, tap) => sum + tap[channel] / 4, 0)),
            index * 4,
        );
    }
    return result;
}

function createImage(bitmap) {
    const size = { width: bitmap.width, height: bitmap.height };
    async function saveAsync({ format = SaveFormat.JPEG } = {}) {
        const bytes = await sharp(Buffer.from(await encodeBytes(bitmap)))
            .toFormat(format)
            .toBuffer();
        const uri = disk.createTemporaryFile(bytes, 'ImageManipulator');
        bitmapsByPngUri.set(uri, await decodeBytes(bytes));
        return { uri, ...size };
    }
    return createSharedObject({ ...size, saveAsync });
}

export const ImageManipulator = {
    manipulate(uri) {
        const transformers = [];
        return createSharedObject({
            crop: ({ originX, originY, width, height }) =>
                transformers.push((bitmap) => cropBitmap(bitmap, { x: originX, y: originY, width, height })),
            resize: (size) => transformers.push((bitmap) => resizeWithFourTaps(bitmap, size)),
            renderAsync: async () =>
                createImage(
                    transformers.reduce((bitmap, transform) => transform(bitmap), await decodeBytes(disk.readUri(uri))),
                ),
        });
    },
};
