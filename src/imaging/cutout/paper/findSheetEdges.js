// Coordinates (u, v) are those of probeSide.
import { scaleLength } from '../pixels.js';
import { computeShare } from '../statistics.js';
import { subtractColors } from './logColor.js';
import { getImagePoint, probeSide, SIDES } from './probeSide.js';

// Each point is compared with the chord between the points this far to both sides, as a fraction of the long side.
const CHORD_RADIUS_FRACTION = 0.08;
// Limits on the distance between the two, per length of the chord.
const MAX_STRAIGHT_DEVIATION = 0.004;
// Most tables are gray or brown, and grass and sky are not. Beside those colors, a creased edge passes too.
const MAX_CREASE_DEVIATION = 0.017;
const LOCATION_ERROR_PX = 0.5;
const MAX_GRAY_TINT_LOG_LEVELS = 12;
const MIN_STRAIGHT_SHARE = 0.6;
// A steeper edge is found from the adjacent side of the frame.
const MAX_SLOPE = 1.3;
// Both edges lead inward at least this steeply from a corner that points at the frame.
const MIN_CORNER_SLOPE = 0.4;

function isGrayOrBrown(color, paperColor) {
    const [red, green, blue] = subtractColors(color, paperColor);
    return Math.max(green - red, blue - green, blue - red) <= MAX_GRAY_TINT_LOG_LEVELS;
}

// Splits `items` at each null.
function splitRuns(items) {
    const runs = [[]];
    items.forEach((item) => (item ? runs[runs.length - 1].push(item) : runs.push([])));
    return runs.filter((run) => run.length > 0);
}

function classifyChord(from, middle, to, paperColor) {
    const length = to.u - from.u;
    const distance = Math.abs((from.v + to.v) / 2 - middle.v);
    const maxDeviation = isGrayOrBrown(middle.outerColor, paperColor) ? MAX_CREASE_DEVIATION : MAX_STRAIGHT_DEVIATION;
    const isSteep = Math.abs(to.v - from.v) > MAX_SLOPE * length;
    const isStraight = !isSteep && distance <= LOCATION_ERROR_PX + maxDeviation * length;
    const isCorner = Math.min(from.v, to.v) - middle.v >= (MIN_CORNER_SLOPE * length) / 2;
    return { from, to, isSteep, isStraight, isCorner };
}

// The straight parts of a polyline as [from, to], or none if most of it is curved or ragged.
function findStraightSegments(points, chordRadius, paperColor) {
    const maxReach = Math.max(1, Math.round(chordRadius / (points[1].u - points[0].u)));
    const reach = Math.min(maxReach, Math.floor(points.length / 3));
    const chords = points
        .slice(reach, -reach)
        .map((middle, index) => classifyChord(points[index], middle, points[index + 2 * reach], paperColor));
    // A sheet is convex, so only its outermost point can be a corner.
    const minV = Math.min(...points.map(({ v }) => v));
    const outermostIndex = points.findIndex(({ v }) => v === minV) - reach;
    const spansCorner = (index) => chords[outermostIndex]?.isCorner && Math.abs(index - outermostIndex) <= reach;
    const conclusiveChords = chords.filter(
        (chord, index) => chord.isStraight || !(chord.isSteep || spansCorner(index)),
    );
    if (computeShare(conclusiveChords, ({ isStraight }) => isStraight) < MIN_STRAIGHT_SHARE) {
        return [];
    }
    const runs = splitRuns(chords.map((chord) => (chord.isStraight ? chord : null)));
    return runs.map((run) => [run[0].from, run[run.length - 1].to]);
}

/**
 * Finds the straight boundaries of whatever lies between the frame and the bare paper. A cut edge is locally straight
 * even where the sheet curls, and the boundary of a colored-in area is not. Returns each as [from, to] in pixels,
 * directed clockwise around the sheet.
 */
export function findSheetEdges(background, { isSheet, color }, isHard) {
    const { image } = background;
    const chordRadius = scaleLength(image, CHORD_RADIUS_FRACTION);
    // A colored-in sheet begins at the first hard edge, and a sheet on a patterned table before the first bare paper.
    const targets = [
        { isTarget: isHard, offsetCells: 1 },
        { isTarget: isSheet, offsetCells: -2 },
    ];
    return SIDES.flatMap((side) =>
        targets
            .flatMap((target) => splitRuns(probeSide(background, side, isSheet, target)))
            .filter((points) => points.length >= 3)
            .flatMap((points) => findStraightSegments(points, chordRadius, color))
            .map((segment) => segment.map((point) => getImagePoint(point, side, image)))
            .map((edge) => (side.isClockwise ? edge : edge.reverse())),
    );
}
