import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { ToastAnchor } from './ToastAnchor';
import { useBottomInset } from './useBottomInset';
import { useHasOverflow } from './useHasOverflow';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** Pass false when a child such as FlashList does the scrolling. */
  scrollable?: boolean;
  /** Pass false for content that runs to the screen's edges. */
  padded?: boolean;
  /** Stays above the keyboard, the tab bar and the home indicator. Holds the primary action. */
  footer?: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The content area and footer that `Screen` and `HeaderScreen` share. */
export function ScreenBody({
  children,
  scrollable = true,
  padded = true,
  footer,
  onRefresh,
  refreshing = false,
  scrollRef,
  header,
}: ScreenBodyProps & { header?: ReactNode }) {
  const bottomInset = useBottomInset();
  const { hasOverflow, scrollViewProps } = useHasOverflow();
  const contentInset = footer ? 0 : bottomInset;
  const contentStyle = [styles.content, padded && styles.padded, padded && !header && styles.topPadding];

  return (
    <>
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          {...scrollViewProps}
          // Lets a hardware keyboard scroll a screen that has no controls.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                colors={[colors.primaryText]}
                tintColor={colors.text}
              />
            )
          }
        >
          {header}
          <View style={[contentStyle, { paddingBottom: contentInset + spacing.lg }]}>{children}</View>
        </ScrollView>
      ) : (
        <>
          {header}
          <View style={[contentStyle, styles.fixed, { paddingBottom: contentInset }]}>{children}</View>
        </>
      )}
      {footer ? (
        <ToastAnchor
          style={[
            styles.footer,
            hasOverflow && styles.dividedFooter,
            { paddingBottom: bottomInset + spacing.md },
          ]}
        >
          {footer}
        </ToastAnchor>
      ) : (
        <ToastAnchor style={[styles.bottomEdge, { height: bottomInset + spacing.xs }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, backgroundColor: colors.background },
  fixed: { flex: 1 },
  padded: { paddingHorizontal: spacing.screen },
  topPadding: { paddingTop: spacing.xs },
  bottomEdge: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  // Shows that the content continues behind the footer.
  dividedFooter: { borderTopColor: colors.borderStrong },
});
