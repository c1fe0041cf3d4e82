function sumAffinity(cluster, other, clustersByRegion) {
    let sum = 0;
    for (const { affinities } of cluster) {
        affinities.forEach((affinity, neighbor) => {
            sum += clustersByRegion.get(neighbor) === other ? affinity : 0;
        });
    }
    return sum;
}

function listSoftBoundaries(regions) {
    const boundaries = [];
    for (const region of regions) {
        region.affinities.forEach((affinity, neighbor) => {
            if (affinity > 0 && region.indices[0] < neighbor.indices[0]) {
                boundaries.push({ region, neighbor, affinity });
            }
        });
    }
    return boundaries.sort((a, b) => b.affinity - a.affinity);
}

/**
 * Returns `seeds` and those `candidates` that mostly soft boundaries join to them. Agglomerative clustering, longest
 * boundary first: the fragments of a solid area unite before one soft spot can join any of them to the paper.
 */
export function mergeSoftNeighbors(seeds, candidates) {
    const clustersByRegion = new Map(candidates.map((region) => [region, [region]]));
    const seedCluster = [...seeds];
    seeds.forEach((region) => clustersByRegion.set(region, seedCluster));
    for (const { region, neighbor } of listSoftBoundaries(clustersByRegion.keys())) {
        const first = clustersByRegion.get(region);
        const second = clustersByRegion.get(neighbor);
        if (second && first !== second) {
            const [smaller, larger] = first.length < second.length ? [first, second] : [second, first];
            if (sumAffinity(smaller, larger, clustersByRegion) > 0) {
                larger.push(...smaller);
                smaller.forEach((member) => clustersByRegion.set(member, larger));
            }
        }
    }
    return clustersByRegion.get(seeds[0]);
}
