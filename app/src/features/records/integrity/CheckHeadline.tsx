import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Stack } from '../../../components/Stack';
import { spacing } from '../../../theme/spacing';

export function CheckHeadline({
  figure,
  title,
  message,
}: {
  figure: ReactNode;
  title: string;
  message: string;
}) {
  return (
    <Stack align="center" style={styles.container}>
      {figure}
      <AppText role="heading" aria-level={2} aria-live="polite" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: spacing.lg } });
