// A generalized Hough transform over translations. Each edge point of the new frame votes for every translation that
// puts it on an edge of the same direction in the previous frame. The parts that stayed still agree on one
// translation, while a moved limb scatters its votes. A coarse vote finds the peak and a per-pixel vote refines it.
import { getLongSide } from '../utilities/geometry.js';
import { MIN_VISIBLE_ALPHA } from './bitmap.js';
import { findEdgePoints } from './findEdgePoints.js';

const CELLS_PER_SIDE = 80;
const COARSE_RADIUS_CELLS = 20;
const COARSE_VOTER_COUNT = 300;
const FINE_VOTER_COUNT = 110;
const FINE_RADIUS_CELLS = 1.2;

function createVoteGrid(radius) {
    const side = 2 * radius + 1;
    return { radius, side, votes: new Int32Array(side * side) };
}

/** Returns the position, relative to the grid's center, with the most votes under a 3x3 tent filter. */
function findPeak({ radius, side, votes }) {
    const sumRow = (index) => votes[index - 1] + 2 * votes[index] + votes[index + 1];
    let peak = { x: 0, y: 0, score: 0 };
    for (let y = 1; y < side - 1; y++) {
        for (let x = 1; x < side - 1; x++) {
            const index = y * side + x;
            const score = sumRow(index - side) + 2 * sumRow(index) + sumRow(index + side);
            if (score > peak.score) {
                peak = { x: x - radius, y: y - radius, score };
            }
        }
    }
    return peak;
}

/** Picks by golden-ratio steps, which spread evenly without locking onto the alternation of entering and leaving edges. */
function sampleByGoldenRatio(points, count) {
    const goldenRatio = (1 + Math.sqrt(5)) / 2;
    const getSample = (_, index) => points[Math.floor(((index * goldenRatio) % 1) * points.length)];
    return points.length <= count ? points : Array.from({ length: count }, getSample);
}

function voteByCell(voters, previousPoints, translation, cellSize) {
    const grid = createVoteGrid(COARSE_RADIUS_CELLS);
    const { radius, side, votes } = grid;
    const getDirectionIndex = (point) => 2 * Number(point.isAlongRow) + Number(point.isEntering);
    const pointsByDirection = [[], [], [], []];
    previousPoints.forEach((point) => pointsByDirection[getDirectionIndex(point)].push(point));
    const targetsByDirection = pointsByDirection.map((points) => sampleByGoldenRatio(points, COARSE_VOTER_COUNT));

    for (const voter of voters) {
        const left = voter.x + translation.x - (radius + 0.5) * cellSize;
        const top = voter.y + translation.y - (radius + 0.5) * cellSize;
        const targets = targetsByDirection[getDirectionIndex(voter)];
        for (let index = 0; index < targets.length; index++) {
            const column = (targets[index].x - left) / cellSize;
            const row = (targets[index].y - top) / cellSize;
            if (column >= 0 && column < side && row >= 0 && row < side) {
                votes[Math.floor(row) * side + Math.floor(column)]++;
            }
        }
    }
    const peak = findPeak(grid);
    return { x: translation.x + peak.x * cellSize, y: translation.y + peak.y * cellSize };
}

function voteByPixel(voters, { width, height, data }, translation, radius) {
    const grid = createVoteGrid(radius);
    const { side, votes } = grid;
    const rowAxis = { name: 'x', length: width, offsetStep: 4, voteStep: 1 };
    const columnAxis = { name: 'y', length: height, offsetStep: width * 4, voteStep: side };

    for (const voter of voters) {
        const [along, across] = voter.isAlongRow ? [rowAxis, columnAxis] : [columnAxis, rowAxis];
        const { length, offsetStep } = along;
        const start = voter[along.name] + translation[along.name] - radius;
        const firstLine = voter[across.name] + translation[across.name] - radius;
        for (let line = Math.max(0, firstLine); line < Math.min(across.length, firstLine + side); line++) {
            const lineOffset = line * across.offsetStep + 3;
            const end = Math.min(start + side, length + 1);
            let wasVisible = start > 0 && data[lineOffset + (start - 1) * offsetStep] >= MIN_VISIBLE_ALPHA;
            for (let position = Math.max(0, start); position < end; position++) {
                const isVisible = data[lineOffset + position * offsetStep] >= MIN_VISIBLE_ALPHA && position < length;
                if (isVisible !== wasVisible && isVisible === voter.isEntering) {
                    votes[(line - firstLine) * across.voteStep + (position - start) * along.voteStep]++;
                }
                wasVisible = isVisible;
            }
        }
    }
    const peak = findPeak(grid);
    return { x: translation.x + peak.x, y: translation.y + peak.y };
}

/** Returns where the center of `bitmap` belongs, in pixels from the center of `previousBitmap`. */
export function alignFrame(bitmap, previousBitmap) {
    const cellSize = Math.ceil(Math.max(getLongSide(bitmap), getLongSide(previousBitmap)) / CELLS_PER_SIDE);
    const points = findEdgePoints(bitmap, cellSize);
    const previousPoints = findEdgePoints(previousBitmap, cellSize);
    const centered = { x: (previousBitmap.width - bitmap.width) / 2, y: (previousBitmap.height - bitmap.height) / 2 };

    const initial = { x: Math.round(centered.x), y: Math.round(centered.y) };
    const coarse = voteByCell(sampleByGoldenRatio(points, COARSE_VOTER_COUNT), previousPoints, initial, cellSize);
    const fineRadius = Math.ceil(cellSize * FINE_RADIUS_CELLS);
    const fine = voteByPixel(sampleByGoldenRatio(points, FINE_VOTER_COUNT), previousBitmap, coarse, fineRadius);
    return { x: fine.x - centered.x, y: fine.y - centered.y };
}
