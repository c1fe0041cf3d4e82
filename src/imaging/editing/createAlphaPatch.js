/**
 * Records the alpha changes of one stroke, for undo and redo. It stores only the pixels that changed, at five bytes
 * each, so a long stroke across blank paper costs nothing.
 */
export function createAlphaPatch({ alphaPlane, setAlpha }) {
    const alpha = alphaPlane.data;
    let indices = [];
    let values = [];

    return {
        writeAlpha(index, value) {
            indices.push(index);
            values.push(alpha[index]);
            setAlpha(index, value);
        },

        isEmpty: () => indices.length === 0,

        finishRecording() {
            indices = new Int32Array(indices);
            values = new Uint8Array(values);
        },

        /** Exchanges the stored values with the current ones, last write first. A second call reverts the first. */
        swapValues() {
            indices.reverse();
            values.reverse();
            for (let entry = 0, entryCount = indices.length; entry < entryCount; entry++) {
                const currentValue = alpha[indices[entry]];
                setAlpha(indices[entry], values[entry]);
                values[entry] = currentValue;
            }
        },
    };
}
