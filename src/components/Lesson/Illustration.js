import { StyleSheet } from 'react-native';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { palette } from '../../styles/theme.js';
import { MascotShape } from '../Mascot.js';

const WOOD = '#E3B983';
const WOOD_GRAIN = '#D2A468';
const SCRIBBLE_PATH = 'M132 52q8-22 10-4t9-3 9 2 10-7';

const Figure = ({ x, y, scale = 1, ...shapeProps }) => (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
        <MascotShape {...shapeProps} />
    </G>
);
const Stroke = (pathProps) => (
    <Path
        fill="none"
        stroke={palette.brand}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...pathProps}
    />
);
const Sheet = (rectProps) => <Rect x={40} y={35} width={120} height={130} rx={3} fill={palette.white} {...rectProps} />;
const Fingertip = (circleProps) => (
    <Circle r={12} fill={palette.brand} fillOpacity={0.35} stroke={palette.brand} strokeWidth={2.5} {...circleProps} />
);
const Reticle = () => (
    <Ellipse
        cx={100}
        cy={146}
        rx={44}
        ry={15}
        fill={palette.white}
        fillOpacity={0.3}
        stroke={palette.white}
        strokeWidth={3}
    />
);
const Phone = (rectProps) => (
    <Rect rx={12} fill={palette.white} fillOpacity={0.25} stroke={palette.ink} strokeWidth={5} {...rectProps} />
);

// Drawn in a 200x200 box.
const DRAWINGS = {
    framing: (
        <>
            <Sheet />
            <Figure x={50} y={50} />
            <Stroke stroke={palette.ink} d="M24 50V24h26M150 24h26v26M176 150v26h-26M50 176H24v-26" />
        </>
    ),
    filters: (
        <>
            <Figure x={-2} y={62} scale={0.72} paperColor="none" hasColor={false} />
            <Figure x={63} y={62} scale={0.72} hasColor={false} />
            <Figure x={128} y={62} scale={0.72} paperColor="#FF9EC3" />
        </>
    ),
    specks: (
        <>
            <Figure x={35} y={35} scale={1.3} />
            <Stroke stroke={palette.mutedInk} d="M28 50h1M40 32h1M22 140h1M170 130h1M158 160h1M176 40h1M44 168h1" />
        </>
    ),
    erasing: (
        <>
            <Figure x={20} y={45} scale={1.25} />
            <Stroke stroke={palette.ink} d="M120 150q10-18 14-2t12-4" />
            <Stroke stroke={palette.mutedInk} strokeDasharray="1 8" d="M160 140q8-14 12 0t12-6" />
            <Fingertip cx={152} cy={142} r={15} />
        </>
    ),
    removing: (
        <>
            <Figure x={20} y={55} scale={1.25} poseIndex={2} />
            <Stroke stroke={palette.ink} d={SCRIBBLE_PATH} />
            <Fingertip cx={151} cy={46} r={26} />
        </>
    ),
    sticker: <Figure x={30} y={28} scale={1.4} outlineColor={palette.highlight} />,
    frames: [0, 1, 2].map((poseIndex) => (
        <G key={poseIndex} transform={`translate(${6 + poseIndex * 64} 62)`}>
            <Sheet x={0} y={0} width={60} height={76} stroke={palette.border} />
            <Figure x={0} y={9} scale={0.58} poseIndex={poseIndex} />
        </G>
    )),
    onionSkin: (
        <>
            <Sheet />
            <G opacity={0.3}>
                <Figure x={48} y={50} />
            </G>
            <Figure x={48} y={50} poseIndex={2} />
        </>
    ),
    waving: (
        <>
            <Figure x={22} y={35} scale={1.3} poseIndex={1} />
            <Stroke d="M152 76q12 22 0 46M166 68q16 30 0 62" />
        </>
    ),
    searching: (
        <>
            <Reticle />
            <Phone x={76} y={26} width={48} height={84} />
            <Stroke d="M62 68H30l10-10m-10 10l10 10M138 68h32l-10-10m10 10l-10 10" />
        </>
    ),
    standing: (
        <>
            <Reticle />
            <Figure x={40} y={38} scale={1.2} hasShadow />
        </>
    ),
    pinching: (
        <>
            <Figure x={35} y={32} scale={1.3} poseIndex={2} hasShadow />
            <Fingertip cx={46} cy={146} />
            <Fingertip cx={154} cy={54} />
            <Stroke d="M32 160l-14 14v-12m0 12h12M168 40l14-14h-12m12 0v12" />
        </>
    ),
    filming: (
        <>
            <Phone x={52} y={14} width={96} height={168} />
            <Figure x={58} y={66} scale={0.84} hasShadow />
            <Circle cx={70} cy={33} r={6} fill={palette.brand} />
        </>
    ),
    landscape: (
        <>
            <Phone x={12} y={50} width={176} height={100} />
            <Figure x={24} y={62} scale={0.76} poseIndex={2} hasShadow />
            <Stroke d="M112 92v16M124 82v36M136 72v56M148 86v28M160 94v12" />
        </>
    ),
    sharing: (
        <>
            <Phone x={22} y={30} width={80} height={140} />
            <Figure x={27} y={66} scale={0.7} hasShadow />
            <Path
                d="M118 96l68-38-18 66-22-18-10 14-2-18z"
                fill={palette.white}
                stroke={palette.ink}
                strokeWidth={3.5}
                strokeLinejoin="round"
            />
        </>
    ),
};

/** Fills its parent with one of the lessons' drawings, on a wooden table when `isOnTable`. */
export default function Illustration({ name, isOnTable }) {
    return (
        <Svg width="100%" height="100%" viewBox="0 0 200 200" style={[styles.picture, isOnTable && styles.table]}>
            {isOnTable && (
                <Stroke
                    stroke={WOOD_GRAIN}
                    strokeWidth={2}
                    d="M-200-30h600M-200 14h600M-200 58h600M-200 102h600M-200 146h600M-200 190h600M-200 234h600"
                />
            )}
            {DRAWINGS[name]}
        </Svg>
    );
}

const styles = StyleSheet.create({
    picture: { position: 'absolute', backgroundColor: palette.accentPale },
    table: { backgroundColor: WOOD },
});
