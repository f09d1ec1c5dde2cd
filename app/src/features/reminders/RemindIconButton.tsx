import type { Membership } from '@lanyard/domain/entities/membership';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useReminders } from './useReminders';

export function RemindIconButton({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const reminders = useReminders();
  return (
    <IconButton
      icon="bell-outline"
      color="primaryText"
      accessibilityLabel={t('reminders.remindNamed', { name: member.displayName })}
      disabled={reminders.isPending}
      onPress={() => reminders.mutate([member.userId])}
    />
  );
}
