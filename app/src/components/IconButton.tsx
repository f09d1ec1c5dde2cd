import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes } from '../theme/spacing';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `outlined` sits beside a Button, `filled` is the navy listen button, `surface` suits the header. */
  variant?: 'plain' | 'outlined' | 'filled' | 'surface';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={color ?? (variant === 'filled' ? 'textInverse' : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.full,
    backgroundColor: colors.secondary,
  },
  surface: { borderRadius: radii.full, backgroundColor: colors.surface },
  disabled: { opacity: 0.35 },
});
