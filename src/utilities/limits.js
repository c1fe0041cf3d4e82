export const MAX_NAME_LENGTH = 40;

export const MAX_PHOTO_MEGAPIXELS = 65;
export const CAPTURE_SIDE_PX = 1024;
export const THUMBNAIL_SIDE_PX = 512;
export const MIN_FOREGROUND_RATIO = 0.005;

export const MIN_BRUSH_SIZE_PX = 4;
export const MAX_BRUSH_SIZE_PX = 64;
export const MAX_UNDO_STEPS = 30;

export const MIN_FRAME_COUNT = 2;
export const MAX_FRAME_COUNT = 60;
export const MIN_FPS = 1;
export const MAX_FPS = 24;

export const MAX_SCENE_ITEMS = 50;
export const MIN_ITEM_SCALE = 0.1;
export const MAX_ITEM_SCALE = 10;

export const MAX_CLIP_DURATION_MS = 60000;
export const MIN_FREE_BYTES_TO_RECORD = 200e6;
export const MAX_STORY_DURATION_SEC = 20;
