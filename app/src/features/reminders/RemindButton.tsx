import type { Membership } from '@lanyard/domain/entities/membership';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useReminders } from './useReminders';

interface RemindButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'compact'> {
  members: Membership[];
}

/** Reminds one worker at once, and asks before it reminds several. */
export function RemindButton({ members, ...buttonProps }: RemindButtonProps) {
  const { t } = useTranslation();
  const reminders = useReminders();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = members.length;

  function sendReminders(): void {
    setIsConfirming(false);
    reminders.mutate(members.map((member) => member.userId));
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon="bell-outline"
        label={t('reminders.remindAll', { count })}
        loading={reminders.isPending}
        onPress={count === 1 ? sendReminders : () => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('reminders.confirmTitle', { count })}
        message={t('reminders.confirmMessage')}
        confirmLabel={t('reminders.confirm')}
        onConfirm={sendReminders}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
