import { Matrix3, Vector3 } from 'three';
import { createRotation } from './rotations.js';

// sin(30 degrees). Flatter rays meet the plane too far away to represent a view.
const MIN_TARGET_RAY_SINE = 0.5;

/**
 * An immutable pinhole camera above the plane y = 0, in three's axes: it looks along its own -z.
 * A plane point is { x, z } in meters. A pixel is { x, y } from the top left corner of the full-resolution frame.
 */
export class PlaneCamera {
    /** `lens` is { width, height, focalLength } in pixels; `quaternion` is camera-to-world. */
    constructor(lens, position, quaternion) {
        this.lens = lens;
        this.position = position;
        this.quaternion = quaternion;
        this.right = new Vector3(1, 0, 0).applyQuaternion(quaternion);
        this.down = new Vector3(0, -1, 0).applyQuaternion(quaternion);
        this.forward = new Vector3().crossVectors(this.right, this.down);
    }

    /** Returns a copy moved by the six values of `step` from `offset`: a translation, then a rotation vector. */
    applyStep(step, offset = 0, lens = this.lens) {
        const position = new Vector3().fromArray(step, offset).add(this.position);
        const rotation = createRotation(step[offset + 3], step[offset + 4], step[offset + 5]);
        return new PlaneCamera(lens, position, rotation.multiply(this.quaternion).normalize());
    }

    /** Returns the pixel and depth { x, y, depth } of a plane point, or null if it is behind the camera. */
    projectPoint(point) {
        const { lens, position, right, down, forward } = this;
        const x = point.x - position.x;
        const y = -position.y;
        const z = point.z - position.z;
        const depth = forward.x * x + forward.y * y + forward.z * z;
        if (!(depth > 0)) {
            return null;
        }
        const scale = lens.focalLength / depth;
        return {
            x: lens.width / 2 + scale * (right.x * x + right.y * y + right.z * z),
            y: lens.height / 2 + scale * (down.x * x + down.y * y + down.z * z),
            depth,
        };
    }

    /** Returns the plane point at `pixel`, or null if the sine of its ray's descent is at most `minRaySine`. */
    intersectPlane(pixel, minRaySine = 0) {
        const { lens, position } = this;
        const ray = this.forward
            .clone()
            .addScaledVector(this.right, (pixel.x - lens.width / 2) / lens.focalLength)
            .addScaledVector(this.down, (pixel.y - lens.height / 2) / lens.focalLength);
        if (!(-ray.y > minRaySine * ray.length())) {
            return null;
        }
        const depth = -position.y / ray.y;
        return { x: position.x + ray.x * depth, z: position.z + ray.z * depth };
    }

    /** Returns the distance in meters from the camera to a plane point. */
    computeDistance(point) {
        const { x, y, z } = this.position;
        return Math.sqrt((point.x - x) ** 2 + y * y + (point.z - z) ** 2);
    }

    /** Returns the geometric mean of the plane's two magnifications, in pixels per meter, at `depth`. */
    computeMagnification(depth) {
        return (this.lens.focalLength / depth) * Math.sqrt(this.position.y / depth);
    }

    /** Returns the plane point that represents this view: the frame's center, or a nearer one in a flat view. */
    computeTarget() {
        const { position, forward } = this;
        const sine = Math.min(1, Math.max(-forward.y, MIN_TARGET_RAY_SINE));
        const offset = new Vector3(forward.x, 0, forward.z).setLength((position.y * Math.sqrt(1 - sine ** 2)) / sine);
        return { x: position.x + offset.x, z: position.z + offset.z };
    }

    /** Returns the homography from plane coordinates (x, z, 1) to pixels. Callers must not modify it. */
    getHomography() {
        if (!this.homography) {
            const { lens, position, right, down, forward } = this;
            const createRow = (axis, centerPixels) =>
                axis.clone().multiplyScalar(lens.focalLength).addScaledVector(forward, centerPixels);
            const rows = [createRow(right, lens.width / 2), createRow(down, lens.height / 2), forward];
            this.homography = new Matrix3(...rows.flatMap((row) => [row.x, row.z, -row.dot(position)]));
        }
        return this.homography;
    }
}
