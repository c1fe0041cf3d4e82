import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import usePlaybackIndex from '../../hooks/usePlaybackIndex.js';
import { selectDoodlesById } from '../../store/selectors.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { computeFrameLayout } from '../../utilities/computeFrameLayout.js';
import { getContainScale, scaleSize } from '../../utilities/geometry.js';
import { THUMBNAIL_SIDE_PX } from '../../utilities/limits.js';
import Thumbnail from '../Thumbnail.js';

const ONION_SKIN_OPACITY = 0.3;
const MISSING_DOODLE = { width: THUMBNAIL_SIDE_PX, height: THUMBNAIL_SIDE_PX };

const FrameLayer = memo(function FrameLayer({ path, x, y, width, height, scale, opacity }) {
    const rect = { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
    return (
        <View collapsable={false} style={[styles.layer, rect, { opacity }]}>
            <Thumbnail path={path} />
        </View>
    );
});

/** Keeps every frame's thumbnail mounted and switches their opacity, so that playback never waits for an image. */
export default function AnimationPreview({ frames, selectedIndex, fps, playMode, isPlaying, size }) {
    const doodlesById = useSelector(selectDoodlesById);
    const playbackIndex = usePlaybackIndex({ frameCount: frames.length, fps, playMode, isPlaying });
    const visibleIndex = isPlaying ? playbackIndex : selectedIndex;
    const doodles = frames.map(({ doodleId, offset }) => ({ ...(doodlesById[doodleId] ?? MISSING_DOODLE), offset }));
    const layout = computeFrameLayout(doodles);
    const scale = getContainScale(layout, size);

    function getOpacity(index) {
        const isOnionSkin = !isPlaying && index === visibleIndex - 1;
        return isOnionSkin ? ONION_SKIN_OPACITY : Number(index === visibleIndex);
    }

    return (
        <View
            role="img"
            aria-label={`Preview of frame ${visibleIndex + 1}`}
            style={[StyleSheet.absoluteFill, sharedStyles.centered]}
        >
            <View style={scaleSize(layout, scale)}>
                {frames.map(({ key }, index) => (
                    <FrameLayer
                        key={key}
                        path={doodles[index].thumbPath}
                        {...layout.rects[index]}
                        scale={scale}
                        opacity={getOpacity(index)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute' },
});
