import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { shadows } from '../theme/shadows';
import { spacing, type SpacingName } from '../theme/spacing';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: SpacingName;
  /** `list` leaves the vertical padding to the ListRows inside. */
  padding?: 'regular' | 'list' | 'none';
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Defaults to the card's visible text. A label of its own must contain that text. */
  accessibilityLabel?: string;
}

export function Card({
  children,
  padding = 'regular',
  gap = padding === 'regular' ? 'md' : 'none',
  highlighted,
  style,
  onPress,
  accessibilityLabel,
}: CardProps) {
  const cardStyle = [
    styles.card,
    styles[padding],
    { gap: spacing[gap] },
    highlighted && styles.highlighted,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  regular: { padding: spacing.lg - BORDER_WIDTH },
  list: { paddingHorizontal: spacing.lg - BORDER_WIDTH, paddingVertical: spacing.xs },
  none: { borderWidth: 0, overflow: 'hidden' },
  highlighted: { borderColor: colors.primary },
});
