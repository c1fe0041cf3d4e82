import { readFileSync } from 'node:fs';
import {
    BufferSource,
    BufferTarget,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Mp4OutputFormat,
    Output,
} from 'mediabunny';
import { createClipInput } from '../../src/recording/muxClip.js';

const readBytes = (path) => new Uint8Array(readFileSync(path));

/** 36 frames of 72x128 H.264 at 30 fps, with B-frames. */
export const SCENE_BYTES = readBytes('test/fixtures/clips/scene-b-frames.mp4');
/** 3.5 s of AAC beside a video track. */
export const CAMERA_BYTES = readBytes('test/fixtures/clips/camera.mov');
export const TONE_BYTES = readBytes('dev/samples/tone.m4a');

async function readPackets(track) {
    const packets = [];
    for await (const packet of track ? new EncodedPacketSink(track).packets() : []) {
        packets.push(packet);
    }
    return packets;
}

export async function parseClip(bytes) {
    const input = createClipInput(new BufferSource(bytes));
    const videoTrack = await input.getPrimaryVideoTrack();
    const audioTrack = await input.getPrimaryAudioTrack();
    return {
        videoTrack,
        audioTrack,
        videoPackets: await readPackets(videoTrack),
        audioPackets: await readPackets(audioTrack),
    };
}

/** Resolves to an H.264 file that repeats one key frame at 30 fps, each padded with `paddingBytes`. */
export async function createSceneClip(frameCount, paddingBytes = 0) {
    const {
        videoTrack,
        videoPackets: [keyPacket],
    } = await parseClip(SCENE_BYTES);
    const data = new Uint8Array(keyPacket.data.length + paddingBytes);
    data.set(keyPacket.data);
    const decoderConfig = await videoTrack.getDecoderConfig();
    const source = new EncodedVideoPacketSource('avc');
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new BufferTarget() });
    output.addVideoTrack(source);
    await output.start();
    for (let index = 0; index < frameCount; index++) {
        await source.add(keyPacket.clone({ data, timestamp: index / 30, duration: 1 / 30 }), { decoderConfig });
    }
    await output.finalize();
    return new Uint8Array(output.target.buffer);
}
