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
