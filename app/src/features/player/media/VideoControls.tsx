import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionProvider } from '../../../components/DirectionProvider';
import { IconButton } from '../../../components/IconButton';
import { formatDuration } from '../../../i18n/formatDuration';
import { spacing } from '../../../theme/spacing';
import type { VideoPlayback } from './useVideoPlayback';
import { VideoScrubber } from './VideoScrubber';

/** A timeline runs left to right in every language. */
export function VideoControls({ playback, trailing }: { playback: VideoPlayback; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { isPlaying, hasEnded, timeSeconds, durationSeconds, play, pause } = playback;
  const idleAction = hasEnded ? 'replay' : 'play';
  const action = isPlaying ? 'pause' : idleAction;

  return (
    <DirectionProvider direction="ltr" style={styles.bar}>
      <IconButton
        icon={action}
        color="textInverse"
        accessibilityLabel={t(`player.video.${action}`)}
        onPress={isPlaying ? pause : play}
      />
      <VideoScrubber playback={playback} />
      <AppText variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formatDuration(timeSeconds || durationSeconds)}
      </AppText>
      {trailing}
    </DirectionProvider>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  time: { minWidth: 34, marginHorizontal: spacing.sm, flexShrink: 0 },
});
