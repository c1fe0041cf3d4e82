import SegmentedControl from './SegmentedControl.js';

const FILTER_OPTIONS = [
    { value: 'line', label: 'Line' },
    { value: 'fill', label: 'Fill' },
    { value: 'color', label: 'Color' },
];

export default function FilterSelector(props) {
    return <SegmentedControl label="Filter" options={FILTER_OPTIONS} {...props} />;
}
