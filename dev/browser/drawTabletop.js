import { MathUtils } from 'three';

export const TABLE_SIDE_METERS = 3;
const TEXTURE_SIDE_PX = 2048;
const PLANK_WIDTH_METERS = 0.15;

function fillEllipse(context, color, ...geometry) {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(...geometry, 0, 2 * Math.PI);
    context.fill();
}

/** Returns a canvas of wooden planks, with a blue marker at its center and a red one beyond it to the right. */
export function drawTabletop() {
    const canvas = new OffscreenCanvas(TEXTURE_SIDE_PX, TEXTURE_SIDE_PX);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.scale(TEXTURE_SIDE_PX / TABLE_SIDE_METERS, TEXTURE_SIDE_PX / TABLE_SIDE_METERS);
    MathUtils.seededRandom(1);
    const getRandom = (min, max) => min + (max - min) * MathUtils.seededRandom();
    const getRandomPoint = () => [getRandom(0, TABLE_SIDE_METERS), getRandom(0, TABLE_SIDE_METERS)];

    context.fillStyle = '#8a6238';
    context.fillRect(0, 0, TABLE_SIDE_METERS, TABLE_SIDE_METERS);
    for (let y = 0; y < TABLE_SIDE_METERS; y += PLANK_WIDTH_METERS) {
        context.fillStyle = `hsl(33 52% ${getRandom(64, 72)}%)`;
        context.fillRect(0, y, TABLE_SIDE_METERS, PLANK_WIDTH_METERS - 0.003);
    }
    for (let grainIndex = 0; grainIndex < 9000; grainIndex++) {
        fillEllipse(
            context,
            `hsl(30 50% ${getRandom(35, 85)}% / 0.25)`,
            ...getRandomPoint(),
            getRandom(0.01, 0.07),
            getRandom(0.001, 0.005),
            getRandom(-0.06, 0.06),
        );
    }
    for (let knotIndex = 0; knotIndex < 2400; knotIndex++) {
        fillEllipse(
            context,
            `hsl(26 50% 33% / ${getRandom(0.15, 0.45)})`,
            ...getRandomPoint(),
            getRandom(0.004, 0.012),
            getRandom(0.003, 0.007),
            0,
        );
    }
    fillEllipse(context, '#1040ff', TABLE_SIDE_METERS / 2, TABLE_SIDE_METERS / 2, 0.012, 0.012, 0);
    fillEllipse(context, '#ff1040', TABLE_SIDE_METERS / 2 + 0.1, TABLE_SIDE_METERS / 2 - 0.6, 0.012, 0.012, 0);
    return canvas;
}
