const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const PORT = 8097;
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
    const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
        BROWSER_NAMES.map((name) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath) {
        throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
    }
    return executablePath;
}

module.exports = defineConfig({
    testDir: 'test/e2e',
    // Without a GPU, one browser's software rendering already uses every core.
    workers: 1,
    timeout: 180000,
    expect: { timeout: 30000 },
    reporter: 'list',
    use: {
        baseURL: `http://localhost:${PORT}`,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        actionTimeout: 30000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: `node dev/scripts/expo.js export dev --platform web && node dev/scripts/expo.js serve dev/dist --port ${PORT}`,
        port: PORT,
        timeout: 600000,
    },
});
