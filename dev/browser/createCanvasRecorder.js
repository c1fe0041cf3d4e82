import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';
import { View } from 'react-native';

const VIEW_ID = 'recorded-view';

function RecordedView(props) {
    return <View id={VIEW_ID} {...props} />;
}

/** Encodes the GL canvas with WebCodecs. Like the phone's recorder, it stamps frame i with i / fps. */
export function createCanvasRecorder({ disk }) {
    let session = null;

    async function startSession({ outputUri, width, height, fps, bitrate }) {
        const glCanvas = document.querySelector(`#${VIEW_ID} canvas`);
        const gl = glCanvas.getContext('webgl2');
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
        const source = new CanvasSource(canvas, { codec: 'avc', bitrate });
        const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
        output.addVideoTrack(source);
        session = { gl, source, output, outputUri, fps, frameCount: 0, endFrame: gl.endFrameEXP };
        // The browser clears a GL canvas once it is shown, so each frame is copied as it ends.
        await new Promise((resolve) => {
            gl.endFrameEXP = () => resolve(context.drawImage(glCanvas, 0, 0, width, height));
        });
        await output.start();
    }

    function endSession() {
        session.gl.endFrameEXP = session.endFrame;
        return session;
    }

    return {
        RecordedView,
        startSession,
        captureFrame: () => session.source.add(session.frameCount++ / session.fps, 1 / session.fps),
        async finishSession() {
            const { output, outputUri } = endSession();
            await output.finalize();
            await disk.writeUri(outputUri, new Uint8Array(output.target.buffer));
        },
        cancelSession: () => endSession().output.cancel(),
    };
}
