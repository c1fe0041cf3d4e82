import { createBitmap } from '../../src/imaging/bitmap.js';

const INK = [20, 30, 200];
const ALPHAS_BY_SYMBOL = { '#': 255, '+': 128, '.': 0 };

/** Builds a bitmap from rows of '#' (opaque), '+' (half transparent) and '.' (transparent). */
export function parseBitmap(rows) {
    const pixels = [...rows.join('')].flatMap((symbol) => [...INK, ALPHAS_BY_SYMBOL[symbol]]);
    return { width: rows[0].length, height: rows.length, data: Uint8Array.from(pixels) };
}

export function formatBitmap(bitmap) {
    const getSymbol = (alpha) => ({ 255: '#', 0: '.' })[alpha] ?? '+';
    return Array.from({ length: bitmap.height }, (_, y) =>
        Array.from({ length: bitmap.width }, (_, x) => getSymbol(getPixel(bitmap, x, y)[3])).join(''),
    );
}

export function getPixel({ width, data }, x, y) {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(offset, offset + 4)];
}

export function countPixels({ data }, isCounted) {
    let count = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
        count += Number(isCounted(data[offset], data[offset + 1], data[offset + 2], data[offset + 3]));
    }
    return count;
}

export const countOpaquePixels = (bitmap) => countPixels(bitmap, (red, green, blue, alpha) => alpha >= 128);

export function createSolidBitmap(width, height, color = [...INK, 255]) {
    return { width, height, data: Uint8Array.from({ length: width * height * 4 }, (_, offset) => color[offset % 4]) };
}

function drawDisc({ width, data }, centerX, centerY, radius) {
    for (let y = Math.ceil(centerY - radius); y <= centerY + radius; y++) {
        for (let x = Math.ceil(centerX - radius); x <= centerX + radius; x++) {
            if (Math.hypot(x - centerX, y - centerY) <= radius) {
                data.set([...INK, 255], (y * width + x) * 4);
            }
        }
    }
}

/** Draws a stick figure on a transparent square. `armRadians` raises one arm, and `shift` is in pixels. */
export function drawFigure({
    side = 512,
    armRadians = 0.6,
    strokeRadius = side / 200,
    shift = { x: 0, y: 0 },
    isFilled = false,
} = {}) {
    const bitmap = createBitmap({ width: side, height: side });
    const drawPoint = ([x, y], radius = strokeRadius) =>
        drawDisc(bitmap, x * side + shift.x, y * side + shift.y, radius);
    const drawCurve = (getPoint) => Array.from({ length: side }, (_, step) => drawPoint(getPoint(step / side)));
    const drawLine = (x, y, dx, dy) => drawCurve((t) => [x + t * dx, y + t * dy]);
    const drawCircle = (x, y, radius) =>
        isFilled
            ? drawPoint([x, y], radius * side)
            : drawCurve((t) => [x + radius * Math.cos(2 * Math.PI * t), y + radius * Math.sin(2 * Math.PI * t)]);
    drawCircle(0.47, 0.23, 0.1);
    drawCircle(0.47, 0.5, 0.17);
    drawLine(0.31, 0.45, -0.17, 0.12);
    drawLine(0.63, 0.45, 0.23 * Math.cos(armRadians), -0.23 * Math.sin(armRadians));
    drawLine(0.41, 0.66, -0.07, 0.21);
    drawLine(0.53, 0.66, 0.05, 0.21);
    return bitmap;
}
