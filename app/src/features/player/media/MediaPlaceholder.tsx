import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/spacing';

interface MediaPlaceholderProps {
  hasFailed: boolean;
  failureIcon: IconName;
  failureMessage: string;
  onRetry: () => void;
}

/** Fills the media frame while its file loads, or when the file cannot be shown. */
export function MediaPlaceholder({ hasFailed, failureIcon, failureMessage, onRetry }: MediaPlaceholderProps) {
  const { t } = useTranslation();
  return (
    <Stack fill gap="sm" align="center" justify="center" style={styles.placeholder}>
      {hasFailed ? (
        <>
          <Icon name={failureIcon} size={44} color="textSecondary" />
          <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
            {failureMessage}
          </AppText>
          <Button compact variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.textSecondary} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ placeholder: { padding: spacing.lg } });
