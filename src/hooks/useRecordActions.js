import { useNavigation } from '@react-navigation/native';
import { useDispatch, useStore } from 'react-redux';
import { useDialogs } from '../components/DialogProvider.js';
import { useServices } from '../components/ServicesProvider.js';
import { deleteRecord, renameRecord } from '../store/recordThunks.js';
import { selectCascade } from '../store/references.js';
import useMenu from './useMenu.js';
import useSharing from './useSharing.js';

const SCREENS_BY_KIND = { doodle: 'Edit', animation: 'Animator', scene: 'ArScene', video: 'Review' };

function describeUsages({ deletedAnimations, changedAnimations, changedScenes, changedVideos }) {
    const usages = [
        ...deletedAnimations.map(({ name }) => `• ${name} (will be deleted too)`),
        ...[...changedAnimations, ...changedScenes].map(({ name }) => `• ${name}`),
    ];
    return [
        usages.length > 0 && ['It will be removed from:', ...usages].join('\n'),
        changedVideos.length > 0 && 'Its videos stay in your Library.',
    ];
}

/** Opening, renaming, sharing and deleting a record, for Home and the Library. */
export default function useRecordActions() {
    const { device, files } = useServices();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const store = useStore();
    const showMenu = useMenu();
    const { confirmAction, promptForName } = useDialogs();
    const { busyLabel, shareDoodle, shareAnimation, shareVideo } = useSharing();

    function isFileMissing(record) {
        const contentPath = record.imagePath ?? record.path;
        return Boolean(contentPath) && !files.hasFile(contentPath);
    }

    async function confirmAndDelete(kind, record) {
        const summary = isFileMissing(record)
            ? `The file of this ${kind} is missing, so it cannot be opened.`
            : 'This cannot be undone.';
        const message = [summary, ...describeUsages(selectCascade(store.getState(), [record.id]))]
            .filter(Boolean)
            .join('\n\n');
        if (await confirmAction({ title: `Delete “${record.name}”?`, message, confirmLabel: 'Delete' })) {
            device.playHapticTap();
            await dispatch(deleteRecord({ kind, id: record.id }));
        }
    }

    async function promptAndRename(kind, { id, name, defaultName }) {
        const enteredName = await promptForName({ title: `Rename ${kind}`, name, defaultName });
        if (enteredName !== null) {
            await dispatch(renameRecord({ kind, id, name: enteredName }));
        }
    }

    function openRecord(kind, record) {
        if (isFileMissing(record)) {
            confirmAndDelete(kind, record);
        } else {
            navigation.navigate(SCREENS_BY_KIND[kind], { [`${kind}Id`]: record.id });
        }
    }

    function showRecordMenu(kind, record) {
        const placeEntry = {
            label: 'Place in a scene',
            onSelect: () => navigation.navigate('ArScene', { trayId: record.id }),
        };
        const entriesByKind = {
            doodle: [
                placeEntry,
                { label: 'Animate', onSelect: () => navigation.navigate('Animator', { doodleId: record.id }) },
                { label: 'Share as PNG', onSelect: () => shareDoodle(record) },
            ],
            animation: [placeEntry, { label: 'Share as GIF', onSelect: () => shareAnimation(record) }],
            scene: [],
            video: [{ label: 'Share', onSelect: () => shareVideo(record) }],
        };
        showMenu(record.name, [
            ...(isFileMissing(record)
                ? []
                : [{ label: 'Open', onSelect: () => openRecord(kind, record) }, ...entriesByKind[kind]]),
            { label: 'Rename', onSelect: () => promptAndRename(kind, record) },
            { label: 'Delete', isDestructive: true, onSelect: () => confirmAndDelete(kind, record) },
        ]);
    }

    return { busyLabel, isFileMissing, openRecord, showRecordMenu };
}
