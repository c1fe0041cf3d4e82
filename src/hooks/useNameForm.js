import { useForm } from 'react-hook-form';

/** The form behind a NameField. */
export default function useNameForm(name) {
    const { control, handleSubmit, formState } = useForm({ defaultValues: { name }, mode: 'onChange' });
    return { control, handleSubmit, isNameModified: formState.isDirty };
}
