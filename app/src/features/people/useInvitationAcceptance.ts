import { acceptInvitations } from '@lanyard/domain/api/people';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { showToast } from '../../components/showToast';
import { useCallable } from '../../data/useCallable';
import { useIsOnline } from '../../data/useIsOnline';

/**
 * Accepts invitations that arrive while the person is signed in: on start, on reconnecting and on returning
 * from the invitation email. The session's membership listener then shows the new access.
 */
export function useInvitationAcceptance(): void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate } = useCallable(acceptInvitations, { isReadOnly: true });

  // A failure is not shown: the invitation stays pending until the next check.
  const checkInvitations = useEffectEvent(() =>
    mutate(
      {},
      { onSuccess: ({ orgIds }) => orgIds.length > 0 && showToast(t('people.invitations.acceptedToast')) },
    ),
  );

  useEffect(() => {
    if (!isOnline) return;
    checkInvitations();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkInvitations();
    });
    return () => subscription.remove();
  }, [isOnline]);
}
