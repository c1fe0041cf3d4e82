import { Circle, Ellipse, G, Path, Svg } from 'react-native-svg';
import { palette } from '../styles/theme.js';

const BODY_PATH = 'M29 12q14-2 28-2l15 15q1 26 0 51-22 1-44 0-1-32 1-64z';
const STILL_LIMBS_PATH = 'M41 76l-2 15h-7M59 76l2 15h7M28 52q-11 4-13 15';
const WAVING_ARM_PATHS = ['M72 52q13-3 16-17', 'M72 52q12 3 21-3', 'M72 52q12 5 14 17'];

/** The mascot as SVG elements in a 100x100 box. `poseIndex` (0 to 2) lowers its waving arm. */
export function MascotShape({
    poseIndex = 0,
    paperColor = palette.white,
    outlineColor,
    hasColor = true,
    hasShadow = false,
}) {
    const limbsPath = STILL_LIMBS_PATH + WAVING_ARM_PATHS[poseIndex];
    return (
        <G strokeLinecap="round" strokeLinejoin="round">
            {hasShadow && <Ellipse cx={53} cy={91} rx={30} ry={5} fill={palette.ink} fillOpacity={0.16} />}
            {outlineColor && <Path d={BODY_PATH + limbsPath} fill="none" stroke={outlineColor} strokeWidth={14} />}
            <G fill="none" stroke={palette.ink} strokeWidth={3.4}>
                <Path d={limbsPath} />
                <Path d={BODY_PATH} fill={paperColor} />
                <Path d="M57 10v15h15z" fill={hasColor ? palette.accent : paperColor} />
                <Path d="M42 53q8 9 16 0" />
            </G>
            <Circle cx={41} cy={42} r={3.2} fill={palette.ink} />
            <Circle cx={59} cy={42} r={3.2} fill={palette.ink} />
            {hasColor && [35, 65].map((x) => <Circle key={x} cx={x} cy={51} r={3.2} fill={palette.highlight} />)}
        </G>
    );
}

/** The Paperling: a sheet of paper that stood up. */
export default function Mascot({ size, ...shapeProps }) {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <MascotShape {...shapeProps} />
        </Svg>
    );
}
