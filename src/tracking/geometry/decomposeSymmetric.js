/** Returns the eigenvalues of [[xx, xy], [xy, yy]] and the angle in radians of the major one's eigenvector. */
export function decomposeSymmetric(xx, xy, yy) {
    const mean = (xx + yy) / 2;
    const spread = Math.sqrt(((xx - yy) / 2) ** 2 + xy * xy);
    return { major: mean + spread, minor: mean - spread, angle: Math.atan2(2 * xy, xx - yy) / 2 };
}
