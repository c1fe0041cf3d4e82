import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy.js';
import { useMemo, useState } from 'react';
import useNewestRecords from './useNewestRecords.js';

/** Lists the doodles and animations to place, newest first, after the one that the screen was opened with. */
export default function useTray(selectedId) {
    const navigation = useNavigation();
    const doodles = useNewestRecords('doodle');
    const animations = useNewestRecords('animation');
    const [firstId] = useState(selectedId);
    const entries = useMemo(() => {
        const records = [
            ...animations.map((record) => ({ ...record, kind: 'animation' })),
            ...doodles.map((record) => ({ ...record, kind: 'doodle' })),
        ];
        return orderBy(records, [(record) => record.id === firstId, 'createdAt'], ['desc', 'desc']);
    }, [animations, doodles, firstId]);

    return {
        entries,
        selectedEntry: entries.find((entry) => entry.id === selectedId) ?? entries[0],
        selectEntry: (entry) => navigation.setParams({ trayId: entry.id }),
    };
}
