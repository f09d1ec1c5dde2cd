import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../theme/useReducedMotion';

const DURATION_MS = 200;

/** Eases towards `targetValue` on the native driver, so it suits only `opacity` and `transform`. */
export function useAnimatedNumber(targetValue: number, initialValue = targetValue): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, targetValue, value]);

  return value;
}
