import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  primary: { content: 'text', fill: 'primary', pressedFill: 'primaryPressed', border: 'transparent' },
  secondary: { content: 'text', fill: 'surface', pressedFill: 'surfaceMuted', border: 'border' },
  danger: { content: 'textInverse', fill: 'dangerText', pressedFill: 'danger', border: 'transparent' },
  text: { content: 'primaryText', fill: 'transparent', pressedFill: 'primarySurface', border: 'transparent' },
  dangerText: {
    content: 'dangerText',
    fill: 'transparent',
    pressedFill: 'dangerSurface',
    border: 'transparent',
  },
} satisfies Record<string, Record<string, ColorName>>;

/** Keeps most labels on one line, so that a footer leaves the screen to the content. */
const MAX_LABEL_FONT_SCALE = 1.6;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Defaults to `end` on full-size buttons and `start` on compact and text buttons. */
  iconPosition?: 'start' | 'end';
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconPosition,
  compact,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { content, fill, pressedFill, border } = variants[variant];
  const hasFill = fill !== 'transparent';
  const isCompact = compact || !hasFill;
  const isIconFirst = iconPosition ? iconPosition === 'start' : isCompact;
  const contentColor = disabled ? 'textSecondary' : content;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      pressedStyle={[styles.pressed, { backgroundColor: colors[pressedFill] }]}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact && styles.compact,
        !hasFill && styles.unfilled,
        isIconFirst && styles.iconFirst,
        disabled && hasFill && styles.disabled,
        style,
      ]}
    >
      <AppText
        variant={isCompact ? 'bodyStrong' : 'cardTitle'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
      {loading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!loading && icon && <Icon name={icon} size={isCompact ? 20 : 22} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.input },
  unfilled: { paddingHorizontal: spacing.xs },
  iconFirst: { flexDirection: 'row-reverse' },
  pressed: { transform: [{ scale: 0.985 }] },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
});
