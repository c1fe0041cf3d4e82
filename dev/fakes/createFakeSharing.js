/** Appends every file that leaves the app to `sentFiles`, as { target, uri, mimeType }. */
export function createFakeSharing(options) {
    const sentFiles = [];
    return {
        sentFiles,
        async shareFile(uri, mimeType) {
            if (options.share === 'failure') {
                throw new Error('Option share is failure');
            }
            if (options.share === 'success') {
                sentFiles.push({ target: 'shareSheet', uri, mimeType });
            }
        },
        async saveToGallery(uri) {
            sentFiles.push({ target: 'gallery', uri });
        },
        isInstagramInstalled: async () => options.instagram !== 'absent',
        async shareToInstagramStory(uri) {
            if (options.instagram !== 'installed') {
                throw new Error(`Option instagram is ${options.instagram}`);
            }
            sentFiles.push({ target: 'instagram', uri });
        },
    };
}
