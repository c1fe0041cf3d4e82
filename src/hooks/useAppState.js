import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
}

/** Returns 'active', 'inactive' or 'background'. */
export default function useAppState() {
    return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
