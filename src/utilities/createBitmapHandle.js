/**
 * Wraps a bitmap for use in React props. Development builds of React list every entry of a changed prop for the
 * profiler, which takes many seconds for a few megabytes of pixels. They do not look inside a function.
 */
export function createBitmapHandle(bitmap) {
    return { width: bitmap.width, height: bitmap.height, getBitmap: () => bitmap };
}
