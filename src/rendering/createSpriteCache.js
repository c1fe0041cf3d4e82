import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import { buildSprite } from './buildSprite.js';
import { planSpriteSheets } from './planSpriteSheets.js';

/** Holds one sprite per doodle or animation in the scene, which all of its copies share. */
export function createSpriteCache({ decodeFrame, uploadTexture }) {
    const spritesById = new Map();
    let latestPlans = [];
    let lastLoad = Promise.resolve();

    function removeSprite(id) {
        spritesById.get(id)?.texture.dispose();
        spritesById.delete(id);
    }

    const isRequested = (plan) => latestPlans.some((latestPlan) => isEqual(latestPlan, plan));

    async function loadSprite(plan) {
        const { id } = plan.source;
        if (!isRequested(plan) || isEqual(spritesById.get(id)?.plan, plan)) {
            return;
        }
        const sprite = await buildSprite(plan, decodeFrame);
        if (isRequested(plan)) {
            removeSprite(id);
            uploadTexture(sprite.texture);
            spritesById.set(id, { ...sprite, plan });
        }
    }

    async function loadSprites(plans) {
        const failedIds = [];
        // Loaded sprites shrink before a new one arrives, so the total never passes the budget.
        for (const plan of sortBy(plans, ({ source }) => !spritesById.has(source.id))) {
            try {
                await loadSprite(plan);
            } catch (error) {
                console.warn(`Building the sprite of record ${plan.source.id} failed`, error);
                failedIds.push(plan.source.id);
            }
        }
        return failedIds;
    }

    /** Makes the cache hold exactly `sources`. Resolves to the ids of those whose files could not be read. */
    function setSources(sources) {
        const plans = planSpriteSheets(sources);
        latestPlans = plans;
        [...spritesById.keys()].filter((id) => !sources.some((source) => source.id === id)).forEach(removeSprite);
        lastLoad = lastLoad.then(() => loadSprites(plans));
        return lastLoad;
    }

    return { spritesById, setSources, waitForSprites: () => lastLoad };
}
