import { useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { useReducedMotion } from '../theme/useReducedMotion';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE_DURATION_MS = 1400;

export function Skeleton({ width = '100%', height = 14, radius = radii.chip }: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return (
    <Animated.View
      aria-hidden
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.border }}
    />
  );
}
