import { test as baseTest, expect } from '@playwright/test';
import { decodeBytes } from '../../support/createSharpCodec.js';

const MOVE_STEP_COUNT = 10;
// A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
const FLING_TIMEOUT_MS = 150;
// Leaves out the tray and the color swatches, which repeat the drawing's colors.
const AREA_ABOVE_CONTROLS = { x: 0, y: 0, width: 390, height: 620 };

function createTouchscreen(page, session) {
    const sendTouches = (type, points) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });

    /** Moves fingers through `getPoints(progress)`, with progress from 0 to 1, after holding them for `holdMs`. */
    async function moveFingers(getPoints, { holdMs = 0 } = {}) {
        await sendTouches('touchStart', getPoints(0));
        await page.waitForTimeout(holdMs);
        for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
            await sendTouches('touchMove', getPoints(step / MOVE_STEP_COUNT));
        }
        await page.waitForTimeout(Math.max(holdMs, FLING_TIMEOUT_MS));
        await sendTouches('touchEnd', []);
    }

    return {
        dragFinger: (from, to, options) =>
            moveFingers(
                (progress) => [{ x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress }],
                options,
            ),

        pinchAndTwist: (center, { scale = 1, radians = 0 }) =>
            moveFingers((progress) => {
                const radius = 40 * (1 + (scale - 1) * progress);
                return [-radius, radius].map((offset) => ({
                    x: center.x + offset * Math.cos(radians * progress),
                    y: center.y + offset * Math.sin(radians * progress),
                }));
            }),

        async holdFingerUntilVisible(point, locator) {
            await sendTouches('touchStart', [point]);
            await expect(locator).toBeVisible();
            await sendTouches('touchCancel', []);
        },
    };
}

function createAppDriver(page) {
    const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
    const tapControl = (name, role) => getControl(name, role).tap();
    const expectText = (text) => expect(page.getByText(text).first()).toBeVisible();
    const readStoredData = (sliceName) =>
        page.evaluate((key) => JSON.parse(localStorage.getItem(key)).data, `paperling:${sliceName}`);

    async function readFile(path) {
        const dataUrl = await page.evaluate(
            (filePath) =>
                new Promise((resolve) => {
                    const reader = Object.assign(new FileReader(), { onload: () => resolve(reader.result) });
                    reader.readAsDataURL(new Blob([window.paperlingDev.services.files.disk.readBytes(filePath)]));
                }),
            path,
        );
        return Buffer.from(dataUrl.split(',')[1], 'base64');
    }

    async function openApp(options = {}) {
        await page.goto(`/?${new URLSearchParams(options)}`);
        await expectText('Recent doodles');
    }

    /** Ends on the Edit screen. */
    async function copyMonster() {
        await tapControl('Copy a doodle');
        await tapControl('Color', 'radio');
        await tapControl('Take photo');
        await tapControl('Keep');
    }

    return {
        getControl,
        tapControl,
        expectText,
        readStoredData,
        readFile,
        openApp,
        copyMonster,
        setOptions: (changes) => page.evaluate((values) => Object.assign(window.paperlingDev.options, values), changes),
        captureScreen: async () => decodeBytes(await page.screenshot({ clip: AREA_ABOVE_CONTROLS })),

        async openSceneWithMonster(options) {
            await openApp({ cameraPath: 'still', ...options });
            await copyMonster();
            await tapControl('Place');
        },

        async placeItem({ x, y }) {
            await expect(getControl('Scene', 'img')).toBeVisible();
            await expect(page.getByText('Move your phone slowly to find a surface')).toBeHidden();
            await page.touchscreen.tap(x, y);
        },

        /** Saves from Edit, and resolves to the pixels of the newest doodle's file. */
        async saveDoodle() {
            await tapControl('Save');
            await expect(getControl('Library', 'heading')).toBeVisible();
            return decodeBytes(await readFile((await readStoredData('doodles')).at(-1).imagePath));
        },

        /** Resolves to the saved items. */
        async saveScene() {
            await tapControl('Save scene');
            await tapControl('Save');
            await expect.poll(() => readStoredData('scenes')).toHaveLength(1);
            return (await readStoredData('scenes'))[0].items;
        },
    };
}

/** Every test fails on an uncaught error, and on any request beyond the app's own files. */
export const test = baseTest.extend({
    async app({ page, context, baseURL }, runTest) {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.stack));
        page.on('websocket', (socket) => faults.push(`WebSocket to ${socket.url()}`));
        await context.route(
            (url) => url.origin !== baseURL,
            (route) => {
                faults.push(`Request to ${route.request().url()}`);
                return route.abort();
            },
        );
        await runTest({ ...createAppDriver(page), ...createTouchscreen(page, await context.newCDPSession(page)) });
        expect(faults).toEqual([]);
    },
});
