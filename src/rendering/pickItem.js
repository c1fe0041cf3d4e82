import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import { Matrix4, Ray, Vector3 } from 'three';
import { findNearestVisiblePixel } from '../imaging/findNearestVisiblePixel.js';
import { createQuad, setItemQuad } from './itemQuads.js';

// A touch this close to a visible pixel of the hit mask is on the drawing itself.
const DIRECT_HIT_MASK_PX = 1;

const quad = createQuad();
const normal = new Vector3();
const sceneToQuad = new Matrix4();
const quadRay = new Ray();

function intersectItem(item, sprite, { ray, toleranceRadians, timeMs }) {
    const { origin, right, up, frameIndex } = setItemQuad(quad, item, sprite, timeMs);
    sceneToQuad.makeBasis(right, up, normal.crossVectors(right, up)).setPosition(origin).invert();
    quadRay.copy(ray).applyMatrix4(sceneToQuad);
    const rayParameter = -quadRay.origin.z / quadRay.direction.z;
    if (!(rayParameter > 0 && rayParameter < Infinity)) {
        return null;
    }
    const { x, y } = quadRay.at(rayParameter, new Vector3());
    const point = origin.clone().addScaledVector(right, x).addScaledVector(up, y);
    const distance = point.distanceTo(ray.origin);

    const mask = sprite.hitMasks[frameIndex];
    const maskPoint = { x: (x + 0.5) * mask.width, y: (1 - y) * mask.height };
    const maskPxPerRadian = (distance * mask.width) / right.length();
    const nearest = findNearestVisiblePixel(mask, maskPoint, DIRECT_HIT_MASK_PX + toleranceRadians * maskPxPerRadian);
    if (!nearest) {
        return null;
    }
    const missPx = Math.hypot(nearest.x + 0.5 - maskPoint.x, nearest.y + 0.5 - maskPoint.y);
    return { item, point, distance, isDirect: missPx <= DIRECT_HIT_MASK_PX, missRadians: missPx / maskPxPerRadian };
}

/**
 * Returns { item, point } for the item whose visible pixels `ray` meets first, or else the one that it passes closest
 * to within `toleranceRadians`, or else undefined.
 */
export function pickItem({ items, spritesById, ...query }) {
    const hits = items
        .filter((item) => spritesById.has(item.refId))
        .map((item) => intersectItem(item, spritesById.get(item.refId), query))
        .filter(Boolean);
    const directHits = hits.filter((hit) => hit.isDirect);
    return (
        minBy(
            directHits.filter((hit) => hit.item.upright),
            'distance',
        ) ??
        maxBy(directHits, (hit) => items.indexOf(hit.item)) ??
        minBy(hits, 'missRadians')
    );
}
