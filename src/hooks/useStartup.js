import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ICON_FONT } from '../components/Icon.js';
import { openStore } from '../store/openStore.js';
import { finishInterruptedClips } from '../store/videoThunks.js';
import { fontFamilies } from '../styles/theme.js';

const FONT_ASSETS = {
    [fontFamilies.regular]: require('../../assets/fonts/DMSans_400Regular.ttf'),
    [fontFamilies.bold]: require('../../assets/fonts/DMSans_700Bold.ttf'),
    ...ICON_FONT,
};

SplashScreen.preventAutoHideAsync();

/** Returns the store once it and the fonts have loaded. Until then it returns null, under the splash screen. */
export default function useStartup(services) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [store, setStore] = useState(null);
    const readyStore = areFontsLoaded || fontError ? store : null;

    useEffect(() => {
        openStore(services).then(setStore);
    }, [services]);

    useEffect(() => {
        if (readyStore) {
            SplashScreen.hide();
            readyStore.dispatch(finishInterruptedClips());
        }
    }, [readyStore]);

    return readyStore;
}
