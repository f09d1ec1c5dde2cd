import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { SheetEdge } from './SheetEdge';
import { Stack } from './Stack';

interface HeaderScreenProps extends ScreenBodyProps {
  title?: string;
  eyebrow?: string;
  onBack?: () => void;
  trailing?: ReactNode;
  /** Rendered on the orange header, under the title. `children` go on the sheet. */
  headerContent?: ReactNode;
}

export function HeaderScreen({
  title,
  eyebrow,
  onBack,
  trailing,
  headerContent,
  ...bodyProps
}: HeaderScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  const header = (
    <View style={styles.header}>
      <Stack style={styles.headerContent}>
        {Boolean(title ?? onBack ?? trailing) && (
          <Row gap="sm">
            {onBack && (
              <IconButton
                icon="arrow-left"
                variant="surface"
                accessibilityLabel={t('common.back')}
                onPress={onBack}
              />
            )}
            <Stack gap="none" fill>
              {eyebrow ? (
                <AppText numberOfLines={1} maxFontSizeMultiplier={1.5}>
                  {eyebrow}
                </AppText>
              ) : null}
              {title ? (
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
              ) : null}
            </Stack>
            {trailing}
          </Row>
        )}
        {headerContent}
      </Stack>
      <SheetEdge />
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.backdrop} />
      <ScreenBody {...bodyProps} header={header} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.header },
  // Shows behind the status bar, and behind the refresh control while iOS bounces past the top.
  backdrop: { position: 'absolute', top: 0, width: '100%', height: 320, backgroundColor: colors.header },
  headerContent: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
