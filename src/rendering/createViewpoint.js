import { MathUtils, PerspectiveCamera, Plane, Quaternion, Raycaster, Vector2, Vector3 } from 'three';

export const VIEWPORT_ASPECT = 9 / 16;
/** Along the long side of a phone's main camera in 16:9 video. No API reports it, so the tracker refines it. */
export const NOMINAL_FOV_DEGREES = 65;
export const VIEWPORT_CENTER = { x: 0.5, y: 0.5 };

const NEAR_METERS = 0.05;
const FAR_METERS = 50;
const MAX_HIT_DISTANCE_METERS = 6;
const MAX_ANCHOR_DISTANCE_METERS = 1.2;
const MIN_HORIZONTAL_COMPONENT = 0.2;
const UP = new Vector3(0, 1, 0);

/**
 * The camera in scene space. The anchor is the scene's position and yaw in the tracker's world.
 * A screen point is { x, y } in fractions of the viewport, from its top left corner.
 */
export function createViewpoint() {
    const camera = new PerspectiveCamera(NOMINAL_FOV_DEGREES, VIEWPORT_ASPECT, NEAR_METERS, FAR_METERS);
    const worldToSceneRotation = new Quaternion();
    const worldToSceneTranslation = new Vector3();
    const raycaster = new Raycaster();
    const clipPoint = new Vector2();
    const plane = new Plane(UP);
    let pose = null;

    function setPose(worldPose) {
        pose = worldPose;
        camera.position.fromArray(pose.position).applyQuaternion(worldToSceneRotation).add(worldToSceneTranslation);
        camera.quaternion.fromArray(pose.quaternion).premultiply(worldToSceneRotation);
        camera.fov = pose.verticalFovDegrees;
        camera.updateProjectionMatrix();
        camera.updateMatrixWorld();
    }

    /** The returned ray is reused by the next call. */
    function castRay({ x, y }) {
        raycaster.setFromCamera(clipPoint.set(2 * x - 1, 1 - 2 * y), camera);
        return raycaster.ray;
    }

    /** Returns the point under `screenPoint` on the horizontal plane at `heightMeters`, or null when out of reach. */
    function intersectPlane(screenPoint, heightMeters = 0) {
        plane.constant = -heightMeters;
        const point = castRay(screenPoint).intersectPlane(plane, new Vector3());
        return point && point.distanceTo(camera.position) <= MAX_HIT_DISTANCE_METERS ? point : null;
    }

    /** Returns the rotationY at which an item faces the user. */
    function getFacingDegrees() {
        const heading = new Vector3(0, 0, -1).applyQuaternion(camera.quaternion);
        if (Math.hypot(heading.x, heading.z) < MIN_HORIZONTAL_COMPONENT) {
            // The camera looks straight down, so the top of the phone points away from the user.
            heading.copy(UP).applyQuaternion(camera.quaternion);
        }
        return MathUtils.radToDeg(Math.atan2(-heading.x, -heading.z));
    }

    /** Anchors the scene so that its +z axis faces the user and `center` lies on the surface in view. */
    function anchorScene(center) {
        const yawCorrection = new Quaternion().setFromAxisAngle(UP, -MathUtils.degToRad(getFacingDegrees()));
        worldToSceneRotation.premultiply(yawCorrection);
        setPose(pose);
        const farthestPoint = { x: camera.position.x, z: camera.position.z - MAX_ANCHOR_DISTANCE_METERS };
        const hit = intersectPlane(VIEWPORT_CENTER);
        const target = hit && hit.z > farthestPoint.z ? hit : farthestPoint;
        worldToSceneTranslation.add(new Vector3(center.x - target.x, 0, center.z - target.z));
        setPose(pose);
    }

    return { camera, setPose, castRay, intersectPlane, getFacingDegrees, anchorScene };
}
