import { VideoView } from 'expo-video';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import type { VideoPlayback } from './useVideoPlayback';

/** The whole picture plays and pauses. Screen readers use the same action in `VideoControls`. */
export function VideoPicture({ playback }: { playback: VideoPlayback }) {
  const { player, isPlaying, isLoading, hasEnded, play, pause } = playback;

  return (
    <View style={styles.picture}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners, opacity and rotation.
        surfaceType="textureView"
        playsInline
        style={styles.video}
      />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={isPlaying ? pause : play}
        style={styles.overlay}
      >
        {!isPlaying && (
          <View style={styles.playButton}>
            {isLoading ? (
              <ActivityIndicator color={colors.text} />
            ) : (
              <Icon name={hasEnded ? 'replay' : 'play'} size={40} />
            )}
          </View>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
