import { MAX_FPS, MIN_FPS } from '../utilities/limits.js';
import LabeledSlider from './LabeledSlider.js';

export default function FrameRateSlider(props) {
    return <LabeledSlider label="Frame rate" unit=" fps" min={MIN_FPS} max={MAX_FPS} {...props} />;
}
