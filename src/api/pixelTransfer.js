// Moves pixels between PNG files and memory through a headless GL context. expo-gl holds the only native codecs that
// expose raw pixels, and a JavaScript codec takes seconds on Hermes.
import { GLView } from 'expo-gl';
import { Platform } from 'react-native';
import { createBitmap, pasteBitmap } from '../imaging/bitmap.js';
import { premultiplyAlpha } from '../imaging/premultiplyAlpha.js';

// iOS truncates a snapshot to a multiple of the screen scale, which is 2 or 3.
const SNAPSHOT_ALIGNMENT_PX = 6;

let contextPromise = null;

/** Runs `operation(gl, framebuffer)` on a framebuffer whose texture `upload(gl)` has filled. */
async function runWithFramebuffer(upload, operation) {
    contextPromise ??= GLView.createContextAsync();
    const gl = await contextPromise;
    const texture = gl.createTexture();
    const framebuffer = gl.createFramebuffer();
    try {
        gl.bindTexture(gl.TEXTURE_2D, texture);
        upload(gl);
        gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
        gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
        // A failed decode raises no error. It leaves an empty texture, which makes the framebuffer incomplete.
        const status = gl.checkFramebufferStatus(gl.FRAMEBUFFER);
        if (status !== gl.FRAMEBUFFER_COMPLETE) {
            throw new Error(`Texture upload failed with framebuffer status ${status}`);
        }
        return await operation(gl, framebuffer);
    } finally {
        gl.deleteFramebuffer(framebuffer);
        gl.deleteTexture(texture);
        gl.flushEXP();
    }
}

/** Resolves to the bitmap of an upright PNG file of known size. */
export function readPngPixels({ uri, width, height }) {
    return runWithFramebuffer(
        (gl) => gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, { localUri: uri }),
        (gl) => {
            const bitmap = createBitmap({ width, height });
            gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, bitmap.data);
            return bitmap;
        },
    );
}

/** Resolves to the URI of a temporary PNG that has `bitmap` at its top left, and up to 5 px of padding. */
export async function writePaddedPng(bitmap) {
    const [width, height] = [bitmap.width, bitmap.height].map(
        (length) => Math.ceil(length / SNAPSHOT_ALIGNMENT_PX) * SNAPSHOT_ALIGNMENT_PX,
    );
    const padded = createBitmap({ width, height });
    // The iOS encoder reads premultiplied alpha and the Android encoder straight alpha.
    pasteBitmap(Platform.OS === 'ios' ? premultiplyAlpha(bitmap) : bitmap, padded, { x: 0, y: 0 });
    const snapshot = await runWithFramebuffer(
        (gl) => gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, padded.data),
        // `flip` keeps the rows in memory order.
        (gl, framebuffer) =>
            GLView.takeSnapshotAsync(gl, {
                framebuffer,
                rect: { x: 0, y: 0, width, height },
                flip: true,
                format: 'png',
            }),
    );
    return snapshot.uri;
}
