import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { playHaptic } from '../theme/haptics';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  onPress: () => void;
  /** With `selected` the role is `radio`, or `checkbox` if `multiple`; without it, `button`. */
  selected?: boolean;
  multiple?: boolean;
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ChoiceChip({
  label,
  onPress,
  selected,
  multiple,
  icon,
  disabled,
  accessibilityLabel = label,
}: ChoiceChipProps) {
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const color = selected ? 'primaryText' : 'text';
  const shownIcon = icon ?? (selected ? 'check' : undefined);

  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon inline name={shownIcon} size={18} color={color} />}
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  disabled: { opacity: 0.45 },
});
