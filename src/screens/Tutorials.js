import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText.js';
import Card from '../components/Card.js';
import Icon from '../components/Icon.js';
import { LESSONS } from '../components/Lesson/lessons.js';
import TabPage from '../components/TabPage.js';
import { selectProgressByLessonId } from '../store/selectors.js';
import sharedStyles from '../styles/sharedStyles.js';
import { palette, radii, spacing } from '../styles/theme.js';

export default function Tutorials({ navigation }) {
    const progressByLessonId = useSelector(selectProgressByLessonId);

    function renderLesson({ id, icon, title, summary }) {
        const isCompleted = progressByLessonId[id]?.completed;
        return (
            <Card
                key={id}
                aria-label={`${title} lesson${isCompleted ? ', completed' : ''}`}
                style={styles.lesson}
                onPress={() => navigation.navigate('Lesson', { lessonId: id })}
            >
                <View style={styles.icon}>
                    <Icon name={icon} size={28} />
                </View>
                <View style={sharedStyles.fill}>
                    <AppText variant="heading">{title}</AppText>
                    <AppText variant="caption">{summary}</AppText>
                </View>
                <Icon
                    name={isCompleted ? 'check-circle' : 'chevron-right'}
                    size={28}
                    color={isCompleted ? palette.success : palette.mutedInk}
                />
            </Card>
        );
    }

    return (
        <TabPage title="Tutorials">
            <ScrollView contentContainerStyle={[sharedStyles.column, sharedStyles.scrollContent]}>
                {LESSONS.map(renderLesson)}
            </ScrollView>
        </TabPage>
    );
}

const styles = StyleSheet.create({
    lesson: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
    icon: { padding: 14, borderRadius: radii.round, backgroundColor: palette.highlight },
});
