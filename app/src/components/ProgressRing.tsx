import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, tones, type Tone } from '../theme/colors';
import { AppText } from './AppText';
import { clampProgress, getProgressProps } from './progressProps';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The figure in the centre, such as "86%" or "3/5". */
  label: string;
  accessibilityLabel: string;
  size?: number;
  tone?: Tone;
}

export function ProgressRing({
  progress,
  label,
  accessibilityLabel,
  size = 92,
  tone = 'success',
}: ProgressRingProps) {
  const strokeWidth = size / 10;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth };
  const fontSize = Math.round(size * (label.length > 3 ? 0.2 : 0.24));

  return (
    <View
      {...getProgressProps(accessibilityLabel, progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} fill={colors.surface} />
        <Circle
          {...circle}
          fill="none"
          stroke={colors[tones[tone].solid]}
          strokeDasharray={[circumference * clampProgress(progress), circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <AppText
        variant="title"
        color="secondary"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
