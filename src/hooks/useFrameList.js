import uniqueId from 'lodash/uniqueId.js';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../components/ServicesProvider.js';
import { alignFrame } from '../imaging/alignFrame.js';
import { selectRecord } from '../store/selectors.js';

const ORIGIN = { x: 0, y: 0 };

const createFrame = (doodleId, offset) => ({ key: uniqueId('frame'), doodleId, offset });
const addVectors = (a, b) => ({ x: a.x + b.x, y: a.y + b.y });

/** The Animator's filmstrip: frames of { key, doodleId, offset }, and the selected one. */
export default function useFrameList({ frameIds, frameOffsets }) {
    const { files, imageCodec } = useServices();
    const store = useStore();
    const [frames, setFrames] = useState(() => frameIds.map((id, index) => createFrame(id, frameOffsets[index])));
    const [selectedKey, setSelectedKey] = useState(null);
    const selectedIndex = Math.max(
        0,
        frames.findIndex((frame) => frame.key === selectedKey),
    );
    const selectedFrame = frames[selectedIndex];

    /** Resolves to null for a doodle whose file is missing. */
    async function decodeDoodle(doodleId) {
        const imagePath = selectRecord(store.getState(), 'doodle', doodleId)?.imagePath;
        return imagePath && files.hasFile(imagePath) ? imageCodec.decodeImage(files.getUri(imagePath)) : null;
    }

    /** Aligns each new frame to the one before it. No more than two bitmaps are in memory at a time. */
    async function appendDoodles(doodleIds) {
        let offset = frames.at(-1)?.offset ?? ORIGIN;
        let previousBitmap = await decodeDoodle(frames.at(-1)?.doodleId);
        for (const doodleId of doodleIds) {
            const bitmap = await decodeDoodle(doodleId);
            offset = addVectors(offset, bitmap && previousBitmap ? alignFrame(bitmap, previousBitmap) : ORIGIN);
            previousBitmap = bitmap;
            const frame = createFrame(doodleId, offset);
            setFrames((currentFrames) => [...currentFrames, frame]);
            setSelectedKey(frame.key);
        }
    }

    const replaceSelectedFrame = (...replacements) =>
        setFrames(frames.flatMap((frame) => (frame === selectedFrame ? replacements : [frame])));

    function duplicateFrame() {
        const copy = createFrame(selectedFrame.doodleId, selectedFrame.offset);
        replaceSelectedFrame(selectedFrame, copy);
        setSelectedKey(copy.key);
    }

    function deleteFrame() {
        replaceSelectedFrame();
        setSelectedKey((frames[selectedIndex + 1] ?? frames[selectedIndex - 1])?.key);
    }

    return {
        frames,
        selectedIndex,
        selectFrame: setSelectedKey,
        reorderFrames: setFrames,
        appendDoodles,
        duplicateFrame,
        deleteFrame,
        nudgeFrame: (shift) =>
            replaceSelectedFrame({ ...selectedFrame, offset: addVectors(selectedFrame.offset, shift) }),
    };
}
