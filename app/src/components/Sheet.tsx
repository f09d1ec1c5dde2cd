import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { ToastAnchor } from './ToastAnchor';
import { useKeyboardVisible } from './useKeyboardVisible';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Rendered in a portal, outside the navigator: pass navigation callbacks in as props. */
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when a child list does the scrolling; FlashList also needs `fullHeight`. */
  scrollable?: boolean;
  fullHeight?: boolean;
}

export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  scrollable = true,
  fullHeight,
}: Omit<SheetProps, 'visible'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = (useKeyboardVisible() ? 0 : bottom) + spacing.lg;

  return (
    <Overlay
      accessibilityLabel={title}
      position="bottom"
      onClose={onClose}
      fullHeight={fullHeight}
      style={styles.sheet}
    >
      <Row gap="sm" justify="space-between" style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
      </Row>
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      <ToastAnchor style={[Boolean(footer) && styles.footer, { paddingBottom }]}>{footer}</ToastAnchor>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: { paddingStart: spacing.screen, paddingEnd: spacing.sm, paddingTop: spacing.md },
  title: { flex: 1, minWidth: 0, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  fixedContent: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
