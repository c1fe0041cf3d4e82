export function waitMs(durationMs) {
    return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Resolves after the next frame is drawn, so that a busy indicator appears before a long synchronous step. */
export function waitForPaint() {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function rejectAfterTimeout(promise, timeoutMs, operationName) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error(`${operationName} exceeded timeoutMs ${timeoutMs}`)),
            timeoutMs,
        );
        promise.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}

/** Calls `onFrame(timeMs)` on display frames at least `minIntervalMs` apart. Returns the function that stops it. */
export function startFrameLoop(onFrame, minIntervalMs = 0) {
    let lastFrameMs = -Infinity;
    let requestId = requestAnimationFrame(function runFrame() {
        requestId = requestAnimationFrame(runFrame);
        const timeMs = performance.now();
        if (timeMs - lastFrameMs >= minIntervalMs) {
            lastFrameMs = timeMs;
            onFrame(timeMs);
        }
    });
    return () => cancelAnimationFrame(requestId);
}
