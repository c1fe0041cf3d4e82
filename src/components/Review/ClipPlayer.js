import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import sharedStyles from '../../styles/sharedStyles.js';

export default function ClipPlayer({ uri }) {
    const player = useVideoPlayer(uri, (newPlayer) => {
        newPlayer.loop = true;
    });
    useEffect(() => {
        player.play();
    }, [player]);

    return (
        <View style={sharedStyles.fill}>
            <VideoView player={player} contentFit="contain" surfaceType="textureView" style={styles.video} />
        </View>
    );
}

const styles = StyleSheet.create({
    video: { position: 'absolute', width: '100%', height: '100%' },
});
