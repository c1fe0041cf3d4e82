import max from 'lodash/max.js';
import { DataTexture, LinearFilter, LinearMipmapLinearFilter } from 'three';
import { createBitmap, pasteBitmap } from '../imaging/bitmap.js';
import { premultiplyAlpha } from '../imaging/premultiplyAlpha.js';
import { getLongSide, limitSize } from '../utilities/geometry.js';

const LONG_SIDE_METERS = 0.15;
const HIT_MASK_SIDE_PX = 96;
const ANISOTROPY = 4;

/** Reduces a frame's alpha to a plane that covers its cell. Taking the maximum keeps the thinnest line. */
function createHitMask({ width, height, data }, frameRect, cell) {
    const size = limitSize(cell, HIT_MASK_SIDE_PX);
    const mask = new Uint8Array(size.width * size.height);
    const columnsByX = Int32Array.from({ length: width }, (_, x) => ((frameRect.x + x) * size.width) / cell.width);
    for (let y = 0, offset = 3; y < height; y++) {
        const rowStart = Math.floor(((frameRect.y + y) * size.height) / cell.height) * size.width;
        for (let x = 0; x < width; x++, offset += 4) {
            if (data[offset] !== 0 && data[offset] > mask[rowStart + columnsByX[x]]) {
                mask[rowStart + columnsByX[x]] = data[offset];
            }
        }
    }
    return { ...size, data: mask };
}

function createSheetTexture({ width, height, data }) {
    const texture = new DataTexture(data, width, height);
    texture.generateMipmaps = true;
    texture.minFilter = LinearMipmapLinearFilter;
    texture.magFilter = LinearFilter;
    texture.anisotropy = ANISOTROPY;
    texture.needsUpdate = true;
    // The GPU holds the pixels after the upload. A new context builds its sprites from the files again.
    texture.onUpdate = () => {
        texture.image.data = null;
    };
    return texture;
}

/** Decodes a plan's frames one at a time into one texture. `decodeFrame(frame, size)` resolves to a bitmap. */
export async function buildSprite({ source, sheetSize, padding, cells, frameRects }, decodeFrame) {
    const sheet = createBitmap(sheetSize);
    const hitMasks = [];
    for (const [index, frame] of source.frames.entries()) {
        const [cell, frameRect] = [cells[index], frameRects[index]];
        const bitmap = await decodeFrame(frame, frameRect);
        pasteBitmap(premultiplyAlpha(bitmap), sheet, { x: cell.x + frameRect.x, y: cell.y + frameRect.y });
        hitMasks.push(createHitMask(bitmap, frameRect, cell));
    }
    const metersPerTexel = LONG_SIDE_METERS / getLongSide(cells[0]);
    return {
        texture: createSheetTexture(sheet),
        playback: source.playback,
        widthMeters: cells[0].width * metersPerTexel,
        heightMeters: cells[0].height * metersPerTexel,
        peakAlpha: max(hitMasks.map((mask) => max(mask.data))) / 255,
        sheetSize,
        padding,
        cells,
        hitMasks,
    };
}
