import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDirection } from '../../../components/DirectionProvider';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 56;

interface SwipeAreaProps {
  onForward: () => void;
  onBack?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Turns pages on a horizontal swipe, mirrored with the layout. A vertical drag still scrolls. */
export function SwipeArea({ onForward, onBack, style, children }: SwipeAreaProps) {
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;
  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      if (Math.sign(translationX) === forwardSign) onForward();
      else onBack?.();
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
