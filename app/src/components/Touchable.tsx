import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../theme/spacing';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48 pt high target with a role and a pressed state. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
