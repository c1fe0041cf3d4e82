import sharp from 'sharp';
import { limitSize } from '../../src/utilities/geometry.js';

export async function decodeBytes(bytes, { getCropRect, getSize = (size) => size } = {}) {
    const image = sharp(Buffer.from(bytes)).autoOrient();
    const { autoOrient: uprightSize } = await image.metadata();
    const { x = 0, y = 0, width, height } = getCropRect?.(uprightSize) ?? uprightSize;
    const size = getSize({ width, height });
    const data = await image
        .extract({ left: x, top: y, width, height })
        .resize({ ...size, fit: 'fill' })
        .ensureAlpha()
        .raw()
        .toBuffer();
    return { ...size, data: new Uint8Array(data) };
}

export async function encodeBytes({ width, height, data }) {
    return new Uint8Array(
        await sharp(Buffer.from(data), { raw: { width, height, channels: 4 } })
            .png()
            .toBuffer(),
    );
}

export function createSharpCodec({ disk }) {
    const decodeImage = async (uri, options) => decodeBytes(disk.readUri(uri), options);
    const encodePng = async (bitmap) => disk.createTemporaryFile(await encodeBytes(bitmap));
    const resizeImage = async (uri, maxSide) =>
        encodePng(await decodeImage(uri, { getSize: (size) => limitSize(size, maxSide) }));
    return { decodeImage, encodePng, resizeImage };
}
