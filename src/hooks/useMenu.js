import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontFamilies, palette } from '../styles/theme.js';

/** Returns `showMenu(title, entries)`. An entry is { label, onSelect, isDestructive }. */
export default function useMenu() {
    const { showActionSheetWithOptions } = useActionSheet();
    const insets = useSafeAreaInsets();

    return function showMenu(title, entries) {
        const options = {
            title,
            options: [...entries.map((entry) => entry.label), 'Cancel'],
            cancelButtonIndex: entries.length,
            destructiveButtonIndex: entries.flatMap((entry, index) => (entry.isDestructive ? [index] : [])),
            destructiveColor: palette.brandDark,
            containerStyle: { paddingBottom: insets.bottom },
            textStyle: { fontFamily: fontFamilies.regular, color: palette.ink },
            titleTextStyle: { fontFamily: fontFamilies.bold, color: palette.mutedInk },
        };
        showActionSheetWithOptions(options, (index) => entries[index]?.onSelect());
    };
}
