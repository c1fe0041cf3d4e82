import useNameForm from '../hooks/useNameForm.js';
import Dialog from './Dialog.js';
import NameField from './NameField.js';

export default function NameDialog({ title, name, defaultName, onClose }) {
    const { control, handleSubmit } = useNameForm(name);
    const submitName = handleSubmit((values) => onClose(values.name));
    return (
        <Dialog title={title} confirmLabel="Save" onConfirm={submitName} onCancel={() => onClose(null)}>
            <NameField control={control} placeholder={defaultName} autoFocus onSubmitEditing={submitName} />
        </Dialog>
    );
}
