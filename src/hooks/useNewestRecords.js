import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecords } from '../store/selectors.js';

export default function useNewestRecords(kind) {
    const records = useSelector((state) => selectRecords(state, kind));
    return useMemo(() => [...records].reverse(), [records]);
}
