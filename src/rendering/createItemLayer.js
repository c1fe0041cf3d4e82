import { MAX_SCENE_ITEMS } from '../utilities/limits.js';
import { createQuadBatches } from './createQuadBatches.js';
import { createQuad, setItemQuad, setShadowQuad } from './itemQuads.js';

const SHADOW_STYLE = { isOnSurface: 1, isShadow: 1 };
const FLAT_STYLE = { isOnSurface: 1, isShadow: 0 };
const UPRIGHT_STYLE = { isOnSurface: 0, isShadow: 0 };

/** Draws the items and their shadows: flat items first, then the shadows that fall on them, then far to near. */
export function createItemLayer() {
    const { meshes, addQuad, commitQuads } = createQuadBatches(2 * MAX_SCENE_ITEMS);
    const entryPool = Array.from({ length: MAX_SCENE_ITEMS }, () => ({
        quad: createQuad(),
        item: null,
        sprite: null,
        distanceSquared: 0,
    }));
    const uprightEntries = [];
    const shadowQuad = createQuad();

    function addShadow({ item, quad, sprite }) {
        if (item.shadow) {
            addQuad(setShadowQuad(shadowQuad, quad, item.upright), sprite, SHADOW_STYLE);
        }
    }

    function updateItems({ items, spritesById, cameraPosition, timeMs }) {
        uprightEntries.length = 0;
        items.forEach((item, index) => {
            const entry = entryPool[index];
            entry.item = item;
            entry.sprite = spritesById.get(item.refId);
            if (!entry.sprite) {
                return;
            }
            setItemQuad(entry.quad, item, entry.sprite, timeMs);
            if (item.upright) {
                entry.distanceSquared = (item.x - cameraPosition.x) ** 2 + (item.z - cameraPosition.z) ** 2;
                uprightEntries.push(entry);
            } else {
                addShadow(entry);
                addQuad(entry.quad, entry.sprite, FLAT_STYLE);
            }
        });
        uprightEntries.sort((a, b) => b.distanceSquared - a.distanceSquared);
        uprightEntries.forEach(addShadow);
        uprightEntries.forEach(({ quad, sprite }) => addQuad(quad, sprite, UPRIGHT_STYLE));
        commitQuads();
    }

    return { meshes, updateItems };
}
