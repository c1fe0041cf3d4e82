import clamp from 'lodash/clamp.js';
import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';
import { palette, radii, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Callout from './Callout.js';
import Illustration from './Illustration.js';

function Step({ title, text, illustration, control, calloutLabel, isDark }) {
    return (
        <ScrollView contentContainerStyle={[sharedStyles.column, styles.step]}>
            <View aria-hidden style={[styles.figure, isDark && styles.darkFigure]}>
                <View style={styles.illustration}>
                    <Illustration name={illustration} isOnTable={isDark} />
                </View>
                <Callout label={calloutLabel}>{control}</Callout>
            </View>
            <AppText variant="heading" role="heading" style={sharedStyles.centeredText}>
                {title}
            </AppText>
            <AppText style={[sharedStyles.centeredText, styles.text]}>{text}</AppText>
        </ScrollView>
    );
}

/** Pages through `steps`. Its ref has `scrollToStep(index)`. */
export default function StepCarousel({ ref, steps, stepIndex, size, onStepChange }) {
    const scrollRef = useRef(null);
    useImperativeHandle(
        ref,
        () => ({ scrollToStep: (index) => scrollRef.current.scrollTo({ x: index * size.width }) }),
        [size.width],
    );

    function updateStep({ nativeEvent }) {
        const index = clamp(Math.round(nativeEvent.contentOffset.x / size.width), 0, steps.length - 1);
        if (index !== stepIndex) {
            onStepChange(index);
        }
    }

    return (
        <ScrollView
            ref={scrollRef}
            aria-label="Steps"
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={updateStep}
        >
            {steps.map((step) => (
                <View key={step.title} style={size}>
                    <Step {...step} />
                </View>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    step: { flexGrow: 1, gap: spacing.small, paddingHorizontal: spacing.large, paddingTop: spacing.large },
    figure: {
        flexGrow: 1,
        marginBottom: spacing.small,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: radii.card,
        pointerEvents: 'box-only',
    },
    darkFigure: { borderColor: palette.dark, backgroundColor: palette.dark },
    illustration: { flexGrow: 1, minHeight: 150 },
    text: { minHeight: 66 },
});
