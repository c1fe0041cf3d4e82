import { fillRegion, findRegions } from '../grid/findRegions.js';
import { dilatePlane } from '../grid/morphology.js';
import { scaleLength } from '../pixels.js';
import { computeMeanAt } from '../statistics.js';

// A side of the hull is an edge of the sheet if paper lies this close to it along this share of its length.
const MAX_CURL_FRACTION = 0.025;
const MIN_EDGE_SUPPORT = 0.6;
// With more paper than this beyond it, the side is a thick stroke across a corner.
const MAX_BARE_SHARE = 0.2;
const MIN_EXTERIOR_SHARE = 0.6;

const computeCross = (from, to, x, y) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);

function buildHullChain(points) {
    const chain = [];
    for (const point of points) {
        while (
            chain.length > 1 &&
            computeCross(chain[chain.length - 2], chain[chain.length - 1], point.x, point.y) <= 0
        ) {
            chain.pop();
        }
        chain.push(point);
    }
    return chain.slice(0, -1);
}

// Andrew's monotone chain. The interior is on the side of each [from, to] where computeCross is positive.
function findHullSides(flags, { width, height }) {
    const points = [];
    for (let y = 0; y < height; y++) {
        const row = flags.subarray(y * width, (y + 1) * width);
        if (row.includes(1)) {
            points.push({ x: row.indexOf(1), y }, { x: row.lastIndexOf(1), y });
        }
    }
    const hull = [...buildHullChain(points), ...buildHullChain([...points].reverse())];
    return hull.length < 3 ? [] : hull.map((from, index) => [from, hull[(index + 1) % hull.length]]);
}

function isSheetEdge([from, to], isSheet, grid) {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const directionX = (to.x - from.x) / length;
    const directionY = (to.y - from.y) / length;
    const inset = scaleLength(grid, MAX_CURL_FRACTION);
    let supportCount = 0;
    for (let distance = 0; distance < length; distance++) {
        const x = Math.round(from.x + directionX * distance - directionY * inset);
        const y = Math.round(from.y + directionY * distance + directionX * inset);
        supportCount += x >= 0 && x < grid.width && isSheet[y * grid.width + x] ? 1 : 0;
    }
    return supportCount >= MIN_EDGE_SUPPORT * length;
}

function listExteriorCells([from, to], { width, height }) {
    const indices = [];
    // The exterior is a half-plane, so it covers one end of each row.
    const [firstX, step] = to.y > from.y ? [width - 1, -1] : [0, 1];
    for (let y = 0; y < height; y++) {
        for (let x = firstX; x >= 0 && x < width && computeCross(from, to, x, y) < 0; x += step) {
            indices.push(y * width + x);
        }
    }
    return indices;
}

/**
 * Flags the cells around the sheet. A sheet is convex, so the table lies beyond those sides of the paper's convex hull
 * that the paper follows. A solid area that touches the frame cuts into the hull instead, and is not flagged.
 */
export function findTable({ isSheet, isBare }, grid) {
    const isTable = new Uint8Array(isSheet.length);
    for (const side of findHullSides(isSheet, grid)) {
        const exterior = listExteriorCells(side, grid);
        if (isSheetEdge(side, isSheet, grid) && computeMeanAt(isBare, exterior) <= MAX_BARE_SHARE) {
            fillRegion(isTable, exterior, 1);
        }
    }
    if (!isTable.includes(1)) {
        return isTable;
    }
    // A curled edge, or a thumb on the sheet, continues the table inside the hull.
    const isCovered = isSheet.map((flag) => 1 - flag);
    for (const region of findRegions(isCovered, grid)) {
        if (computeMeanAt(isTable, region) >= MIN_EXTERIOR_SHARE) {
            fillRegion(isTable, region, 1);
        }
    }
    return dilatePlane(isTable, grid);
}
