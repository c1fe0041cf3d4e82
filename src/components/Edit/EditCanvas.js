import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { getFitScale, mapTouchToBitmap } from '../../imaging/editing/mapTouchToBitmap.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette, radii } from '../../styles/theme.js';
import { createBitmapHandle } from '../../utilities/createBitmapHandle.js';
import BitmapView from '../BitmapView.js';
import Checkerboard from '../Checkerboard.js';

const MAX_ZOOM = 8;
const SHAPE_TAP_RADIUS = 16;
// The toolkit has no switch for its long-press, which would cancel a slow stroke.
const LONG_PRESS_DISABLED_MS = 2 ** 30;

/** One finger applies `tool`, and two zoom and pan. `brushSize` is on the screen, so zooming in gives a finer brush. */
export default function EditCanvas({ session, orientation, tool, brushSize, canvasSize }) {
    const bitmapHandle = useMemo(() => createBitmapHandle(session.bitmap), [session]);
    const zoom = useSharedValue({ scale: 1, translateX: 0, translateY: 0 });
    const fingerPosition = useSharedValue(null);
    const view = { bitmapSize: bitmapHandle, canvasSize, orientation };
    const fitScale = getFitScale(view);

    const getBitmapPoint = (touch) => mapTouchToBitmap(touch, { ...view, zoom: zoom.get() });
    const getBitmapLength = (length) => length / (fitScale * zoom.get().scale);

    function updateZoom({ scale, translateX, translateY }) {
        'worklet';
        zoom.set({ scale, translateX, translateY });
    }

    function cancelTouch() {
        fingerPosition.set(null);
        session.cancelStroke();
    }

    function beginTouch({ numberOfTouches, changedTouches: [{ x, y }] }) {
        if (numberOfTouches > 1) {
            cancelTouch();
            return;
        }
        Keyboard.dismiss();
        fingerPosition.set({ x, y });
        const radius = getBitmapLength(tool === 'remove' ? SHAPE_TAP_RADIUS : brushSize / 2);
        session.beginStroke(getBitmapPoint({ x, y }), { tool, radius });
    }

    function moveTouch({ changedTouches: [{ x, y }] }) {
        if (session.hasStroke()) {
            fingerPosition.set({ x, y });
            session.extendStroke(getBitmapPoint({ x, y }));
        }
    }

    function endTouch() {
        fingerPosition.set(null);
        session.endStroke();
    }

    // A pan that never activates sees every touch, and leaves the toolkit's pinch free to start.
    const touchGesture = Gesture.Pan()
        .manualActivation(true)
        .withTestId('stroke')
        .runOnJS(true)
        .onTouchesDown(beginTouch)
        .onTouchesMove(moveTouch)
        .onTouchesUp(endTouch)
        .onTouchesCancelled(cancelTouch);

    const cursorSize = tool === 'remove' ? 2 * SHAPE_TAP_RADIUS : brushSize;
    const cursorStyle = useAnimatedStyle(() => {
        const { x, y } = fingerPosition.get() ?? { x: -cursorSize, y: -cursorSize };
        return { transform: [{ translateX: x - cursorSize / 2 }, { translateY: y - cursorSize / 2 }] };
    });
    const transform = [{ rotate: `${orientation.quarterTurns * 90}deg` }, { scaleX: orientation.isFlipped ? -1 : 1 }];

    return (
        <GestureDetector gesture={touchGesture.enabled(['erase', 'restore', 'remove'].includes(tool))}>
            <View
                collapsable={false}
                role="img"
                aria-label="Doodle canvas"
                style={[StyleSheet.absoluteFill, styles.canvas]}
            >
                <Checkerboard />
                <ResumableZoom
                    onUpdate={updateZoom}
                    maxScale={MAX_ZOOM}
                    panEnabled={false}
                    tapsEnabled={false}
                    longPressDuration={LONG_PRESS_DISABLED_MS}
                >
                    <View style={[canvasSize, sharedStyles.centered]}>
                        <View style={[styles.bitmap, { transform }]}>
                            <BitmapView
                                bitmapHandle={bitmapHandle}
                                changedRows={session.changedRows}
                                size={{
                                    width: session.bitmap.width * fitScale,
                                    height: session.bitmap.height * fitScale,
                                }}
                            />
                        </View>
                    </View>
                </ResumableZoom>
                <Animated.View style={[styles.cursor, { width: cursorSize, height: cursorSize }, cursorStyle]} />
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    canvas: { overflow: 'hidden' },
    bitmap: { position: 'absolute' },
    cursor: {
        position: 'absolute',
        borderWidth: 2,
        borderColor: palette.brand,
        borderRadius: radii.round,
        pointerEvents: 'none',
    },
});
