import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { palette } from '../styles/theme.js';

/** Fills its parent. Both squares are gray, so that white chalk and white outlines show too. */
export default function Checkerboard() {
    const patternId = useId();
    return (
        <Svg width="100%" height="100%" style={styles.board}>
            <Defs>
                <Pattern id={patternId} width={24} height={24} patternUnits="userSpaceOnUse">
                    <Path d="M0 0h12v24h12V12H0z" fill={palette.checkerDark} />
                </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    board: { position: 'absolute', left: 0, top: 0, backgroundColor: palette.checkerLight },
});
