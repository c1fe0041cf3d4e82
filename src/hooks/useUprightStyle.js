import useObservable from './useObservable.js';

/** Returns the style that keeps an icon upright while the portrait interface is held sideways. */
export default function useUprightStyle(surface) {
    const { rotationDegrees } = useObservable(surface);
    return { transform: [{ rotate: `${-rotationDegrees}deg` }] };
}
