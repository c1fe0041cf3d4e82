function chooseFile() {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
        input.onchange = () => resolve(input.files[0]);
        input.oncancel = () => resolve(null);
        input.click();
    });
}

export function createFilePicker({ disk }) {
    return {
        async pickPhoto() {
            const file = await chooseFile();
            if (!file) {
                return null;
            }
            // The phone's picker also reports a size of 0 for a file that it cannot read.
            const { width, height } = await createImageBitmap(file).catch(() => ({ width: 0, height: 0 }));
            return { uri: disk.createTemporaryFile(new Uint8Array(await file.arrayBuffer())), width, height };
        },
    };
}
