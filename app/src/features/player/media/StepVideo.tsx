import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useIsOnline } from '../../../data/useIsOnline';
import { colors } from '../../../theme/colors';
import { FullScreenVideo } from './FullScreenVideo';
import { MediaPlaceholder } from './MediaPlaceholder';
import { usePlayerMedia } from './usePlayerMedia';
import { useVideoPlayback, type PlaybackPosition, type VideoPlaybackOptions } from './useVideoPlayback';
import { VideoControls } from './VideoControls';
import { VideoPicture } from './VideoPicture';

interface StepVideoProps {
  mediaKey: string;
  caption: string;
  /** False while the video is preloaded. */
  isActive: boolean;
}

/** Android shows a player in only one view, so the inline and full-screen videos hand over their position. */
export function StepVideo({ mediaKey, caption, isActive }: StepVideoProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uri, hasFailed, reportError, retry } = usePlayerMedia(mediaKey);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [initialPosition, setInitialPosition] = useState<PlaybackPosition>({
    timeSeconds: 0,
    isPlaying: false,
  });

  function toggleFullScreen(position: PlaybackPosition): void {
    setInitialPosition(position);
    setIsFullScreen(!isFullScreen);
  }

  if (!uri) {
    if (!isActive) return null;
    return (
      <MediaPlaceholder
        hasFailed={hasFailed}
        failureIcon="video-off-outline"
        failureMessage={t(isOnline ? 'player.video.failed' : 'player.video.offline')}
        onRetry={() => void retry()}
      />
    );
  }

  const options = { uri, initialPosition, isActive, onError: reportError };
  if (isFullScreen) return <FullScreenVideo options={options} caption={caption} onClose={toggleFullScreen} />;
  return <InlineVideo options={options} onFullScreen={toggleFullScreen} />;
}

interface InlineVideoProps {
  options: VideoPlaybackOptions;
  onFullScreen: (position: PlaybackPosition) => void;
}

function InlineVideo({ options, onFullScreen }: InlineVideoProps) {
  const { t } = useTranslation();
  const playback = useVideoPlayback(options);

  return (
    <View style={styles.video}>
      <VideoPicture playback={playback} />
      {options.isActive && (
        <VideoControls
          playback={playback}
          trailing={
            <IconButton
              icon="fullscreen"
              color="textInverse"
              accessibilityLabel={t('player.video.fullScreen')}
              onPress={() => onFullScreen(playback.getPosition())}
            />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ video: { flex: 1, backgroundColor: colors.secondaryDark } });
