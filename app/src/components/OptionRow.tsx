import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { playHaptic } from '../theme/haptics';
import { radii } from '../theme/radii';
import { sizes, spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
  leading?: ReactNode;
  /** The language of `label`. */
  language?: string;
  disabled?: boolean;
}

const indicatorIcons = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

export function OptionRow({
  label,
  description,
  selected,
  onPress,
  multiple,
  leading,
  language,
  disabled,
}: OptionRowProps) {
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
    >
      {leading}
      <Stack fill gap="none" align="flex-start">
        <AppText variant="bodyStrong" language={language}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </Stack>
      <Icon
        name={indicatorIcons[role][selected ? 'on' : 'off']}
        size={26}
        color={selected ? 'primaryText' : 'controlBorder'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  disabled: { opacity: 0.5 },
});
