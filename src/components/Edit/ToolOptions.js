import { StyleSheet, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';
import { spacing } from '../../styles/theme.js';
import { MAX_BRUSH_SIZE_PX, MIN_BRUSH_SIZE_PX } from '../../utilities/limits.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';
import LabeledSlider from '../LabeledSlider.js';
import SegmentedControl from '../SegmentedControl.js';
import SwitchRow from '../SwitchRow.js';
import ColorSwatches from './ColorSwatches.js';

const OUTLINE_OPTIONS = ['Off', 'Thin', 'Medium', 'Thick'].map((label, value) => ({ label, value }));
const MEDIUM_OUTLINE = 2;
const HINTS = {
    erase: 'Rub to erase. Two fingers zoom and move.',
    restore: 'Rub to bring back what you erased.',
    remove: 'Tap a shape, such as a name in the corner, to remove all of it.',
};

function PercentSlider({ label, value, onChange }) {
    return (
        <LabeledSlider
            label={label}
            unit="%"
            min={10}
            max={100}
            value={Math.round(value * 100)}
            onChange={(percent) => onChange(percent / 100)}
        />
    );
}

function BrushOptions({ tool, brushSize, onBrushSizeChange }) {
    return (
        <>
            <AppText variant="caption" style={sharedStyles.centeredText}>
                {HINTS[tool]}
            </AppText>
            {tool !== 'remove' && (
                <LabeledSlider
                    label="Brush size"
                    unit=" px"
                    min={MIN_BRUSH_SIZE_PX}
                    max={MAX_BRUSH_SIZE_PX}
                    value={brushSize}
                    onChange={onBrushSizeChange}
                />
            )}
        </>
    );
}

function OutlineOptions({ effects, onEffectsChange }) {
    return (
        <>
            <SegmentedControl
                label="Outline size"
                options={OUTLINE_OPTIONS}
                value={effects.outlineSize}
                onChange={(outlineSize) => onEffectsChange({ outlineSize })}
            />
            <ColorSwatches
                label="Outline color"
                value={effects.outlineColor}
                onChange={(outlineColor) =>
                    onEffectsChange({ outlineColor, outlineSize: effects.outlineSize || MEDIUM_OUTLINE })
                }
            />
        </>
    );
}

function TintOptions({ effects, onEffectsChange }) {
    return (
        <>
            <ColorSwatches
                isOptional
                label="Tint color"
                value={effects.tintColor}
                onChange={(tintColor) => onEffectsChange({ tintColor })}
            />
            <PercentSlider
                label="Strength"
                value={effects.tintStrength}
                onChange={(tintStrength) => onEffectsChange({ tintStrength })}
            />
        </>
    );
}

function PaperOptions({ effects, onEffectsChange }) {
    return (
        <>
            <SwitchRow
                label="Paper backing"
                description="Fills closed shapes with white"
                isOn={effects.hasBacking}
                onChange={(hasBacking) => onEffectsChange({ hasBacking })}
            />
            <PercentSlider
                label="Opacity"
                value={effects.opacity}
                onChange={(opacity) => onEffectsChange({ opacity })}
            />
        </>
    );
}

function TurnOptions({ onFlip, onRotate }) {
    return (
        <ButtonRow>
            <Button variant="outline" icon="flip-horizontal" label="Flip" onPress={onFlip} />
            <Button variant="outline" icon="rotate-right" label="Rotate 90°" onPress={onRotate} />
        </ButtonRow>
    );
}

const PANELS_BY_TOOL = {
    erase: BrushOptions,
    restore: BrushOptions,
    remove: BrushOptions,
    outline: OutlineOptions,
    tint: TintOptions,
    paper: PaperOptions,
    turn: TurnOptions,
};

export default function ToolOptions(props) {
    const Panel = PANELS_BY_TOOL[props.tool];
    return (
        <View style={styles.panel}>
            <Panel {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    // One height for every tool, so that the canvas above does not resize.
    panel: { minHeight: 92, justifyContent: 'center', gap: spacing.tiny },
});
