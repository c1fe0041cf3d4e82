function floodRegion(isPending, width, seedIndex) {
    const region = [seedIndex];
    isPending[seedIndex] = 0;
    for (let position = 0; position < region.length; position++) {
        const index = region[position];
        const x = index % width;
        if (x > 0 && isPending[index - 1]) {
            isPending[index - 1] = 0;
            region.push(index - 1);
        }
        if (x < width - 1 && isPending[index + 1]) {
            isPending[index + 1] = 0;
            region.push(index + 1);
        }
        if (index >= width && isPending[index - width]) {
            isPending[index - width] = 0;
            region.push(index - width);
        }
        if (isPending[index + width]) {
            isPending[index + width] = 0;
            region.push(index + width);
        }
    }
    return region;
}

/** Returns the 4-connected regions of the cells whose flag is 1, each as an array of cell indices. Flood fill. */
export function findRegions(flags, { width }) {
    const isPending = flags.slice();
    const regions = [];
    for (let index = isPending.indexOf(1); index >= 0; index = isPending.indexOf(1, index)) {
        regions.push(floodRegion(isPending, width, index));
    }
    return regions;
}

export function fillRegion(plane, region, value) {
    for (let position = region.length - 1; position >= 0; position--) {
        plane[region[position]] = value;
    }
}
