// Connects Mediabunny to the file service, so that a clip streams through memory instead of loading whole.
import { CustomSource, StreamTarget } from 'mediabunny';
import { createClipInput, muxClip } from './muxClip.js';

const BUFFER_BYTES = 2 ** 21;

function createFileSource(files, path) {
    let reader = null;
    return new CustomSource({
        getSize() {
            reader = files.openReader(path);
            return reader.size;
        },
        read: (start, end) => reader.readRange(start, end),
        dispose: () => reader?.close(),
        maxCacheSize: BUFFER_BYTES,
        prefetchProfile: 'fileSystem',
    });
}

export async function muxClipFiles(files, clip, outputPath) {
    const writer = files.openWriter(outputPath);
    const stream = new WritableStream({ write: ({ data, position }) => writer.writeAt(position, data) });
    try {
        return await muxClip({
            ...clip,
            sceneSource: createFileSource(files, clip.scenePath),
            cameraSource: clip.cameraPath && createFileSource(files, clip.cameraPath),
            target: new StreamTarget(stream, { chunked: true, chunkSize: BUFFER_BYTES }),
        });
    } finally {
        writer.close();
    }
}

export async function readClipInfo(files, path) {
    const input = createClipInput(createFileSource(files, path));
    try {
        const videoTrack = await input.getPrimaryVideoTrack();
        const isLandscape = (await videoTrack.getDisplayWidth()) > (await videoTrack.getDisplayHeight());
        return {
            durationSec: await videoTrack.computeDuration(),
            orientation: isLandscape ? 'landscape' : 'portrait',
            hasAudio: (await input.getPrimaryAudioTrack()) !== null,
        };
    } finally {
        input.dispose();
    }
}
