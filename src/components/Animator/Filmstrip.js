import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useSelector } from 'react-redux';
import { selectDoodlesById } from '../../store/selectors.js';
import { spacing } from '../../styles/theme.js';
import Thumbnail from '../Thumbnail.js';
import Tile from '../Tile.js';

const TILE_SIZE = 68;

export default function Filmstrip({ frames, selectedIndex, onSelect, onReorder }) {
    const doodlesById = useSelector(selectDoodlesById);
    const scrollRef = useAnimatedRef();

    function scrollToSelectedFrame() {
        scrollRef.current.scrollTo({ x: Math.max(0, selectedIndex - 1) * (TILE_SIZE + spacing.small) });
    }

    const renderFrame = ({ item: frame, index }) => (
        <Tile
            label={`Frame ${index + 1}`}
            size={TILE_SIZE}
            isSelected={index === selectedIndex}
            badge={{ text: String(index + 1) }}
            onPress={() => onSelect(frame.key)}
        >
            <Thumbnail path={doodlesById[frame.doodleId]?.thumbPath} />
        </Tile>
    );

    return (
        <Animated.ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.content}
            onContentSizeChange={scrollToSelectedFrame}
        >
            <Sortable.Grid
                data={frames}
                rows={1}
                rowHeight={TILE_SIZE}
                columnGap={spacing.small}
                scrollableRef={scrollRef}
                autoScrollDirection="horizontal"
                renderItem={renderFrame}
                onDragEnd={({ data }) => onReorder(data)}
            />
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { minHeight: TILE_SIZE + spacing.small, paddingVertical: spacing.tiny },
});
