import { useDispatch, useStore } from 'react-redux';
import { useServices } from '../components/ServicesProvider.js';
import { showWarning } from '../store/notices.js';
import { selectRecord, selectSettings } from '../store/selectors.js';
import useMenu from './useMenu.js';

const MOTION_LABELS = {
    wobble: { start: 'Wobble', stop: 'Stop wobbling' },
    hop: { start: 'Hop', stop: 'Stop hopping' },
    sway: { start: 'Sway', stop: 'Stop swaying' },
};
const WARNINGS_BY_OUTCOME = { full: 'Scene is full', missed: 'Point your phone down at the surface, then tap it' };

/** What a tap, a long-press and the item menu do to the scene. */
export default function useItemActions({ controller, trayEntry, isMenuEnabled }) {
    const { model } = controller;
    const { device } = useServices();
    const dispatch = useDispatch();
    const store = useStore();
    const showMenu = useMenu();

    function reportOutcome(outcome) {
        if (outcome === 'added') {
            device.playHapticTap();
        } else if (outcome in WARNINGS_BY_OUTCOME) {
            dispatch(showWarning(WARNINGS_BY_OUTCOME[outcome]));
        }
    }

    function selectOrPlaceItem(screenPoint) {
        if (trayEntry && controller.surface.getState().isAnchored) {
            const fields = {
                kind: trayEntry.kind,
                refId: trayEntry.id,
                shadow: selectSettings(store.getState()).shadowsDefault,
            };
            reportOutcome(controller.selectOrPlaceItem(screenPoint, fields));
        }
    }

    function deleteItem(id) {
        model.deleteItem(id);
        device.playHapticTap();
    }

    function showItemMenu(id) {
        const { kind, refId, shadow, upright, motion } = model.getItem(id);
        const createEntry = (label, changes) => ({ label, onSelect: () => model.updateItem(id, changes) });
        showMenu(selectRecord(store.getState(), kind, refId).name, [
            { label: 'Duplicate', onSelect: () => reportOutcome(controller.duplicateItem(id)) },
            createEntry(shadow ? 'Hide shadow' : 'Show shadow', { shadow: !shadow }),
            createEntry(upright ? 'Lie flat' : 'Stand upright', { upright: !upright }),
            ...Object.entries(MOTION_LABELS).map(([name, { start, stop }]) =>
                name === motion ? createEntry(stop, { motion: 'none' }) : createEntry(start, { motion: name }),
            ),
            { label: 'Delete', isDestructive: true, onSelect: () => deleteItem(id) },
        ]);
    }

    function showMenuAt(screenPoint) {
        const item = isMenuEnabled && controller.selectItemAt(screenPoint);
        if (item) {
            showItemMenu(item.id);
        }
    }

    return { selectOrPlaceItem, showItemMenu, showMenuAt, undoDelete: () => reportOutcome(model.undoDelete()) };
}
