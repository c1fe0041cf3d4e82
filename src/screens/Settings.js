import { useFocusEffect } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import BusyOverlay from '../components/BusyOverlay.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import { useDialogs } from '../components/DialogProvider.js';
import FilterSelector from '../components/FilterSelector.js';
import FrameRateSlider from '../components/FrameRateSlider.js';
import SegmentedControl from '../components/SegmentedControl.js';
import { useServices } from '../components/ServicesProvider.js';
import SwitchRow from '../components/SwitchRow.js';
import TabPage from '../components/TabPage.js';
import useTask from '../hooks/useTask.js';
import { FILE_DIRECTORIES } from '../store/filePaths.js';
import { showNotice } from '../store/notices.js';
import { selectSettings } from '../store/selectors.js';
import { changeSettings, clearAllData } from '../store/settingsThunks.js';
import sharedStyles from '../styles/sharedStyles.js';
import { formatByteCount } from '../utilities/format.js';

const QUALITY_OPTIONS = [
    { value: 720, label: '720p', detail: 'Smoother' },
    { value: 1080, label: '1080p', detail: 'Sharper' },
];
const CLEAR_CONFIRMATION = {
    title: 'Clear all data?',
    message:
        'Every doodle, animation, scene and video in Paperling will be deleted, and your settings reset. This cannot be undone.',
    confirmLabel: 'Delete everything',
};

export default function Settings() {
    const { files } = useServices();
    const dispatch = useDispatch();
    const { confirmAction } = useDialogs();
    const { busyLabel, runTask } = useTask();
    const settings = useSelector(selectSettings);
    const [usedBytes, setUsedBytes] = useState(0);

    const measureStorage = useCallback(() => setUsedBytes(sumBy(FILE_DIRECTORIES, files.getDirectoryBytes)), [files]);
    useFocusEffect(measureStorage);

    const createSetter = (name) => (value) => dispatch(changeSettings({ [name]: value }));

    async function confirmAndClearData() {
        if (await confirmAction(CLEAR_CONFIRMATION)) {
            await runTask({ label: 'Deleting…', errorSummary: 'Could not clear the data' }, async () => {
                if (await dispatch(clearAllData())) {
                    dispatch(showNotice('All data cleared'));
                }
                measureStorage();
            });
        }
    }

    return (
        <TabPage title="Settings">
            <ScrollView contentContainerStyle={[sharedStyles.column, sharedStyles.scrollContent]}>
                <Card>
                    <AppText variant="strong">Default filter</AppText>
                    <FilterSelector value={settings.defaultFilter} onChange={createSetter('defaultFilter')} />
                </Card>
                <Card>
                    <AppText variant="strong">New animations</AppText>
                    <FrameRateSlider value={settings.defaultFps} onChange={createSetter('defaultFps')} />
                </Card>
                <Card>
                    <SwitchRow
                        label="Shadows"
                        description="On by default for doodles you place"
                        isOn={settings.shadowsDefault}
                        onChange={createSetter('shadowsDefault')}
                    />
                </Card>
                <Card>
                    <AppText variant="strong">Video quality</AppText>
                    <SegmentedControl
                        label="Video quality"
                        options={QUALITY_OPTIONS}
                        value={settings.videoQuality}
                        onChange={createSetter('videoQuality')}
                    />
                </Card>
                <Card>
                    <AppText variant="strong">{`Storage used: ${formatByteCount(usedBytes)}`}</AppText>
                    <AppText variant="caption">Paperling has no account and sends nothing anywhere.</AppText>
                    <Button
                        variant="outline"
                        icon="trash-can-outline"
                        label="Clear all data"
                        onPress={confirmAndClearData}
                    />
                </Card>
            </ScrollView>
            <BusyOverlay label={busyLabel} />
        </TabPage>
    );
}
