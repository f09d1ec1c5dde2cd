import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits an offset so that content of `length` at `scale` still covers the frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}

/** Pinch or double tap to zoom. A drag pans only while zoomed, so otherwise it scrolls or turns the page. */
export function ZoomView({ children }: { children: ReactNode }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      offsetX.set(clampOffset(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio), width, nextScale));
      offsetY.set(
        clampOffset(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio), height, nextScale),
      );
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(4)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
      scale.set(withTiming(nextScale));
      scheduleOnRN(setIsZoomed, nextScale > 1);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-y'}
    >
      <View collapsable={false} style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
