import ButtonRow from '../ButtonRow.js';
import FilterSelector from '../FilterSelector.js';
import LabeledSlider from '../LabeledSlider.js';
import ToggleChip from '../ToggleChip.js';

export default function CutoutControls({ options, onChange }) {
    return (
        <>
            <ButtonRow>
                <FilterSelector isDark value={options.filter} onChange={(filter) => onChange({ filter })} />
                <ToggleChip
                    icon="tablet"
                    label="Screen mode"
                    isOn={options.isScreenMode}
                    onChange={(isScreenMode) => onChange({ isScreenMode })}
                />
            </ButtonRow>
            <LabeledSlider
                isDark
                label="Threshold"
                min={0}
                max={100}
                value={options.threshold}
                onPreview={(threshold) => onChange({ threshold, isReduced: true })}
                onChange={(threshold) => onChange({ threshold, isReduced: false })}
            />
        </>
    );
}
