import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { limitSize } from '../utilities/geometry.js';
import files from './files.js';
import { readPngPixels, writePaddedPng } from './pixelTransfer.js';

/** Android resizes in one bilinear step, which drops thin lines when it shrinks by more than 2x. */
function resizeInSteps(context, fromSize, toSize) {
    for (let { width, height } = fromSize; width !== toSize.width || height !== toSize.height;) {
        width = Math.max(toSize.width, Math.ceil(width / 2));
        height = Math.max(toSize.height, Math.ceil(height / 2));
        context.resize({ width, height });
    }
}

/** Orients, crops and resizes any image that the platform reads. Resolves to a temporary PNG: { uri, width, height }. */
async function convertToPng(uri, { getCropRect, getSize = (size) => size } = {}) {
    const context = ImageManipulator.manipulate(uri);
    // A 48 MP photo holds 192 MB of native memory, too much to leave until the next garbage collection.
    const nativeObjects = [context];
    async function renderImage() {
        nativeObjects.push(await context.renderAsync());
        return nativeObjects.at(-1);
    }

    try {
        const { width, height } = await renderImage();
        const rect = getCropRect?.({ width, height });
        if (rect) {
            context.crop({ originX: rect.x, originY: rect.y, width: rect.width, height: rect.height });
        }
        const croppedSize = rect ?? { width, height };
        resizeInSteps(context, croppedSize, getSize(croppedSize));
        return await (await renderImage()).saveAsync({ format: SaveFormat.PNG });
    } finally {
        nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
}

const imageCodec = {
    /** Resolves to a bitmap. `getCropRect(uprightSize)` and `getSize(croppedSize)` are both optional. */
    async decodeImage(uri, options) {
        const png = await convertToPng(uri, options);
        return readPngPixels(png).finally(() => files.deleteTemporaryFile(png.uri));
    },

    /** Resolves to the URI of a temporary PNG. */
    async encodePng(bitmap) {
        const paddedUri = await writePaddedPng(bitmap);
        const getCropRect = () => ({ x: 0, y: 0, width: bitmap.width, height: bitmap.height });
        const png = await convertToPng(paddedUri, { getCropRect }).finally(() => files.deleteTemporaryFile(paddedUri));
        return png.uri;
    },

    /** Resolves to the URI of a temporary PNG whose long side is at most `maxSide`. */
    async resizeImage(uri, maxSide) {
        const png = await convertToPng(uri, { getSize: (size) => limitSize(size, maxSide) });
        return png.uri;
    },
};

export default imageCodec;
