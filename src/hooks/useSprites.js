import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSpriteSource } from '../store/selectors.js';
import useObservable from './useObservable.js';

/** Gives the renderer a sprite for every record that the scene uses. Returns the number of items that have none. */
export default function useSprites({ model, graphics }) {
    const { items } = useObservable(model);
    const { renderer } = useObservable(graphics);
    const [failedIds, setFailedIds] = useState([]);
    const sources = useSelector(
        (state) =>
            uniqBy(items, 'refId')
                .map(({ kind, refId }) => selectSpriteSource(state, kind, refId))
                .filter(Boolean),
        isEqual,
    );

    useEffect(() => {
        renderer?.setSpriteSources(sources).then(setFailedIds);
    }, [renderer, sources]);

    return items.filter(({ refId }) => failedIds.includes(refId) || !sources.some((source) => source.id === refId))
        .length;
}
