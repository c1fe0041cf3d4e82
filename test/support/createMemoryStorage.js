const ANDROID_DATABASE_BYTES = 6 * 2 ** 20;
const ANDROID_CURSOR_WINDOW_BYTES = 2 * 2 ** 20;

/** AsyncStorage in memory, with Android's limits: a large value is written, and then cannot be read. */
export function createMemoryStorage(values = new Map()) {
    return {
        values,
        async getItem(key) {
            if (Buffer.byteLength(values.get(key) ?? '') > ANDROID_CURSOR_WINDOW_BYTES) {
                throw new Error('Row too big to fit into CursorWindow');
            }
            return values.get(key) ?? null;
        },
        async setItem(key, value) {
            const nextValues = [...new Map(values).set(key, value).values()];
            if (nextValues.reduce((sum, text) => sum + Buffer.byteLength(text), 0) > ANDROID_DATABASE_BYTES) {
                throw new Error('database or disk is full');
            }
            values.set(key, value);
        },
        getAllKeys: async () => [...values.keys()],
        multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    };
}
