// Paths are relative to the document directory, and made of ids only.
export const FILE_DIRECTORIES = ['doodles', 'scenes', 'videos', 'recordings'];
const PATH_FIELDS = ['imagePath', 'thumbPath', 'path', 'scenePath', 'cameraPath'];

/** Each saved `revision` has its own files, so an edit never overwrites a drawing and no image cache goes stale. */
export function getDoodlePaths(id, revision) {
    return { imagePath: `doodles/${id}_${revision}.png`, thumbPath: `doodles/${id}_${revision}.thumb.png` };
}

export function getScenePaths(id, revision) {
    return { thumbPath: `scenes/${id}_${revision}.thumb.png` };
}

export function getVideoPaths(id) {
    return { path: `videos/${id}.mp4`, thumbPath: `videos/${id}.thumb.png` };
}

export function getPendingClipPaths(id) {
    const { thumbPath } = getVideoPaths(id);
    return { scenePath: `recordings/${id}.scene.mp4`, cameraPath: `recordings/${id}.camera`, thumbPath };
}

export function getRecordPaths(record) {
    return PATH_FIELDS.map((field) => record[field]).filter(Boolean);
}

export function listStoredPaths(files) {
    return FILE_DIRECTORIES.flatMap((directory) => files.listPaths(directory));
}
