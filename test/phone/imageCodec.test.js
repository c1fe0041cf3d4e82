import sharp from 'sharp';
import phoneCodec from '../../src/api/imageCodec.js';
import { readPngPixels } from '../../src/api/pixelTransfer.js';
import { countPixels, formatBitmap, getPixel, parseBitmap } from '../support/bitmaps.js';
import { decodeBytes, encodeBytes } from '../support/createSharpCodec.js';
import { createTestServices } from '../support/createTestServices.js';
import { expectVectorClose } from '../support/expectVectorClose.js';
import { disk as phoneDisk, installAppContainer } from '../support/nativeModules/expoFileSystem.js';
import { unreleasedObjects } from '../support/nativeModules/expoImageManipulator.js';

jest.mock('expo-file-system', () => require('../support/nativeModules/expoFileSystem.js'));
jest.mock('expo-image-manipulator', () => require('../support/nativeModules/expoImageManipulator.js'));

// Asymmetric, and of a size that iOS would truncate.
const ROWS = ['##+....', '#......', '#.....+', '.......', '...#...'];

installAppContainer();

describe.each([
    ['adapter', () => ({ imageCodec: phoneCodec, files: { disk: phoneDisk } })],
    ['fake', createTestServices],
])('the image codec %s', (_, createServices) => {
    let imageCodec;
    let disk;
    beforeEach(() => {
        ({
            imageCodec,
            files: { disk },
        } = createServices());
    });

    const createPngFile = async (rows) => disk.createTemporaryFile(await encodeBytes(parseBitmap(rows)));
    const encodeAndRead = async (rows) => decodeBytes(disk.readUri(await imageCodec.encodePng(parseBitmap(rows))));

    test('encodes a PNG of the exact size and orientation', async () => {
        expect(formatBitmap(await encodeAndRead(ROWS))).toEqual(ROWS);
    });

    test('encodes a half transparent pixel without changing its color', async () => {
        expectVectorClose(getPixel(await encodeAndRead(['+']), 0, 0), [20, 30, 200, 128], -0.5);
    });

    test('decodes a transparent PNG', async () => {
        expect(await imageCodec.decodeImage(await createPngFile(ROWS))).toEqual(parseBitmap(ROWS));
    });

    test('crops before it returns pixels', async () => {
        const getCropRect = ({ width }) => ({ x: 1, y: 0, width: width - 4, height: 2 });
        expect(formatBitmap(await imageCodec.decodeImage(await createPngFile(ROWS), { getCropRect }))).toEqual([
            '#+.',
            '...',
        ]);
    });

    test("applies a JPEG's EXIF rotation", async () => {
        const jpeg = await sharp({ create: { width: 8, height: 4, channels: 3, background: 'white' } })
            .withMetadata({ orientation: 6 })
            .jpeg()
            .toBuffer();
        expect(await imageCodec.decodeImage(disk.createTemporaryFile(jpeg))).toMatchObject({ width: 4, height: 8 });
    });

    test('keeps a one-pixel line when it shrinks eightfold', async () => {
        const uri = await imageCodec.resizeImage(
            await createPngFile(Array(32).fill(`${'.'.repeat(9)}#${'.'.repeat(22)}`)),
            4,
        );
        expect(countPixels(await decodeBytes(disk.readUri(uri)), (red, green, blue, alpha) => alpha > 20)).toBe(4);
    });

    test('rejects a file that is not an image', async () => {
        await expect(imageCodec.decodeImage(disk.createTemporaryFile(Uint8Array.of(1, 2, 3)))).rejects.toThrow();
    });
});

test('decoding leaves no temporary file and no native image behind', async () => {
    await phoneCodec.decodeImage(await phoneCodec.encodePng(parseBitmap(ROWS)));
    expect([phoneDisk.listCachedFiles().length, unreleasedObjects.size]).toEqual([1, 0]);
});

test("expo-gl's silent decode failure becomes an error", async () => {
    await expect(readPngPixels({ uri: 'file:///absent.png', width: 1, height: 1 })).rejects.toThrow(
        'Texture upload failed',
    );
});
