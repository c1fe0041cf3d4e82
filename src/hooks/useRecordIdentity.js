import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../components/ServicesProvider.js';
import { selectDefaultName, selectRecord } from '../store/selectors.js';

/** Names the record that a screen edits. A new record keeps one id, so that saving again never duplicates it. */
export default function useRecordIdentity(kind, existingId) {
    const { device } = useServices();
    const [id] = useState(() => existingId ?? device.createId());
    const record = useSelector((state) => selectRecord(state, kind, id));
    const defaultName = useSelector((state) => selectDefaultName(state, kind, id));
    return { id, record, defaultName, name: record?.name ?? defaultName };
}
