import { limitSize } from '../../src/utilities/geometry.js';

export function createCanvasCodec({ disk }) {
    async function decodeImage(uri, { getCropRect, getSize = (size) => size } = {}) {
        const image = await createImageBitmap(new Blob([disk.readUri(uri)]));
        const uprightSize = { width: image.width, height: image.height };
        const rect = getCropRect?.(uprightSize) ?? { x: 0, y: 0, ...uprightSize };
        const { width, height } = getSize(rect);
        const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
        context.imageSmoothingQuality = 'high';
        context.drawImage(image, rect.x, rect.y, rect.width, rect.height, 0, 0, width, height);
        image.close();
        return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
    }

    async function encodePng({ width, height, data }) {
        const canvas = new OffscreenCanvas(width, height);
        canvas
            .getContext('2d', { willReadFrequently: true })
            .putImageData(new ImageData(new Uint8ClampedArray(data), width, height), 0, 0);
        return disk.createTemporaryFile(new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer()));
    }

    async function resizeImage(uri, maxSide) {
        return encodePng(await decodeImage(uri, { getSize: (size) => limitSize(size, maxSide) }));
    }

    return { decodeImage, encodePng, resizeImage };
}
