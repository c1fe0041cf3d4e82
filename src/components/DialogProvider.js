import { createContext, useContext, useMemo, useState } from 'react';
import ConfirmDialog from './ConfirmDialog.js';
import NameDialog from './NameDialog.js';

const DialogContext = createContext(null);

/** `confirmAction(props)` resolves to a boolean. `promptForName(props)` resolves to the text, or to null on cancel. */
export const useDialogs = () => useContext(DialogContext);

export default function DialogProvider({ children }) {
    const [dialog, setDialog] = useState(null);
    const dialogs = useMemo(() => {
        function openDialog(Component, props) {
            return new Promise((resolve) => {
                function closeDialog(result) {
                    setDialog(null);
                    resolve(result);
                }
                setDialog(<Component {...props} onClose={closeDialog} />);
            });
        }
        return {
            confirmAction: (props) => openDialog(ConfirmDialog, props),
            promptForName: (props) => openDialog(NameDialog, props),
        };
    }, []);

    return (
        <DialogContext value={dialogs}>
            {children}
            {dialog}
        </DialogContext>
    );
}
