import { useDialogs } from '../components/DialogProvider.js';
import { useServices } from '../components/ServicesProvider.js';

/** Returns `promptForSettings({ title, message })`, which explains a denied permission and offers the system settings. */
export default function useSettingsPrompt() {
    const { permissions } = useServices();
    const { confirmAction } = useDialogs();

    return async function promptForSettings({ title, message }) {
        if (await confirmAction({ title, message, confirmLabel: 'Open settings' })) {
            await permissions.openSettings();
        }
    };
}
