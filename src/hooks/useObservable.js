import { useSyncExternalStore } from 'react';

/** Returns the current state of an object made with createObservable. */
export default function useObservable({ subscribe, getState }) {
    return useSyncExternalStore(subscribe, getState);
}
