export function showLibrary(navigation, kind) {
    navigation.popTo('Tabs', { screen: 'Library', params: { kind } });
}

/** Opens a screen directly above the tabs, so that going back skips the steps that led to it. */
export function openAboveTabs(navigation, name, params) {
    navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name, params }] });
}
