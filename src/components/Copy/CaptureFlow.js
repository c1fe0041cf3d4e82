import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useCutout from '../../hooks/useCutout.js';
import usePermission from '../../hooks/usePermission.js';
import { trimBitmap } from '../../imaging/trimBitmap.js';
import { selectSettings } from '../../store/selectors.js';
import sharedStyles from '../../styles/sharedStyles.js';
import { spacing } from '../../styles/theme.js';
import { getLongSide } from '../../utilities/geometry.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import IconButton from '../IconButton.js';
import MeasuredView from '../MeasuredView.js';
import Page from '../Page.js';
import PermissionPanel from '../PermissionPanel.js';
import ShutterButton from '../ShutterButton.js';
import ToggleChip from '../ToggleChip.js';
import CutoutControls from './CutoutControls.js';
import CutoutPreview from './CutoutPreview.js';
import Viewfinder from './Viewfinder.js';

const DEFAULT_OPTIONS = { threshold: 50, isScreenMode: false, shouldFixLighting: false, isReduced: false };

/**
 * Photographs a drawing and previews its cut-out, for Copy and for the Animator. `photoState` comes from usePhoto.
 * `onKeep` gets { bitmap, filter, centerShift, photoSide }: the trimmed cut-out, and where it lay in the photo.
 */
export default function CaptureFlow({ photoState, keepLabel, onKeep, onionSkin, busyLabel, ...pageProps }) {
    const { photo, takePhoto, pickPhoto, clearPhoto } = photoState;
    const { defaultFilter } = useSelector(selectSettings);
    const isCameraAllowed = usePermission('camera');
    const [options, setOptions] = useState({ ...DEFAULT_OPTIONS, filter: defaultFilter });
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [isCameraReady, setIsCameraReady] = useState(false);
    const viewfinderRef = useRef(null);
    const cutout = useCutout(photo, options);

    const changeOptions = (changes) => setOptions((currentOptions) => ({ ...currentOptions, ...changes }));

    function keepCutout() {
        onKeep({
            ...trimBitmap(cutout.bitmapHandle.getBitmap()),
            filter: options.filter,
            photoSide: getLongSide(photo),
        });
    }

    const page = { isDark: true, busyLabel: busyLabel ?? photoState.busyLabel, ...pageProps };
    if (!photo && isCameraAllowed === false) {
        return (
            <Page {...page}>
                <PermissionPanel>
                    <Button variant="dark" icon="image-outline" label="Choose a photo" onPress={pickPhoto} />
                </PermissionPanel>
            </Page>
        );
    }
    return (
        <Page {...page}>
            <MeasuredView style={styles.viewport}>
                {(size) =>
                    photo ? (
                        <CutoutPreview
                            {...cutout}
                            photo={photo}
                            isComputing={!cutout.isFinal && !options.isReduced}
                            size={size}
                        >
                            {options.filter === 'color' && (
                                <ToggleChip
                                    icon="white-balance-sunny"
                                    label="Fix lighting"
                                    isOn={options.shouldFixLighting}
                                    onChange={(shouldFixLighting) => changeOptions({ shouldFixLighting })}
                                />
                            )}
                        </CutoutPreview>
                    ) : (
                        isCameraAllowed && (
                            <Viewfinder
                                ref={viewfinderRef}
                                size={size}
                                isTorchOn={isTorchOn}
                                onionSkin={onionSkin}
                                onReadyChange={setIsCameraReady}
                            />
                        )
                    )
                }
            </MeasuredView>
            <View style={[sharedStyles.column, styles.controls]}>
                <CutoutControls options={options} onChange={changeOptions} />
                <View style={styles.actions}>
                    {photo ? (
                        <ButtonRow>
                            <Button variant="dark" label="Retake" onPress={clearPhoto} />
                            <Button
                                label={keepLabel}
                                isDisabled={!cutout.isFinal || cutout.isBlank}
                                onPress={keepCutout}
                            />
                        </ButtonRow>
                    ) : (
                        <View style={styles.shutterRow}>
                            <IconButton
                                variant="dark"
                                icon="image-outline"
                                label="Choose a photo"
                                onPress={pickPhoto}
                            />
                            <ShutterButton
                                isDisabled={!isCameraReady}
                                onPress={() => takePhoto(viewfinderRef.current)}
                            />
                            <IconButton
                                role="switch"
                                aria-checked={isTorchOn}
                                variant={isTorchOn ? 'highlight' : 'dark'}
                                icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
                                label="Torch"
                                onPress={() => setIsTorchOn(!isTorchOn)}
                            />
                        </View>
                    )}
                </View>
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
    controls: { paddingHorizontal: spacing.large, paddingTop: spacing.medium, paddingBottom: spacing.small },
    actions: { minHeight: 72, justifyContent: 'center' },
    shutterRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
});
