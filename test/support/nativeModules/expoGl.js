// Follows expo-gl's EXGLImageUtils.cpp, EXGLContext.mm and GLContext.java for decoding and snapshots.
import { Component } from 'react';
import { Platform, View } from 'react-native';
import { cropBitmap } from '../../../src/imaging/bitmap.js';
import { orientBitmap } from '../../../src/imaging/orientBitmap.js';
import { createNullGl } from '../createNullGl.js';
import { encodeBytes } from '../createSharpCodec.js';
import { disk, File } from './expoFileSystem.js';

const IOS_SCREEN_SCALE = 3;

/** texImage2D decodes synchronously, so the manipulator's mock leaves each PNG's pixels here. */
export const bitmapsByPngUri = new Map();

function createHeadlessContext() {
    let boundTexture = null;
    let boundFramebuffer = null;
    const gl = createNullGl();
    return Object.assign(gl, {
        bindTexture(target, texture) {
            boundTexture = texture;
        },
        bindFramebuffer(target, framebuffer) {
            boundFramebuffer = framebuffer;
        },
        texImage2D(...callArguments) {
            const source = callArguments.at(-1);
            const readFile = () => new File(source.localUri).exists && bitmapsByPngUri.get(source.localUri);
            boundTexture.bitmap = source.localUri
                ? readFile()
                : { width: callArguments[3], height: callArguments[4], data: source.slice() };
        },
        framebufferTexture2D(target, attachment, textureTarget, texture) {
            boundFramebuffer.bitmap = texture.bitmap;
        },
        checkFramebufferStatus: () =>
            boundFramebuffer.bitmap ? gl.FRAMEBUFFER_COMPLETE : gl.FRAMEBUFFER_INCOMPLETE_ATTACHMENT,
        readPixels: (x, y, width, height, format, type, pixels) =>
            pixels.set(cropBitmap(boundFramebuffer.bitmap, { x, y, width, height }).data),
    });
}

function convertAsUiKit(bitmap) {
    const [width, height] = [bitmap.width, bitmap.height].map((length) => length - (length % IOS_SCREEN_SCALE));
    const { data } = cropBitmap(bitmap, { x: 0, y: 0, width, height });
    const divideByAlpha = (value, offset) =>
        offset % 4 === 3 ? value : Math.min(255, Math.round((value * 255) / data[offset | 3]));
    return { width, height, data: data.map(divideByAlpha) };
}

export class GLView extends Component {
    static createContextAsync = async () => createHeadlessContext();

    static async takeSnapshotAsync(gl, { framebuffer, rect, flip, format }) {
        if (format !== 'png') {
            throw new Error(`Snapshot format ${format} has no alpha channel`);
        }
        const pixels = orientBitmap(cropBitmap(framebuffer.bitmap, rect), {
            isFlipped: !flip,
            quarterTurns: flip ? 0 : 2,
        });
        return {
            uri: disk.createTemporaryFile(
                await encodeBytes(Platform.OS === 'ios' ? convertAsUiKit(pixels) : pixels),
                'GLView',
            ),
        };
    }

    componentDidMount() {
        this.props.onContextCreate(createNullGl());
    }

    render() {
        return <View testID={this.props.testID} />;
    }
}
