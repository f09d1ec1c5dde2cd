import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/spacing';

interface ChipScrollerProps {
  /** True extends the row through the screen's padding, so that chips scroll to the edge. */
  isInsidePadding?: boolean;
  children: ReactNode;
}

/** One row of chips that scrolls sideways. */
export function ChipScroller({ isInsidePadding, children }: ChipScrollerProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isInsidePadding && styles.extended]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  extended: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
