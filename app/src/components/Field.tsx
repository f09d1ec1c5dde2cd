import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { radii } from '../theme/radii';
import { sizes } from '../theme/spacing';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useIosAnnouncement } from './useIosAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Translated text; replaces `hint`. */
  error?: string;
}

/** The label above an input, and the hint or error under it. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  useIosAnnouncement(error);
  return (
    <Stack gap="xs">
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon inline name="alert-circle" size={18} color="dangerText" />
          <AppText variant="caption" color="dangerText">
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
});
