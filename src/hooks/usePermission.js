import { useEffect, useState } from 'react';
import { useServices } from '../components/ServicesProvider.js';
import useAppState from './useAppState.js';

/**
 * Asks for a permission once `shouldRequest` is true, and returns whether it is granted, or null until the answer.
 * It checks again whenever the app returns to the foreground, as it does from the system settings.
 */
export default function usePermission(name, shouldRequest = true) {
    const { permissions } = useServices();
    const [isGranted, setIsGranted] = useState(null);
    const shouldRecheck = useAppState() === 'active' && isGranted === false;

    useEffect(() => {
        if (shouldRequest) {
            permissions.requestPermission(name).then(setIsGranted);
        }
    }, [name, permissions, shouldRequest]);

    useEffect(() => {
        if (shouldRecheck) {
            permissions.hasPermission(name).then(setIsGranted);
        }
    }, [name, permissions, shouldRecheck]);

    return isGranted;
}
