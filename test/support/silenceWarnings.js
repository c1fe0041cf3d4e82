/** For tests that inject faults, which the app logs with console.warn. */
export function silenceWarnings() {
    beforeEach(() => {
        jest.spyOn(console, 'warn').mockImplementation(() => {});
    });
    afterEach(() => console.warn.mockRestore());
}
