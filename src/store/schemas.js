// The data model at format version 1. docs/storage.md describes each field.
import * as v from 'valibot';
import {
    MAX_FPS,
    MAX_FRAME_COUNT,
    MAX_ITEM_SCALE,
    MAX_SCENE_ITEMS,
    MIN_FPS,
    MIN_FRAME_COUNT,
    MIN_ITEM_SCALE,
} from '../utilities/limits.js';

const id = v.pipe(v.string(), v.uuid());
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const relativePath = v.pipe(v.string(), v.regex(/^[a-z]+\/[\w-]+(\.\w+)+$/));
const pixelCount = v.pipe(v.number(), v.integer(), v.minValue(1));
const finiteNumber = v.pipe(v.number(), v.finite());
const filter = v.picklist(['line', 'fill', 'color']);
const fps = v.pipe(v.number(), v.integer(), v.minValue(MIN_FPS), v.maxValue(MAX_FPS));
const counter = v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);
const namedRecordFields = { id, name: v.string(), defaultName: v.string(), createdAt: timestamp, updatedAt: timestamp };

export const doodleSchema = v.object({
    ...namedRecordFields,
    imagePath: relativePath,
    thumbPath: relativePath,
    filter,
    width: pixelCount,
    height: pixelCount,
});

export const animationSchema = v.pipe(
    v.object({
        ...namedRecordFields,
        frameIds: v.pipe(v.array(id), v.minLength(MIN_FRAME_COUNT), v.maxLength(MAX_FRAME_COUNT)),
        frameOffsets: v.array(v.object({ x: finiteNumber, y: finiteNumber })),
        fps,
        playMode: v.picklist(['loop', 'pingpong']),
    }),
    v.check(
        ({ frameIds, frameOffsets }) => frameIds.length === frameOffsets.length,
        'frameIds and frameOffsets differ in length',
    ),
);

const sceneItemSchema = v.object({
    id,
    kind: v.picklist(['doodle', 'animation']),
    refId: id,
    x: finiteNumber,
    y: finiteNumber,
    z: finiteNumber,
    rotationY: finiteNumber,
    scale: v.pipe(v.number(), v.minValue(MIN_ITEM_SCALE), v.maxValue(MAX_ITEM_SCALE)),
    upright: v.boolean(),
    shadow: v.boolean(),
    motion: v.picklist(['none', 'wobble', 'hop', 'sway']),
});

export const sceneSchema = v.object({
    ...namedRecordFields,
    thumbPath: relativePath,
    items: v.pipe(v.array(sceneItemSchema), v.maxLength(MAX_SCENE_ITEMS)),
});

export const videoSchema = v.object({
    ...namedRecordFields,
    path: relativePath,
    thumbPath: relativePath,
    durationSec: finiteNumber,
    orientation: v.picklist(['portrait', 'landscape']),
    hasAudio: v.boolean(),
    sceneId: v.nullable(id),
    savedToGallery: v.boolean(),
});

export const pendingClipSchema = v.object({
    id,
    sceneId: v.nullable(id),
    scenePath: relativePath,
    cameraPath: v.nullable(relativePath),
    thumbPath: relativePath,
    frameTimesMs: v.array(finiteNumber),
    durationMs: finiteNumber,
    audioEndMs: finiteNumber,
    rotationDegrees: v.picklist([0, 90, 270]),
});

export const tutorialProgressSchema = v.object({
    lessonId: v.string(),
    completed: v.boolean(),
    completedAt: v.nullable(timestamp),
});

export const settingsSchema = v.object({
    defaultFilter: v.fallback(filter, 'line'),
    defaultFps: v.fallback(fps, 8),
    shadowsDefault: v.fallback(v.boolean(), true),
    videoQuality: v.fallback(v.picklist([720, 1080]), 720),
});

export const nameCountersSchema = v.object({ doodle: counter, animation: counter, scene: counter, video: counter });
