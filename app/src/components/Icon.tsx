import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { useDirection } from './DirectionProvider';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

const DIRECTIONAL_ICON_PATTERN = /^(arrow|chevron)-(left|right)|^(send|login|logout|undo|redo|open-in-new)/;

const MAX_INLINE_SCALE = 1.7;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the text size setting, for an icon in a line of text. */
  inline?: boolean;
}

/** Hidden from screen readers: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 24, color = 'text', inline = false }: IconProps) {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={colors[color]}
        allowFontScaling={inline}
        maxFontSizeMultiplier={MAX_INLINE_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
