import {
    BufferSource,
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacketSink,
    MovOutputFormat,
    Output,
} from 'mediabunny';
import { createClipInput } from '../../src/recording/muxClip.js';

/**
 * Resolves to the bytes of a QuickTime file with `durationSec` of AAC sound. Chromium cannot encode AAC, so one
 * packet of samples/tone.m4a is repeated. Its 375 Hz tone has a whole number of periods per packet.
 */
export async function createCameraClip(toneBytes, durationSec) {
    const track = await createClipInput(new BufferSource(toneBytes)).getPrimaryAudioTrack();
    const packet = await new EncodedPacketSink(track).getPacket(0.5);
    const decoderConfig = await track.getDecoderConfig();
    const source = new EncodedAudioPacketSource('aac');
    const output = new Output({ format: new MovOutputFormat(), target: new BufferTarget() });
    output.addAudioTrack(source);
    await output.start();
    for (let index = 0; index * packet.duration < durationSec; index++) {
        await source.add(packet.clone({ timestamp: index * packet.duration }), { decoderConfig });
    }
    await output.finalize();
    return new Uint8Array(output.target.buffer);
}

/** Returns SceneCamera's recordClip and stopClip. */
export function createFakeClipRecorder(files, toneBytes) {
    let resolveStop = null;
    return {
        async recordClip() {
            const startMs = performance.now();
            await new Promise((resolve) => {
                resolveStop = resolve;
            });
            return files.disk.createTemporaryFile(
                await createCameraClip(toneBytes, (performance.now() - startMs) / 1000),
            );
        },
        stopClip: () => resolveStop(),
    };
}
