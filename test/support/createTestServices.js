import { createFakeDevice } from '../../dev/fakes/createFakeDevice.js';
import { createFakeFiles } from '../../dev/fakes/createFakeFiles.js';
import { createFakePermissions } from '../../dev/fakes/createFakePermissions.js';
import { createFakeSharing } from '../../dev/fakes/createFakeSharing.js';
import { DEFAULT_OPTIONS } from '../../dev/options.js';
import { createSceneClip } from './clips.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { createSharpCodec } from './createSharpCodec.js';

function createFrameCountingRecorder({ disk }) {
    let session = null;
    return {
        async startSession({ outputUri }) {
            session = { outputUri, frameCount: 0 };
        },
        async captureFrame() {
            session.frameCount++;
        },
        finishSession: async () => disk.writeUri(session.outputUri, await createSceneClip(session.frameCount)),
        async cancelSession() {
            session = null;
        },
    };
}

/** Every service that has no view. Passing an earlier result's `storage` simulates a restart of the same phone. */
export function createTestServices({
    storage = { values: new Map(), contents: new Map() },
    rootUri = 'file:///documents',
    ...optionOverrides
} = {}) {
    const options = { ...DEFAULT_OPTIONS, ...optionOverrides };
    const files = createFakeFiles({ options, contents: storage.contents, createUri: (path) => `${rootUri}/${path}` });
    return {
        options,
        storage,
        device: createFakeDevice(),
        files,
        imageCodec: createSharpCodec(files),
        permissions: createFakePermissions(options),
        recordStorage: createMemoryStorage(storage.values),
        sharing: createFakeSharing(options),
        viewRecorder: createFrameCountingRecorder(files),
    };
}
