import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/Picture';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/radii';
import { useReducedMotion } from '../../../theme/useReducedMotion';

const DURATION_MS = 900;

const CONFETTI_COUNT = 18;
const CONFETTI_COLORS = [colors.primary, colors.success, colors.info, colors.warning, colors.secondary];

/** A trophy with one burst of confetti. With Reduce Motion it shows the last frame. */
export function Celebration() {
  const isMotionReduced = useReducedMotion();
  const diameter = useIsShortScreen() ? 76 : 148;
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const interpolate = (from: number, to: number) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.back(2)),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <View aria-hidden style={[styles.container, { height: diameter * 1.6 }]}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <Animated.View
          key={index}
          style={[
            styles.confetti,
            index % 3 === 0 && styles.round,
            {
              backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
              transform: [
                { rotate: `${(360 * index) / CONFETTI_COUNT}deg` },
                { translateY: interpolate(0, diameter * (0.6 + (index % 2) * 0.12)) },
                { rotate: `${index * 37}deg` },
              ],
            },
          ]}
        />
      ))}
      <Animated.View
        style={[
          styles.circle,
          { width: diameter, height: diameter, transform: [{ scale: interpolate(0.5, 1) }] },
        ]}
      >
        <Picture pictureId="trophy" size={diameter * 0.6} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  confetti: { position: 'absolute', width: 6, height: 13, borderRadius: 2 },
  round: { width: 9, height: 9, borderRadius: radii.full },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.successSurface,
  },
});
