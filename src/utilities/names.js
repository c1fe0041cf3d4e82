import toArray from 'lodash/toArray.js';
import { MAX_NAME_LENGTH } from './limits.js';

// File systems allow 255 bytes, and a code point takes up to four.
const MAX_FILE_NAME_CODE_POINTS = 60;

/** Counts characters as a reader would: lodash keeps an emoji sequence or an accented letter in one element. */
export function isNameTooLong(text) {
    return toArray(text.trim()).length > MAX_NAME_LENGTH;
}

export function normalizeName(text, defaultName) {
    return toArray(text.trim()).slice(0, MAX_NAME_LENGTH).join('').trim() || defaultName;
}

/** Returns the name of a shared file: `name` as one path segment, with no character that a path or URI interprets. */
export function createExportFileName(name, extension) {
    const segment = name.replace(/[\u0000-\u001f/\\:*?"<>|#%.[\]{}^`]+/g, ' ');
    return `${[...segment].slice(0, MAX_FILE_NAME_CODE_POINTS).join('').trim() || 'Paperling'}.${extension}`;
}
