export function formatDuration(durationSec) {
    const wholeSeconds = Math.floor(durationSec);
    return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatByteCount(byteCount) {
    if (byteCount >= 1e9) {
        return `${(byteCount / 1e9).toFixed(1)} GB`;
    }
    return byteCount >= 1e6 ? `${(byteCount / 1e6).toFixed(1)} MB` : `${Math.ceil(byteCount / 1e3)} KB`;
}

export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
