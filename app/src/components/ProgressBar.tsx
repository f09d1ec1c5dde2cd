import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '../theme/colors';
import { radii } from '../theme/radii';
import { clampProgress, getProgressProps } from './progressProps';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
}

export function ProgressBar({ progress, accessibilityLabel, tone = 'primary' }: ProgressBarProps) {
  return (
    <View {...getProgressProps(accessibilityLabel, progress)} style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${clampProgress(progress) * 100}%`, backgroundColor: colors[tones[tone].solid] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.full },
});
