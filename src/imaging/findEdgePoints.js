import { MIN_VISIBLE_ALPHA } from './bitmap.js';

/**
 * Finds the alpha edges that cross every `lineSpacing`-th row and column. A point is { x, y, isAlongRow, isEntering }:
 * pixel (x, y) is visible if `isEntering`, and its left neighbor (or upper, when not `isAlongRow`) is the opposite.
 * Pixels outside the bitmap count as transparent.
 */
export function findEdgePoints({ width, height, data }, lineSpacing) {
    const points = [];

    function scanLine(linePosition, isAlongRow) {
        const [length, offsetStep, startIndex] = isAlongRow
            ? [width, 4, linePosition * width]
            : [height, width * 4, linePosition];
        let wasVisible = false;
        for (let position = 0, offset = startIndex * 4 + 3; position <= length; position++, offset += offsetStep) {
            const isVisible = data[offset] >= MIN_VISIBLE_ALPHA && position < length;
            if (isVisible !== wasVisible) {
                const [x, y] = isAlongRow ? [position, linePosition] : [linePosition, position];
                points.push({ x, y, isAlongRow, isEntering: isVisible });
                wasVisible = isVisible;
            }
        }
    }

    for (let y = lineSpacing >> 1; y < height; y += lineSpacing) {
        scanLine(y, true);
    }
    for (let x = lineSpacing >> 1; x < width; x += lineSpacing) {
        scanLine(x, false);
    }
    return points;
}
