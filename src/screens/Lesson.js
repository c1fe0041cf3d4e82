import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/Button.js';
import ButtonRow from '../components/ButtonRow.js';
import { LESSONS } from '../components/Lesson/lessons.js';
import StepCarousel from '../components/Lesson/StepCarousel.js';
import MeasuredView from '../components/MeasuredView.js';
import Page from '../components/Page.js';
import useNewestRecords from '../hooks/useNewestRecords.js';
import { completeLesson } from '../store/settingsThunks.js';
import sharedStyles from '../styles/sharedStyles.js';
import { palette, radii, spacing } from '../styles/theme.js';

/** Params: `lessonId`. Reaching the last step completes the lesson. */
export default function Lesson({ navigation, route }) {
    const { id, title, steps, getPracticeRoute } = LESSONS.find((lesson) => lesson.id === route.params.lessonId);
    const dispatch = useDispatch();
    const [newestDoodle] = useNewestRecords('doodle');
    const carouselRef = useRef(null);
    const [stepIndex, setStepIndex] = useState(0);
    const lastIndex = steps.length - 1;

    function changeStep(index) {
        setStepIndex(index);
        if (index === lastIndex) {
            dispatch(completeLesson(id));
        }
    }

    return (
        <Page title={title} onBack={navigation.goBack}>
            <MeasuredView style={sharedStyles.fill}>
                {(size) => (
                    <StepCarousel
                        ref={carouselRef}
                        steps={steps}
                        stepIndex={stepIndex}
                        size={size}
                        onStepChange={changeStep}
                    />
                )}
            </MeasuredView>
            <View style={[sharedStyles.column, styles.footer]}>
                <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${steps.length}`} style={styles.dots}>
                    {steps.map((step, index) => (
                        <View key={step.title} style={[styles.dot, index === stepIndex && styles.currentDot]} />
                    ))}
                </View>
                {stepIndex < lastIndex ? (
                    <Button label="Next" onPress={() => carouselRef.current.scrollToStep(stepIndex + 1)} />
                ) : (
                    <ButtonRow>
                        <Button variant="outline" label="Done" onPress={() => navigation.goBack()} />
                        <Button label="Try it" onPress={() => navigation.replace(...getPracticeRoute(newestDoodle))} />
                    </ButtonRow>
                )}
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.medium, padding: spacing.medium },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.small },
    dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: palette.border },
    currentDot: { width: 24, backgroundColor: palette.brand },
});
