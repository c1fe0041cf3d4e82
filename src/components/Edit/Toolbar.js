import { ScrollView, StyleSheet } from 'react-native';
import ToolButton, { TOOLS } from './ToolButton.js';

export default function Toolbar({ selectedTool, onSelect }) {
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Tools"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.content}
        >
            {Object.keys(TOOLS).map((tool) => (
                <ToolButton key={tool} tool={tool} isSelected={tool === selectedTool} onPress={() => onSelect(tool)} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
