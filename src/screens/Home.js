import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import ButtonRow from '../components/ButtonRow.js';
import Card from '../components/Card.js';
import CopyButton from '../components/Home/CopyButton.js';
import RecordCard from '../components/RecordCard.js';
import TabPage from '../components/TabPage.js';
import useNewestRecords from '../hooks/useNewestRecords.js';
import useRecordActions from '../hooks/useRecordActions.js';
import sharedStyles from '../styles/sharedStyles.js';
import { spacing } from '../styles/theme.js';

const RECENT_DOODLE_COUNT = 10;

export default function Home({ navigation }) {
    const recentDoodles = useNewestRecords('doodle').slice(0, RECENT_DOODLE_COUNT);
    const { isFileMissing, openRecord } = useRecordActions();

    const renderDoodle = ({ item: doodle }) => (
        <RecordCard
            record={doodle}
            width={136}
            isFileMissing={isFileMissing(doodle)}
            onOpen={() => openRecord('doodle', doodle)}
        />
    );

    return (
        <TabPage title="Paperling">
            <ScrollView contentContainerStyle={[sharedStyles.column, sharedStyles.scrollContent]}>
                <CopyButton onPress={() => navigation.navigate('Copy')} />
                <ButtonRow>
                    <Button
                        variant="outline"
                        icon="cube-scan"
                        label="New scene"
                        onPress={() => navigation.navigate('ArScene')}
                    />
                    <Button
                        variant="outline"
                        icon="folder-open-outline"
                        label="Open scene"
                        onPress={() => navigation.navigate('Library', { kind: 'scene' })}
                    />
                </ButtonRow>
                <View style={styles.recent}>
                    <AppText variant="heading" role="heading">
                        Recent doodles
                    </AppText>
                    {recentDoodles.length > 0 ? (
                        <FlatList
                            horizontal
                            showsHorizontalScrollIndicator={false}
                            data={recentDoodles}
                            renderItem={renderDoodle}
                            style={styles.list}
                            contentContainerStyle={styles.listContent}
                        />
                    ) : (
                        <Card style={styles.emptyCard}>
                            <AppText style={sharedStyles.centeredText}>
                                No doodles yet — draw something and copy it
                            </AppText>
                            <Button
                                variant="accent"
                                icon="school-outline"
                                label="Show me how"
                                onPress={() => navigation.navigate('Lesson', { lessonId: 'copy' })}
                            />
                        </Card>
                    )}
                </View>
            </ScrollView>
        </TabPage>
    );
}

const styles = StyleSheet.create({
    recent: { gap: spacing.medium, marginTop: spacing.small },
    list: { marginHorizontal: -spacing.large },
    listContent: { gap: spacing.medium, paddingHorizontal: spacing.large },
    emptyCard: { gap: spacing.large, padding: spacing.huge },
});
