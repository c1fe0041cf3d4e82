// A mask is { width, height, rows }, run-length encoded: each row is an increasing array [start, end, start, end, ...]
// with exclusive ends. Operations cost time per run instead of per pixel. Rows are shared and never modified.

/** Appends a run to `row`, merging it with the last one if they touch. `start` must not precede that run's start. */
export function appendRun(row, start, end) {
    const lastIndex = row.length - 1;
    if (lastIndex < 0 || start > row[lastIndex]) {
        row.push(start, end);
    } else if (end > row[lastIndex]) {
        row[lastIndex] = end;
    }
}

export function uniteRows(first, second) {
    const firstLength = first.length;
    const secondLength = second.length;
    if (firstLength === 0 || secondLength === 0) {
        return firstLength === 0 ? second : first;
    }
    const united = [];
    for (let firstIndex = 0, secondIndex = 0; firstIndex < firstLength || secondIndex < secondLength;) {
        if (secondIndex === secondLength || (firstIndex < firstLength && first[firstIndex] < second[secondIndex])) {
            appendRun(united, first[firstIndex++], first[firstIndex++]);
        } else {
            appendRun(united, second[secondIndex++], second[secondIndex++]);
        }
    }
    return united;
}

export const uniteMasks = (first, second) => ({
    ...first,
    rows: first.rows.map((row, y) => uniteRows(row, second.rows[y])),
});

function invertRow(row, width) {
    const inverted = row[0] === 0 ? row.slice(1) : [0, ...row];
    if (inverted[inverted.length - 1] === width) {
        inverted.pop();
    } else {
        inverted.push(width);
    }
    return inverted;
}

export const invertMask = (mask) => ({ ...mask, rows: mask.rows.map((row) => invertRow(row, mask.width)) });

function intersectRows(first, second) {
    const common = [];
    for (let firstIndex = 0, secondIndex = 0; firstIndex < first.length && secondIndex < second.length;) {
        const start = Math.max(first[firstIndex], second[secondIndex]);
        const end = Math.min(first[firstIndex + 1], second[secondIndex + 1]);
        if (start < end) {
            common.push(start, end);
        }
        if (end === first[firstIndex + 1]) {
            firstIndex += 2;
        } else {
            secondIndex += 2;
        }
    }
    return common;
}

export const intersectMasks = (first, second) => ({
    ...first,
    rows: first.rows.map((row, y) => intersectRows(row, second.rows[y])),
});

export const subtractMask = (mask, removed) => intersectMasks(mask, invertMask(removed));

/** Calls `visitRun(startIndex, endIndex, y)` with the pixel indices of each run. */
export function forEachRun({ width, rows }, visitRun) {
    rows.forEach((row, y) => {
        for (let position = 0; position < row.length; position += 2) {
            visitRun(y * width + row[position], y * width + row[position + 1], y);
        }
    });
}
