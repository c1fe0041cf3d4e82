function findRoot(parents, runIndex) {
    let root = runIndex;
    while (parents[root] !== root) {
        parents[root] = parents[parents[root]];
        root = parents[root];
    }
    return root;
}

// Union-find over the runs, numbered in raster order. `reach` is 1 when diagonal neighbors connect, otherwise 0.
function linkRuns(rows, reach) {
    const parents = [];
    let above = [];
    for (const row of rows) {
        const firstAboveIndex = parents.length - above.length / 2;
        for (let position = 0, abovePosition = 0; position < row.length; position += 2) {
            let root = parents.length;
            parents.push(root);
            while (abovePosition < above.length && above[abovePosition + 1] + reach <= row[position]) {
                abovePosition += 2;
            }
            for (
                let other = abovePosition;
                other < above.length && above[other] < row[position + 1] + reach;
                other += 2
            ) {
                const otherRoot = findRoot(parents, firstAboveIndex + (other >> 1));
                parents[root] = otherRoot;
                root = otherRoot;
            }
        }
        above = row;
    }
    return parents;
}

// Returns the component of each run, in raster order.
function measureComponents({ width, height, rows }, parents, scoreRun) {
    const componentsByRoot = Array(parents.length);
    const components = [];
    rows.forEach((row, y) => {
        for (let position = 0; position < row.length; position += 2) {
            const start = row[position];
            const end = row[position + 1];
            const root = findRoot(parents, components.length);
            const component = (componentsByRoot[root] ??= { area: 0, score: 0, isOnBorder: false });
            component.area += end - start;
            component.isOnBorder ||= start === 0 || end === width || y === 0 || y === height - 1;
            if (scoreRun) {
                component.score += scoreRun(y * width + start, y * width + end);
            }
            components.push(component);
        }
    });
    return components;
}

/**
 * Keeps the connected components for which `shouldKeep({ area, score, isOnBorder })` holds. `score` is the sum of
 * `scoreRun(startIndex, endIndex)` over the component's runs.
 */
export function filterComponents(mask, shouldKeep, { connectivity = 8, scoreRun } = {}) {
    const components = measureComponents(mask, linkRuns(mask.rows, connectivity === 8 ? 1 : 0), scoreRun);
    let runIndex = 0;
    const rows = mask.rows.map((row) => {
        const keptRow = [];
        for (let position = 0; position < row.length; position += 2) {
            const component = components[runIndex++];
            if ((component.isKept ??= shouldKeep(component))) {
                keptRow.push(row[position], row[position + 1]);
            }
        }
        return keptRow;
    });
    return { ...mask, rows };
}
