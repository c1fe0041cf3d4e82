import { useEffect, useState } from 'react';
import Button from '../components/Button.js';
import { useDraft } from '../components/DraftProvider.js';
import Editor from '../components/Edit/Editor.js';
import EmptyState from '../components/EmptyState.js';
import Page from '../components/Page.js';
import { useServices } from '../components/ServicesProvider.js';
import useRecordIdentity from '../hooks/useRecordIdentity.js';

/** Params: `doodleId` opens a saved doodle instead of the draft. `isForScene` returns to the AR scene on saving. */
export default function Edit({ navigation, route }) {
    const { doodleId, isForScene = false } = route.params ?? {};
    const { files, imageCodec } = useServices();
    const [draft] = useDraft();
    const identity = useRecordIdentity('doodle', doodleId);
    const [savedDoodle] = useState(identity.record);
    const [drawing, setDrawing] = useState(doodleId ? null : draft);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        if (savedDoodle) {
            imageCodec.decodeImage(files.getUri(savedDoodle.imagePath)).then(
                (bitmap) => setDrawing({ bitmap, filter: savedDoodle.filter }),
                () => setHasFailed(true),
            );
        }
    }, [files, imageCodec, savedDoodle]);

    if (drawing) {
        return <Editor drawing={drawing} identity={identity} savedDoodle={savedDoodle} isForScene={isForScene} />;
    }
    return (
        <Page title="Edit" onBack={navigation.goBack} busyLabel={hasFailed ? null : 'Opening…'}>
            {hasFailed && (
                <EmptyState
                    icon="image-broken-variant"
                    title="Could not open this doodle"
                    message="Its picture is missing or damaged. You can delete it in the Library."
                >
                    <Button label="Go back" onPress={() => navigation.goBack()} />
                </EmptyState>
            )}
        </Page>
    );
}
