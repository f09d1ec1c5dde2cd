import { Animated, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { playHaptic } from '../theme/haptics';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { useDirection } from './DirectionProvider';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  /** A small label next to the switch instead of a full-width row. */
  compact?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

const THUMB_TRAVEL = 18;

export function Toggle({
  label,
  value,
  onChange,
  description,
  compact,
  disabled,
  accessibilityLabel = label,
}: ToggleProps) {
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const translateX = useAnimatedNumber(value ? travel : 0);

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={styles.row}
    >
      <Stack gap="none" fill={!compact} style={styles.text}>
        <AppText variant={compact ? 'caption' : 'bodyStrong'} color={compact ? 'textMuted' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  trackOn: { backgroundColor: colors.success },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.surface },
  disabled: { opacity: 0.45 },
});
