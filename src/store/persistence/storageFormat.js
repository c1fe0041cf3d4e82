import UserFacingError from '../../utilities/UserFacingError.js';

export const FORMAT_VERSION = 1;

/** Android accepts a larger value, but cannot read a row that exceeds its 2 MB cursor window. */
const MAX_VALUE_BYTES = 1.9e6;

export const getStorageKey = (slice) => `paperling:${slice.name}`;

export function encodeSlice(slice, state) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data: slice.getData(state) });
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > MAX_VALUE_BYTES) {
        throw new UserFacingError(
            `Slice ${slice.name} has ${byteCount} bytes, over MAX_VALUE_BYTES ${MAX_VALUE_BYTES}`,
            `The Library has no room for more ${slice.name}. Delete some, then try again.`,
        );
    }
    return text;
}

/**
 * Returns { state, status }, where `state` holds whatever is valid in `text` and `status` is 'intact', 'absent',
 * 'damaged' or 'newer'.
 */
export function decodeSlice(slice, text) {
    const defaultState = slice.getInitialState();
    if (text === null) {
        return { state: defaultState, status: 'absent' };
    }
    try {
        const { formatVersion, data } = JSON.parse(text);
        if (formatVersion !== FORMAT_VERSION) {
            return { state: defaultState, status: formatVersion > FORMAT_VERSION ? 'newer' : 'damaged' };
        }
        const { state, isIntact } = slice.parseData(data);
        return { state, status: isIntact ? 'intact' : 'damaged' };
    } catch {
        return { state: defaultState, status: 'damaged' };
    }
}
