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
function measureComponents({ width, height, rows }, parents) {
    const componentsByRoot = Array(parents.length);
    const components = [];
    rows.forEach((row, y) => {
        for (let position = 0; position < row.length; position += 2) {
            const start = row[position];
            const end = row[position + 1];
            const root = findRoot(parents, components.length);
            const component = (componentsByRoot[root] ??= { area: 0, runs: [], isOnBorder: false });
            component.area += end - start;
            component.isOnBorder ||= start === 0 || end === width || y === 0 || y === height - 1;
            component.runs.push(y * width + start, y * width + end);
            components.push(component);
        }
    });
    return components;
}

/**
 * Connected-component labeling. Returns the `components`, each { area, runs, isOnBorder } with `runs` as
 * [start, end, start, end, ...] in pixel indices, and `selectComponents(subset)`, which returns their mask.
 */
export function labelComponents(mask, { connectivity = 8 } = {}) {
    const runComponents = measureComponents(mask, linkRuns(mask.rows, connectivity === 8 ? 1 : 0));

    function selectComponents(subset) {
        const selected = new Set(subset);
        let runIndex = 0;
        const rows = mask.rows.map((row) => {
            const selectedRow = [];
            for (let position = 0; position < row.length; position += 2) {
                if (selected.has(runComponents[runIndex++])) {
                    selectedRow.push(row[position], row[position + 1]);
                }
            }
            return selectedRow;
        });
        return { ...mask, rows };
    }

    return { components: [...new Set(runComponents)], selectComponents };
}
