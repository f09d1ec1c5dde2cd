import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

interface ScreenProps extends ScreenBodyProps {
  title?: string;
  /** Replaces `title`, for example with a progress bar. */
  titleContent?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
  /** Stays fixed under the top bar: a stepper, a search field or a banner. */
  subheader?: ReactNode;
}

export function Screen({
  title,
  titleContent,
  onBack,
  onClose,
  trailing,
  subheader,
  ...bodyProps
}: ScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasLeadingButton = Boolean(onBack ?? onClose);
  const hasTopBar = hasLeadingButton || Boolean(title ?? titleContent ?? trailing);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top + spacing.sm }]}>
      {hasTopBar && (
        <Row gap="xs" style={[styles.topBar, hasLeadingButton && styles.topBarWithButton]}>
          {onBack && <IconButton icon="arrow-left" accessibilityLabel={t('common.back')} onPress={onBack} />}
          {onClose && <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />}
          <View style={styles.title}>
            {titleContent ??
              (title ? (
                <AppText
                  role="heading"
                  variant={hasLeadingButton ? 'heading' : 'title'}
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </AppText>
              ) : null)}
          </View>
          {trailing}
        </Row>
      )}
      {subheader ? <View style={styles.subheader}>{subheader}</View> : null}
      <ScreenBody {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  topBar: {
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingStart: spacing.screen,
    paddingEnd: spacing.screen,
  },
  topBarWithButton: { paddingStart: spacing.sm },
  title: { flex: 1, marginEnd: spacing.sm },
  subheader: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
