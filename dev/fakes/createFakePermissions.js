export function createFakePermissions(options) {
    const hasPermission = async (name) => options[name] === 'granted';
    return {
        hasPermission,
        requestPermission: hasPermission,
        openSettings: async () => console.info('System settings opened'),
    };
}
