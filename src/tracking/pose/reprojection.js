// The reprojection error of a match and its derivatives, shared by the pose solver and the bundle adjustment.

/** Returns the distance from `pixel` to the match along one of its axes, in standard deviations. */
export const computeResidual = (match, axis, pixel) => axis.x * (match.x - pixel.x) + axis.y * (match.y - pixel.y);

/** Returns the Mahalanobis distance from `pixel` to the match, or Infinity if `pixel` is null. */
export function computeError(match, pixel) {
    if (!pixel) {
        return Infinity;
    }
    const major = computeResidual(match, match.axes[0], pixel);
    const minor = computeResidual(match, match.axes[1], pixel);
    return Math.sqrt(major * major + minor * minor);
}

/** Geman-McClure weight: 1 for no error, 1/4 at `errorScale`, and then quickly 0. */
export function computeRobustWeight(error, errorScale) {
    const root = 1 + (error * error) / (errorScale * errorScale);
    return 1 / (root * root);
}

/** Returns the derivative, by a world point's position, of its projection `pixel` measured along `axis`. */
export function computePointGradient({ lens, right, down, forward }, pixel, axis) {
    const alongRight = (axis.x * lens.focalLength) / pixel.depth;
    const alongDown = (axis.y * lens.focalLength) / pixel.depth;
    const alongForward = -(axis.x * (pixel.x - lens.width / 2) + axis.y * (pixel.y - lens.height / 2)) / pixel.depth;
    return {
        x: alongRight * right.x + alongDown * down.x + alongForward * forward.x,
        y: alongRight * right.y + alongDown * down.y + alongForward * forward.y,
        z: alongRight * right.z + alongDown * down.z + alongForward * forward.z,
    };
}

/** Converts the `gradient` by a plane point's position to the six derivatives by the step of PlaneCamera.applyStep. */
export function computePoseJacobian({ position }, point, gradient) {
    const x = point.x - position.x;
    const y = -position.y;
    const z = point.z - position.z;
    return [
        -gradient.x,
        -gradient.y,
        -gradient.z,
        gradient.y * z - gradient.z * y,
        gradient.z * x - gradient.x * z,
        gradient.x * y - gradient.y * x,
    ];
}
