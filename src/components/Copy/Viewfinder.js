import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette, spacing } from '../../styles/theme.js';
import { getFramingBoxSide, getFramingCropRect, getPreviewSize } from '../../utilities/framingBox.js';
import { scaleSize } from '../../utilities/geometry.js';
import Banner from '../Banner.js';
import { useServices } from '../ServicesProvider.js';
import Thumbnail from '../Thumbnail.js';

function OnionSkin({ doodle, centerShift, photoSide, boxSide }) {
    const scale = boxSide / photoSide;
    const transform = [{ translateX: centerShift.x * scale }, { translateY: centerShift.y * scale }];
    return (
        <View
            role="img"
            aria-label="Previous frame"
            style={[styles.onionSkin, scaleSize(doodle, scale), { transform }]}
        >
            <Thumbnail path={doodle.thumbPath} />
        </View>
    );
}

/** The live camera under the framing box. Its ref takes a photo and gives the part of it that the box enclosed. */
export default function Viewfinder({ ref, size, isTorchOn, onionSkin, onReadyChange }) {
    const { PhotoCamera } = useServices();
    const isFocused = useIsFocused();
    const [hasFailed, setHasFailed] = useState(false);
    const cameraRef = useRef(null);
    const boxSide = getFramingBoxSide(size);
    const [marginX, marginY] = [(size.width - boxSide) / 2, (size.height - boxSide) / 2];
    const maskWidths = {
        borderLeftWidth: marginX,
        borderRightWidth: marginX,
        borderTopWidth: marginY,
        borderBottomWidth: marginY,
    };

    useImperativeHandle(ref, () => ({
        takePhoto: () => cameraRef.current.takePhoto(),
        getCropRect: (photoSize) => getFramingCropRect(photoSize, size),
    }));
    useEffect(() => (isFocused ? () => onReadyChange(false) : undefined), [isFocused, onReadyChange]);

    return (
        <View style={[StyleSheet.absoluteFill, sharedStyles.centered]}>
            {isFocused && (
                <PhotoCamera
                    ref={cameraRef}
                    style={[styles.preview, getPreviewSize(size)]}
                    isTorchOn={isTorchOn}
                    onReady={() => onReadyChange(true)}
                    onError={() => setHasFailed(true)}
                />
            )}
            {onionSkin && <OnionSkin {...onionSkin} boxSide={boxSide} />}
            <View style={[StyleSheet.absoluteFill, styles.mask, maskWidths]}>
                <View style={styles.box} />
            </View>
            <Banner
                tone={hasFailed ? 'warning' : 'hint'}
                message={
                    hasFailed ? 'The camera did not start. Choose a photo instead.' : 'Keep your drawing inside the box'
                }
                style={styles.hint}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { position: 'absolute' },
    onionSkin: { position: 'absolute', opacity: 0.4 },
    mask: { borderColor: palette.lightScrim },
    box: { flex: 1, borderWidth: 3, borderColor: palette.accent },
    hint: { position: 'absolute', top: spacing.small, maxWidth: '92%' },
});
