import { useEffect } from 'react';
import CaptureFlow from '../components/Copy/CaptureFlow.js';
import { useDraft } from '../components/DraftProvider.js';
import usePhoto from '../hooks/usePhoto.js';

/** Params: `isForScene`, when the AR scene beneath is waiting for the new doodle. */
export default function Copy({ navigation, route }) {
    const [, setDraft] = useDraft();
    const photoState = usePhoto();
    useEffect(() => () => setDraft(null), [setDraft]);

    function openEditor({ bitmap, filter }) {
        setDraft({ bitmap, filter });
        navigation.navigate('Edit', route.params);
    }

    return (
        <CaptureFlow
            title="Copy"
            keepLabel="Keep"
            photoState={photoState}
            onKeep={openEditor}
            onBack={navigation.goBack}
        />
    );
}
