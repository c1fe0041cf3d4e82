/** Returns `decodeFrame(doodle, size)`, which resolves to a saved doodle's bitmap at that size. */
export function createFrameDecoder({ files, imageCodec }) {
    return (doodle, { width, height }) =>
        imageCodec.decodeImage(files.getUri(doodle.imagePath), { getSize: () => ({ width, height }) });
}
