import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radii } from '../theme/radii';
import { spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Stack } from './Stack';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  /** Names the effect of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  /** Translated text that explains why the confirmed action failed. */
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  loading,
  confirmDisabled,
  error,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  if (!visible) return null;

  function cancelUnlessLoading() {
    if (!loading) onCancel();
  }

  return (
    <Overlay accessibilityLabel={title} position="center" onClose={cancelUnlessLoading} style={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {children}
        {error ? <Banner tone="danger" message={error} /> : null}
        <Stack gap="sm" style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            disabled={loading}
            onPress={onCancel}
          />
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.media },
  content: { gap: spacing.md, padding: spacing.screen },
  actions: { marginTop: spacing.sm },
});
