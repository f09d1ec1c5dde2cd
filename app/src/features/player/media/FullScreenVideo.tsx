import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/spacing';
import { usePlayer } from '../PlayerContext';
import { FullScreenModal } from './FullScreenModal';
import { useVideoPlayback, type PlaybackPosition, type VideoPlaybackOptions } from './useVideoPlayback';
import { VideoControls } from './VideoControls';
import { VideoPicture } from './VideoPicture';

interface FullScreenVideoProps {
  options: VideoPlaybackOptions;
  caption: string;
  onClose: (position: PlaybackPosition) => void;
}

/** The app is locked to portrait, so a button turns a wide video and its caption. */
export function FullScreenVideo({ options, caption, onClose }: FullScreenVideoProps) {
  const { t } = useTranslation();
  const { language } = usePlayer();
  const playback = useVideoPlayback(options);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isRotated, setIsRotated] = useState(false);

  return (
    <FullScreenModal
      accessibilityLabel={t('player.video.fullScreen')}
      onClose={() => onClose(playback.getPosition())}
      trailing={
        <IconButton
          icon="screen-rotation"
          color="textInverse"
          accessibilityLabel={t('player.video.rotate')}
          onPress={() => setIsRotated(!isRotated)}
        />
      }
    >
      <View style={styles.viewport} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <View
          style={isRotated ? [styles.rotated, { width: height, height: width }] : StyleSheet.absoluteFill}
        >
          <VideoPicture playback={playback} />
          <ScrollView tabIndex={0} style={styles.caption} contentContainerStyle={styles.captionContent}>
            <AppText
              variant={isRotated ? 'body' : 'lesson'}
              color="textInverse"
              align="center"
              language={language}
            >
              {caption}
            </AppText>
          </ScrollView>
        </View>
      </View>
      <VideoControls playback={playback} />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  rotated: { position: 'absolute', transform: [{ rotate: '90deg' }] },
  caption: { flexGrow: 0, maxHeight: '40%' },
  captionContent: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
