import useObservable from '../../hooks/useObservable.js';
import { formatCount } from '../../utilities/format.js';
import Banner from '../Banner.js';
import Button from '../Button.js';

function getHint({ status, isAnchored }, { items, isModified }, isTrayEmpty) {
    if (!isAnchored) {
        return 'Move your phone slowly to find a surface';
    }
    if (status === 'limited') {
        return 'Lost the surface. Point back at it and move slowly';
    }
    if (items.length === 0) {
        return isTrayEmpty ? 'Copy a doodle to place it here' : 'Tap the surface to place your doodle';
    }
    const isFirstItemUntouched = isModified && items.length === 1 && items[0].scale === 1 && items[0].motion === 'none';
    return isFirstItemUntouched ? 'Drag, pinch or twist it. Hold it for more' : null;
}

export default function SceneHints({ controller, isPreview, isTrayEmpty, missingItemCount }) {
    const surfaceState = useObservable(controller.surface);
    const hint = getHint(surfaceState, useObservable(controller.model), isTrayEmpty);
    return (
        <>
            {isPreview && <Banner tone="warning" message="This device cannot show AR scenes" />}
            {missingItemCount > 0 && (
                <Banner
                    tone="warning"
                    message={`${formatCount(missingItemCount, 'item')} not shown because a picture is missing`}
                />
            )}
            {hint && <Banner tone="hint" message={hint} />}
            {surfaceState.hasSearchTimedOut && (
                <Button variant="accent" label="Place anyway" onPress={controller.surface.anchorScene} />
            )}
        </>
    );
}
