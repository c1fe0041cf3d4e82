import { Gesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 450;

/** The scene's five gestures. They run on the JavaScript thread, where the scene lives, and cause no React render. */
export default function createSceneGesture({ size, manipulator, onTap, onLongPress }) {
    const getScreenPoint = ({ x, y }) => ({ x: x / size.width, y: y / size.height });

    const tap = Gesture.Tap()
        .maxDistance(DRAG_THRESHOLD)
        .onStart((event) => onTap(getScreenPoint(event)));
    const longPress = Gesture.LongPress()
        .minDuration(LONG_PRESS_MS)
        .onStart((event) => onLongPress(getScreenPoint(event)));
    const drag = Gesture.Pan()
        .maxPointers(1)
        .minDistance(DRAG_THRESHOLD)
        // The item is picked where the finger lands, since the drag activates only some points away.
        .onBegin((event) => manipulator.beginDrag(getScreenPoint(event)))
        .onUpdate((event) => event.numberOfPointers === 1 && manipulator.moveDrag(getScreenPoint(event)))
        .onFinalize(() => manipulator.endGesture('drag'));
    const pinch = Gesture.Pinch()
        .onStart(({ focalX, focalY }) =>
            manipulator.beginTwoFingerGesture('pinch', getScreenPoint({ x: focalX, y: focalY })),
        )
        .onChange((event) => manipulator.scaleItem(event.scaleChange))
        .onFinalize(() => manipulator.endGesture('pinch'));
    const twist = Gesture.Rotation()
        .onStart(({ anchorX, anchorY }) =>
            manipulator.beginTwoFingerGesture('twist', getScreenPoint({ x: anchorX, y: anchorY })),
        )
        .onChange((event) => manipulator.twistItem(event.rotationChange))
        .onFinalize(() => manipulator.endGesture('twist'));

    Object.entries({ tap, longPress, drag, pinch, twist }).forEach(([name, gesture]) =>
        gesture.runOnJS(true).withTestId(name),
    );
    return Gesture.Race(Gesture.Simultaneous(drag, pinch, twist), longPress, tap);
}
