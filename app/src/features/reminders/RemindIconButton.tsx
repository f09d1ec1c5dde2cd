import type { Membership } from '@lanyard/domain/entities/membership';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useMemberName } from '../people/hooks/useMemberName';
import { useReminders } from './useReminders';

export function RemindIconButton({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const name = useMemberName(member);
  const reminders = useReminders();
  return (
    <IconButton
      icon="bell-outline"
      color="primaryText"
      accessibilityLabel={t('reminders.remindNamed', { name })}
      disabled={reminders.isPending}
      onPress={() => reminders.mutate([member.userId])}
    />
  );
}
