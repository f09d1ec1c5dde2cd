import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampProgress } from '../../../components/progressProps';
import { formatDuration } from '../../../i18n/formatDuration';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { sizes, spacing } from '../../../theme/spacing';
import type { VideoPlayback } from './useVideoPlayback';

const THUMB_SIZE = 18;
const ACCESSIBILITY_STEP_SECONDS = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function VideoScrubber({ playback }: { playback: VideoPlayback }) {
  const { t } = useTranslation();
  const { timeSeconds, durationSeconds, seekTo } = playback;
  const [width, setWidth] = useState(1);
  const seekToTouch = ({ x }: { x: number }) => seekTo((x / width) * durationSeconds);
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToTouch).onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t('player.video.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.round(timeSeconds)}
        aria-valuetext={formatDuration(timeSeconds)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekTo(timeSeconds + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SECONDS)
        }
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: clampProgress(timeSeconds / durationSeconds) * width }]} />
          <View style={styles.thumb} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: 'center', marginHorizontal: spacing.sm },
  track: {
    height: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.secondaryLight,
  },
  played: { height: 6, borderRadius: radii.full, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
