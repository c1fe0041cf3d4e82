import {
    EncodedAudioPacketSource,
    EncodedPacketSink,
    EncodedVideoPacketSource,
    Input,
    MP4,
    Mp4OutputFormat,
    Output,
    QTFF,
} from 'mediabunny';
import UserFacingError from '../utilities/UserFacingError.js';
import { computeFrameIntervals } from './computeFrameIntervals.js';

export class UnreadableClipError extends UserFacingError {
    constructor(cause) {
        super(`sceneSource has no readable video: ${cause.message}`, 'The recording was damaged.', { cause });
    }
}

export const createClipInput = (source) => new Input({ source, formats: [MP4, QTFF] });

/** Returns the scene's video as { source, decoderConfig, packets }, with each packet moved to its capture time. */
async function openVideoStream(input, frameTimesMs, durationMs) {
    const track = await input.getPrimaryVideoTrack();
    const sink = new EncodedPacketSink(track);
    const timestamps = [];
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
        timestamps.push(packet.timestamp);
    }
    // Packets are stored in decode order, which differs from presentation order when the encoder uses B-frames.
    timestamps.sort((a, b) => a - b);
    const intervals = computeFrameIntervals(frameTimesMs, timestamps.length, durationMs);
    const intervalsByTimestamp = new Map(timestamps.map((timestamp, index) => [timestamp, intervals[index]]));

    async function* readPackets() {
        for await (const packet of sink.packets()) {
            yield packet.clone(intervalsByTimestamp.get(packet.timestamp));
        }
    }
    const source = new EncodedVideoPacketSource(await track.getCodec());
    return { source, decoderConfig: await track.getDecoderConfig(), packets: readPackets() };
}

/** Returns the camera's audio in the same shape, shifted to end at `audioEndMs` and cut to the clip. */
async function openAudioStream(input, audioEndMs, durationMs) {
    const track = await input.getPrimaryAudioTrack();
    if (!track) {
        return null;
    }
    const shiftSec = audioEndMs / 1000 - (await track.computeDuration());
    // A minute of AAC is about 1 MB. Reading it whole finds a damaged file before any output is written.
    const packets = [];
    for await (const packet of new EncodedPacketSink(track).packets()) {
        const timestamp = packet.timestamp + shiftSec;
        if (timestamp >= 0 && timestamp + packet.duration / 2 <= durationMs / 1000) {
            // packet.data is a view that would keep the whole read buffer alive.
            packets.push(packet.clone({ timestamp, data: packet.data.slice() }));
        }
    }
    if (packets.length === 0) {
        return null;
    }
    const source = new EncodedAudioPacketSource(await track.getCodec());
    return { source, decoderConfig: await track.getDecoderConfig(), packets };
}

/** Writes both streams in timestamp order, so that the muxer queues neither. Returns the video's end in seconds. */
async function writeInterleaved(video, audio) {
    const audioPackets = audio?.packets ?? [];
    let audioIndex = 0;
    async function writeAudioUntil(timeSec) {
        for (; audioIndex < audioPackets.length && audioPackets[audioIndex].timestamp <= timeSec; audioIndex++) {
            await audio.source.add(audioPackets[audioIndex], { decoderConfig: audio.decoderConfig });
            if (audioIndex === audioPackets.length - 1) {
                audio.source.close();
            }
        }
    }

    // The muxer holds every packet back until each track has one, so the first audio packet goes first.
    await writeAudioUntil(audioPackets[0]?.timestamp);
    let endSec = 0;
    for await (const packet of video.packets) {
        await writeAudioUntil(packet.timestamp);
        await video.source.add(packet, { decoderConfig: video.decoderConfig });
        endSec = Math.max(endSec, packet.timestamp + packet.duration);
    }
    await writeAudioUntil(Infinity);
    return endSec;
}

/**
 * Joins the picture of `sceneSource` and the sound of `cameraSource` in an MP4, without re-encoding.
 * `frameTimesMs[i]` is the capture time of the i-th frame in presentation order, from 0. The sound is aligned to end
 * at `audioEndMs`. A `cameraSource` that is null or unreadable gives a silent clip. `rotationDegrees` is clockwise.
 */
export async function muxClip({
    sceneSource,
    frameTimesMs,
    durationMs,
    cameraSource,
    audioEndMs,
    rotationDegrees,
    target,
}) {
    const sceneInput = createClipInput(sceneSource);
    const cameraInput = cameraSource && createClipInput(cameraSource);
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
    try {
        const video = await openVideoStream(sceneInput, frameTimesMs, durationMs).catch((cause) => {
            throw new UnreadableClipError(cause);
        });
        const audio = cameraInput && (await openAudioStream(cameraInput, audioEndMs, durationMs).catch(() => null));
        output.addVideoTrack(video.source, { rotation: rotationDegrees });
        if (audio) {
            output.addAudioTrack(audio.source);
        }
        await output.start();
        const durationSec = await writeInterleaved(video, audio);
        await output.finalize();
        return { durationSec, hasAudio: Boolean(audio) };
    } finally {
        sceneInput.dispose();
        cameraInput?.dispose();
    }
}
