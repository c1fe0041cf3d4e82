import { createContext, useContext, useState } from 'react';

const DraftContext = createContext(null);

/** Returns [draft, setDraft]. The draft is the unsaved { bitmap, filter } that Copy hands to Edit. */
export const useDraft = () => useContext(DraftContext);

/** Holds the draft, because a bitmap is too large for Redux or navigation params. */
export default function DraftProvider({ children }) {
    return <DraftContext value={useState(null)}>{children}</DraftContext>;
}
