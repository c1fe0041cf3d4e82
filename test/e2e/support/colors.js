import { expect } from '@playwright/test';

// The sample monster's body and feet, and the simulated table's two markers.
export const isMonsterGreen = (red, green, blue) => green > red + 45 && green > blue + 25;
export const isMonsterPurple = (red, green, blue) =>
    blue > green + 35 && red > green + 10 && blue > red + 15 && red > 80;
export const isMarkerBlue = (red, green, blue) => blue > 200 && red < 70 && green < 110;
export const isMarkerRed = (red, green, blue) => red > 232 && green < 80 && blue < 90;

/** Returns the count and the centroid of the pixels that match. */
export function findColor({ width, data }, isMatch) {
    const sums = { count: 0, x: 0, y: 0 };
    for (let index = 0; index < data.length / 4; index++) {
        if (isMatch(data[index * 4], data[index * 4 + 1], data[index * 4 + 2])) {
            sums.count++;
            sums.x += index % width;
            sums.y += Math.floor(index / width);
        }
    }
    return { count: sums.count, x: sums.x / sums.count, y: sums.y / sums.count };
}

/** Waits until the color is on screen and has stopped moving, and resolves to its centroid. */
export async function locateColor(app, isMatch) {
    let match = { x: NaN, y: NaN };
    await expect(async () => {
        const previous = match;
        match = findColor(await app.captureScreen(), isMatch);
        expect(Math.hypot(match.x - previous.x, match.y - previous.y)).toBeLessThan(0.5);
    }).toPass({ intervals: [200], timeout: 30000 });
    return { x: match.x, y: match.y };
}
