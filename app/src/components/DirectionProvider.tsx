import type { TextDirection } from '@lanyard/domain/languages';
import { createContext, useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

const DirectionContext = createContext<TextDirection>('ltr');

interface DirectionProviderProps {
  direction: TextDirection;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays out its subtree in `direction` at once, whereas `I18nManager.forceRTL` needs a restart. */
export function DirectionProvider({ direction, style, children }: DirectionProviderProps) {
  // Yoga reads the `direction` style; react-native-web resolves start and end from `dir`.
  const directionProps = { dir: direction, style: [style, { direction }] };
  return (
    <DirectionContext.Provider value={direction}>
      <View {...directionProps}>{children}</View>
    </DirectionContext.Provider>
  );
}

export function useDirection(): TextDirection {
  return useContext(DirectionContext);
}
