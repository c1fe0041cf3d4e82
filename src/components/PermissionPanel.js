import Button from './Button.js';
import EmptyState from './EmptyState.js';
import { useServices } from './ServicesProvider.js';

export default function PermissionPanel({ children }) {
    const { permissions } = useServices();
    return (
        <EmptyState
            isDark
            icon="camera-off"
            title="Paperling needs the camera"
            message="It copies your drawings and stands them on your table. Pictures stay on this phone. Allow the camera in your phone’s settings."
        >
            <Button label="Open settings" onPress={() => permissions.openSettings()} />
            {children}
        </EmptyState>
    );
}
