// Each step shows a drawing and the real control that it is about. `isDark` marks the controls of camera screens.
import { StyleSheet, View } from 'react-native';
import RecordButton from '../ArScene/RecordButton.js';
import Button from '../Button.js';
import ToolButton from '../Edit/ToolButton.js';
import FilterSelector from '../FilterSelector.js';
import FrameRateSlider from '../FrameRateSlider.js';
import IconButton from '../IconButton.js';
import LabeledSlider from '../LabeledSlider.js';
import Mascot from '../Mascot.js';
import ShutterButton from '../ShutterButton.js';
import Tile from '../Tile.js';

const WideControl = ({ children }) => <View style={styles.wideControl}>{children}</View>;

const COPY_STEPS = [
    {
        title: 'Frame your drawing',
        text: 'Lay the paper flat in good light. Fit the drawing in the box and take the photo.',
        illustration: 'framing',
        control: <ShutterButton />,
        calloutLabel: 'Tap to copy',
        isDark: true,
    },
    {
        title: 'Pick a filter',
        text: 'Line keeps the strokes. Fill adds paper inside them. Color keeps your colors. For a tablet, turn on Screen mode.',
        illustration: 'filters',
        control: (
            <WideControl>
                <FilterSelector isDark value="color" />
            </WideControl>
        ),
        calloutLabel: 'Try all three',
        isDark: true,
    },
    {
        title: 'Fine-tune, then Keep',
        text: 'Slide right to drop specks, or left to catch faint lines. You do not need another photo.',
        illustration: 'specks',
        control: (
            <WideControl>
                <LabeledSlider isDark label="Threshold" min={0} max={100} value={50} />
            </WideControl>
        ),
        calloutLabel: 'Slide to clean up',
        isDark: true,
    },
];

const ERASE_STEPS = [
    {
        title: 'Rub out mistakes',
        text: 'Erase with one finger and zoom with two. Restore or Undo brings anything back.',
        illustration: 'erasing',
        control: <ToolButton tool="erase" isSelected />,
        calloutLabel: 'Pick the eraser',
    },
    {
        title: 'Remove a whole shape',
        text: 'One tap takes away a smudge, or the name in the corner.',
        illustration: 'removing',
        control: <ToolButton tool="remove" isSelected />,
        calloutLabel: 'Then tap the shape',
    },
    {
        title: 'Make it a sticker',
        text: 'An outline helps a thin drawing stand out on any table.',
        illustration: 'sticker',
        control: <ToolButton tool="outline" isSelected />,
        calloutLabel: 'Add a border',
    },
];

const ANIMATE_STEPS = [
    {
        title: 'Draw it again',
        text: 'Draw the same character a few times, changing one thing each time. Each drawing is a frame.',
        illustration: 'frames',
        control: <IconButton variant="primary" icon="plus" label="Add frame" />,
        calloutLabel: 'Add frames',
    },
    {
        title: 'Copy them in a row',
        text: 'The last frame shows faintly over the camera. Get close, and Paperling lines up the rest.',
        illustration: 'onionSkin',
        control: <Button label="Keep and next" />,
        calloutLabel: 'After each photo',
        isDark: true,
    },
    {
        title: 'Set the pace',
        text: 'Choose a speed, then loop it or play it back and forth. Tap a frame to nudge it.',
        illustration: 'waving',
        control: (
            <WideControl>
                <FrameRateSlider value={8} />
            </WideControl>
        ),
        calloutLabel: 'Slower or faster',
    },
];

const PLACE_STEPS = [
    {
        title: 'Find a surface',
        text: 'Point down at a table or floor with some pattern. When the ring appears, pick a doodle and tap the surface.',
        illustration: 'searching',
        control: (
            <Tile size={60} isSelected>
                <Mascot size={46} />
            </Tile>
        ),
        calloutLabel: 'Pick from the tray',
        isDark: true,
    },
    {
        title: 'Stage it',
        text: 'Drag to move, pinch to resize and twist to turn. Hold a doodle to duplicate it or make it hop.',
        illustration: 'pinching',
        control: <IconButton variant="dark" icon="dots-horizontal" label="Doodle options" />,
        calloutLabel: 'More options',
        isDark: true,
    },
    {
        title: 'Save the scene',
        text: 'A saved scene opens on any surface, with everything where you left it.',
        illustration: 'standing',
        control: <IconButton variant="primary" icon="content-save-outline" label="Save scene" />,
        calloutLabel: 'Tap to save',
        isDark: true,
    },
];

const RECORD_STEPS = [
    {
        title: 'Film your scene',
        text: 'Record for up to a minute. Walk around, and move your doodles while you film.',
        illustration: 'filming',
        control: <RecordButton />,
        calloutLabel: 'Start and stop',
        isDark: true,
    },
    {
        title: 'Give them voices',
        text: 'Leave the microphone on to tell the story. For a wide clip, turn the phone before you start.',
        illustration: 'landscape',
        control: <IconButton variant="dark" icon="microphone" label="Microphone" />,
        calloutLabel: 'Sound on or off',
        isDark: true,
    },
    {
        title: 'Show everyone',
        text: 'Every clip is kept in your Library. Save it to your gallery or send it to a friend.',
        illustration: 'sharing',
        control: <Button icon="share-variant" label="Share" />,
        calloutLabel: 'Send it',
        isDark: true,
    },
];

/** `getPracticeRoute(newestDoodle)` returns the screen name and params that "Try it" opens. */
export const LESSONS = [
    {
        id: 'copy',
        title: 'Copy',
        icon: 'camera-outline',
        summary: 'Lift a drawing off the page',
        steps: COPY_STEPS,
        getPracticeRoute: () => ['Copy'],
    },
    {
        id: 'erase',
        title: 'Erase',
        icon: 'eraser',
        summary: 'Tidy it up and add a border',
        steps: ERASE_STEPS,
        getPracticeRoute: (doodle) => (doodle ? ['Edit', { doodleId: doodle.id }] : ['Copy']),
    },
    {
        id: 'animate',
        title: 'Animate',
        icon: 'animation-play-outline',
        summary: 'Make it move, frame by frame',
        steps: ANIMATE_STEPS,
        getPracticeRoute: () => ['Animator'],
    },
    {
        id: 'place',
        title: 'Place',
        icon: 'cube-scan',
        summary: 'Stand it on your table',
        steps: PLACE_STEPS,
        getPracticeRoute: () => ['ArScene'],
    },
    {
        id: 'record',
        title: 'Record',
        icon: 'movie-open-outline',
        summary: 'Film a clip and share it',
        steps: RECORD_STEPS,
        getPracticeRoute: () => ['ArScene'],
    },
];

const styles = StyleSheet.create({
    wideControl: { width: 250, paddingHorizontal: 4 },
});
