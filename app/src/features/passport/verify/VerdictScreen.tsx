import { summariseVerification, type Verification } from '@lanyard/domain/passport/verification';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ScreenBody } from '../../../components/ScreenBody';
import { SheetEdge } from '../../../components/SheetEdge';
import { Stack } from '../../../components/Stack';
import { useFormatters } from '../../../i18n/useFormatters';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/spacing';

const VERDICT_STYLES = {
  success: { fill: 'successText', content: 'textInverse', icon: 'check-decagram', statusBar: 'light' },
  warning: { fill: 'warningHeader', content: 'text', icon: 'alert', statusBar: 'dark' },
  danger: { fill: 'dangerText', content: 'textInverse', icon: 'close-circle', statusBar: 'light' },
} as const;

interface VerdictScreenProps {
  verification: Verification;
  onClose: () => void;
  children: ReactNode;
}

/** Lays `children` out under a header whose colour, icon and words give the result at a glance. */
export function VerdictScreen({ verification, onClose, children }: VerdictScreenProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { top } = useSafeAreaInsets();
  const { tone, currentCount, totalCount, selfIssuedCount } = summariseVerification(verification);
  const { fill, content, icon, statusBar } = VERDICT_STYLES[tone];
  const counts = [
    currentCount === totalCount
      ? t('passport.verify.allCurrent', { count: totalCount })
      : t('passport.verify.someCurrent', { currentCount, totalCount }),
    ...(selfIssuedCount > 0 ? [t('passport.verify.selfIssuedCount', { value: selfIssuedCount })] : []),
  ];

  const header = (
    <View style={{ backgroundColor: colors[fill] }}>
      <Stack gap="xs" align="center" style={styles.verdict}>
        <Icon name={icon} size={76} color={content} />
        <AppText role="heading" variant="title" color={content} align="center">
          {verification.workerName ?? t('passport.verify.notVerified')}
        </AppText>
        <AppText variant="bodyStrong" color={content} align="center">
          {counts.join(' · ')}
        </AppText>
        <AppText variant="caption" color={content} align="center">
          {t('passport.verify.checked', { time: formatInstant(verification.checkedAt, 'dateTime') })}
        </AppText>
      </Stack>
      <View style={styles.close}>
        <IconButton icon="close" color={content} accessibilityLabel={t('common.close')} onPress={onClose} />
      </View>
      <SheetEdge />
    </View>
  );

  return (
    <View style={styles.screen}>
      <StatusBar style={statusBar} />
      <View style={{ height: top, backgroundColor: colors[fill] }} />
      <ScreenBody header={header}>{children}</ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  verdict: { paddingHorizontal: spacing.screen, paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  close: { position: 'absolute', top: spacing.sm, start: spacing.sm },
});
