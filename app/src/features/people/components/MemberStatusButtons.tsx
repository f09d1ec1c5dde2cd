import { reinstateMember, removeMember } from '@lanyard/domain/api/people';
import type { Membership } from '@lanyard/domain/entities/membership';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useCallable } from '../../../data/useCallable';
import { useSession } from '../../../session/SessionContext';
import { ConfirmActionDialog } from '../../../data/ConfirmActionDialog';
import { SaveFooter } from '../../../data/SaveFooter';
import { useMemberName } from '../hooks/useMemberName';

export function RemoveMemberButton({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const { orgId, userId } = member;
  const isSelf = useSession().userId === userId;
  const name = useMemberName(member);
  const { mutateAsync } = useCallable(removeMember);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        icon="account-remove-outline"
        label={t('people.member.remove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('people.member.removeTitle', { name })}
          message={t(isSelf ? 'people.member.removeSelfMessage' : 'people.member.removeMessage')}
          confirmLabel={t('common.remove')}
          successMessage={t('people.member.removedToast', { name })}
          errorNamespace="people"
          action={() => mutateAsync({ orgId, userId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ReinstateMemberButton({ member: { orgId, userId } }: { member: Membership }) {
  const { t } = useTranslation();
  const mutation = useCallable(reinstateMember);
  return (
    <SaveFooter
      label={t('people.member.reinstate')}
      mutation={mutation}
      errorNamespace="people"
      onPress={() => mutation.mutate({ orgId, userId })}
    />
  );
}
