import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../components/DialogProvider.js';

/**
 * Asks before the screen closes with unsaved work, by any means: its own button, Android's back or iOS's swipe.
 * While `interceptBack` is a function, going back calls it instead. The returned `allowLeaving()` ends both.
 */
export default function useLeaveGuard({ isModified, noun, interceptBack }) {
    const navigation = useNavigation();
    const { confirmAction } = useDialogs();
    const isLeavingAllowedRef = useRef(false);

    const confirmDiscard = () =>
        confirmAction({
            title: 'Discard changes?',
            message: `This ${noun} has changes that are not saved.`,
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
        });

    usePreventRemove(isModified || Boolean(interceptBack), async ({ data }) => {
        if (interceptBack && !isLeavingAllowedRef.current) {
            interceptBack();
        } else if (isLeavingAllowedRef.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return function allowLeaving() {
        isLeavingAllowedRef.current = true;
    };
}
