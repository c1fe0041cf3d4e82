import { packColor } from '../pixels.js';

const NEAR_BLACK = packColor(24, 22, 28);
const WHITE = packColor(255, 255, 255);

export const getStrokeColor = (isLightInk) => (isLightInk ? WHITE : NEAR_BLACK);

export const getFillColor = (isLightInk) => (isLightInk ? NEAR_BLACK : WHITE);
