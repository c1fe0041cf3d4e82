import sumBy from 'lodash/sumBy.js';
import { computeFrameLayout } from '../utilities/computeFrameLayout.js';
import { getLongSide } from '../utilities/geometry.js';

// With the camera's two frames of 8.3 MB each, textures stay under 192 MB.
const SPRITE_BUDGET_BYTES = 170e6;
// The smallest texture size that OpenGL ES 3 guarantees.
const MAX_SHEET_SIDE_PX = 2048;
const SHEET_SIDE_STEP = 0.8;
const FRAME_SCALE_STEP = 0.97;
const PADDING_FRACTION = 0.04;
const BYTES_PER_MIPMAPPED_TEXEL = (4 * 4) / 3;

function layOutSheet(frames, scale) {
    const { width, height, rects } = computeFrameLayout(frames, scale);
    const padding = Math.ceil(PADDING_FRACTION * Math.max(width, height));
    const [pitchX, pitchY] = [width + 2 * padding, height + 2 * padding];
    const columnCount = Math.min(frames.length, Math.max(1, Math.round(Math.sqrt((frames.length * pitchY) / pitchX))));
    const cells = frames.map((_, index) => ({
        x: (index % columnCount) * pitchX + padding,
        y: Math.floor(index / columnCount) * pitchY + padding,
        width,
        height,
    }));
    const sheetSize = { width: columnCount * pitchX, height: Math.ceil(frames.length / columnCount) * pitchY };
    return { scale, sheetSize, padding, cells, frameRects: rects };
}

function planSheet(source, maxSidePx) {
    let layout = layOutSheet(source.frames, 1);
    while (getLongSide(layout.sheetSize) > maxSidePx) {
        layout = layOutSheet(
            source.frames,
            layout.scale * Math.min(FRAME_SCALE_STEP, maxSidePx / getLongSide(layout.sheetSize)),
        );
    }
    return { source, ...layout };
}

export function getTextureBytes(plans) {
    return sumBy(plans, ({ sheetSize }) => sheetSize.width * sheetSize.height * BYTES_PER_MIPMAPPED_TEXEL);
}

/**
 * Lays out one sheet of frames per sprite source, at the highest resolution that fits SPRITE_BUDGET_BYTES.
 * A plan has one equally sized cell per frame, and `frameRects` gives each frame's position within its cell.
 */
export function planSpriteSheets(sources) {
    for (let doodleSidePx = MAX_SHEET_SIDE_PX; ; doodleSidePx *= SHEET_SIDE_STEP) {
        // Motion hides detail, so a sheet's area grows only with the square root of its frame count.
        const getMaxSide = ({ frames }) => Math.min(MAX_SHEET_SIDE_PX, doodleSidePx * frames.length ** 0.25);
        const plans = sources.map((source) => planSheet(source, getMaxSide(source)));
        if (getTextureBytes(plans) <= SPRITE_BUDGET_BYTES) {
            return plans;
        }
    }
}
