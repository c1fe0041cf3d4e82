import { StyleSheet, View } from 'react-native';
import sharedStyles from '../styles/sharedStyles.js';
import { palette, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Badge from './Badge.js';
import Card from './Card.js';
import IconButton from './IconButton.js';
import RecordThumbnail from './RecordThumbnail.js';
import Thumbnail from './Thumbnail.js';

/** A record's square thumbnail above its name. A photo fills the square, and a cut-out sits inside it. */
export default function RecordCard({
    record,
    width,
    caption,
    badge,
    isPhoto = false,
    isFileMissing,
    onOpen,
    onShowMenu,
}) {
    return (
        <View style={{ width }}>
            <Card aria-label={record.name} style={styles.card} onPress={onOpen} onLongPress={onShowMenu}>
                <View style={[styles.picture, !isPhoto && styles.cutoutPicture]}>
                    {isFileMissing ? (
                        <Thumbnail />
                    ) : (
                        <RecordThumbnail
                            record={record}
                            contentFit={isPhoto ? 'cover' : 'contain'}
                            style={sharedStyles.fill}
                        />
                    )}
                    {badge && <Badge {...badge} style={styles.badge} />}
                </View>
                <View style={[styles.text, onShowMenu && styles.textBesideMenu]}>
                    <AppText variant="strong" numberOfLines={1}>
                        {record.name}
                    </AppText>
                    {caption && (
                        <AppText variant="caption" numberOfLines={1}>
                            {isFileMissing ? 'File missing' : caption}
                        </AppText>
                    )}
                </View>
            </Card>
            {onShowMenu && (
                <IconButton
                    icon="dots-vertical"
                    label={`Options for ${record.name}`}
                    style={styles.menuButton}
                    onPress={onShowMenu}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    picture: { width: '100%', aspectRatio: 1, backgroundColor: palette.thumbnailBackground },
    cutoutPicture: { padding: spacing.medium },
    badge: { left: spacing.small, bottom: spacing.small },
    text: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
    textBesideMenu: { paddingRight: 32 },
    menuButton: { position: 'absolute', right: -2, bottom: 6, backgroundColor: 'transparent' },
});
